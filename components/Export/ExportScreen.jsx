import BookOpen from "lucide-react-native/icons/book-open";
import Images from "lucide-react-native/icons/images";
import Palette from "lucide-react-native/icons/palette";
import { styled } from "styled-components/native";
import { useExportSummaryQuery } from "../../api/diaryExport";
import { radii, spacing } from "../../constants/theme";
import { useDiaryExport } from "../../hooks/useDiaryExport";
import { formatFileSize } from "../../utils/fileSize";
import { formatCount } from "../../utils/text";
import DiaryFan from "../Account/DiaryFan";
import ScreenIntro from "../Auth/ScreenIntro";
import ListRow from "../common/ListRow";
import Notice from "../common/Notice";
import Panel from "../common/Panel";
import QueryFallback from "../common/QueryFallback";
import Screen from "../common/Screen";
import Skeleton from "../common/Skeleton";
import StateView from "../common/StateView";
import StackHeader from "../Header/StackHeader";
import ExportControls from "./ExportControls";

const HEADER = <StackHeader title="Export my diary" />;

function getTitle({ isDownloading, isReady }) {
  if (isDownloading) return "Packing your days…";
  return isReady ? "Your diary is ready" : "Take your days with you";
}

export default function ExportScreen() {
  const summaryQuery = useExportSummaryQuery();
  const diaryExport = useDiaryExport();
  const summary = summaryQuery.data;

  if (!summary?.entry_count) {
    return (
      <Screen header={HEADER}>
        {summary ? (
          <StateView title="Nothing to export yet" message="Draw a day, and it will be here." />
        ) : (
          <QueryFallback query={summaryQuery} skeleton={<ExportSkeleton />} />
        )}
      </Screen>
    );
  }

  const entryCountText = formatCount(summary.entry_count, "entry", "entries");
  return (
    <Screen
      header={HEADER}
      footer={
        <ExportControls
          diaryExport={diaryExport}
          expectedByteCount={summary.estimated_byte_count}
        />
      }
    >
      <ScreenIntro
        illustration={<DiaryFan pose={diaryExport.isDownloading ? "drawing" : "waving"} />}
        title={getTitle(diaryExport)}
        message={`${entryCountText} in one ZIP file, about ${formatFileSize(summary.estimated_byte_count)}.`}
      />
      {summary.is_watermarked && <Notice message="With no plan, drawings are watermarked." />}
      <Panel isList>
        <ListRow icon={Palette} label="Drawings" description="Full size, with every version" />
        <ListRow icon={Images} label="Photos" description="The ones that you drew from" />
        <ListRow
          icon={BookOpen}
          label="Your diary as a page"
          description="For any browser, and as JSON"
        />
      </Panel>
    </Screen>
  );
}

function ExportSkeleton() {
  return (
    <Column>
      <Skeleton width={130} height={200} />
      <Skeleton width="75%" height={30} />
      <Skeleton height={180} radius={radii.panel} />
    </Column>
  );
}

const Column = styled.View`
  align-items: center;
  gap: ${spacing.lg}px;
`;
