import { useLocalSearchParams } from "expo-router";
import { useCalendarDaysQuery } from "../../api/calendar";
import { toEntryPrintCard } from "../../api/printImages";
import { useWeekStart } from "../../hooks/useWeekStart";
import { usePaper } from "../../stores/paperStore";
import { isIsoMonth } from "../../utils/calendar";
import { formatMonth } from "../../utils/dates";
import { layOutMonthPoster } from "../../utils/print/monthPoster";
import { formatCount } from "../../utils/text";
import NotFoundScreen from "../App/NotFoundScreen";
import Screen from "../common/Screen";
import StateView from "../common/StateView";
import StackHeader from "../Header/StackHeader";
import PrintFallback from "./PrintFallback";
import PrintPreview from "./PrintPreview";

const TITLE = "Month poster";

function MonthPoster({ month }) {
  const query = useCalendarDaysQuery(month);
  const paper = usePaper();
  const weekStart = useWeekStart();
  if (!query.data) return <PrintFallback title={TITLE} query={query} />;

  const cards = query.data
    .map((day) => day.cover)
    .filter((cover) => cover.status === "ready")
    .map(toEntryPrintCard);
  if (cards.length === 0) {
    return (
      <Screen header={<StackHeader title={TITLE} />}>
        <StateView
          title={`No drawings in ${formatMonth(month)}`}
          message="Pick another month in the calendar."
        />
      </Screen>
    );
  }

  return (
    <PrintPreview
      title={TITLE}
      pages={[layOutMonthPoster({ month, cards, weekStart }, paper)]}
      paper={paper}
      fileName={`Crayday-${month}.pdf`}
      summary={`${formatCount(cards.length, "day")} of ${formatMonth(month)} on one page`}
    />
  );
}

export default function PosterScreen() {
  const { month } = useLocalSearchParams();
  return isIsoMonth(month) ? <MonthPoster month={month} /> : <NotFoundScreen />;
}
