import { useLocalSearchParams } from "expo-router";
import { useDiaryQuery } from "../../api/diary";
import { useEntriesQuery } from "../../api/entries";
import { selectAllResults } from "../../api/pagination";
import { isIsoDate } from "../../utils/calendar";
import { formatLongDate } from "../../utils/dates";
import { goBack } from "../../utils/navigation";
import NotFoundScreen from "../App/NotFoundScreen";
import CardGridSkeleton from "../Card/CardGridSkeleton";
import Button from "../common/Button";
import QueryFallback from "../common/QueryFallback";
import Screen from "../common/Screen";
import ScrollingState from "../common/ScrollingState";
import StateView from "../common/StateView";
import EntryGrid from "../Entry/EntryGrid";
import StackHeader from "../Header/StackHeader";

/** Returns the entries of `date`. Until the server answers, they come from Home's pages. */
function useDayEntries(date) {
  const query = useEntriesQuery({ date }, { select: selectAllResults });
  const { data: diaryEntries } = useDiaryQuery({ enabled: false });
  const cachedEntries = diaryEntries?.filter((entry) => entry.date === date);
  return { query, entries: query.data ?? (cachedEntries?.length ? cachedEntries : undefined) };
}

function DayEntries({ date }) {
  const { query, entries } = useDayEntries(date);

  if (entries?.length) return <EntryGrid query={query} entries={entries} />;
  return (
    <ScrollingState>
      {entries ? (
        <StateView title="Nothing was drawn on this day.">
          <Button label="Back to my diary" variant="secondary" onPress={() => goBack()} />
        </StateView>
      ) : (
        <QueryFallback query={query} skeleton={<CardGridSkeleton rowCount={1} />} />
      )}
    </ScrollingState>
  );
}

export default function DayScreen() {
  const { date } = useLocalSearchParams();
  if (!isIsoDate(date)) return <NotFoundScreen />;

  return (
    <Screen isScrollable={false} header={<StackHeader title={formatLongDate(date)} />}>
      <DayEntries date={date} />
    </Screen>
  );
}
