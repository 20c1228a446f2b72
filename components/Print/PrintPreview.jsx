import { useState } from "react";
import { View } from "react-native";
import { styled } from "styled-components/native";
import { useMeQuery } from "../../api/me";
import { useColumnWidth } from "../../hooks/useColumnWidth";
import { useIsOffline } from "../../stores/connectivityStore";
import { choosePaper } from "../../stores/paperStore";
import { PAPERS } from "../../utils/print/paper";
import AppText from "../common/AppText";
import Notice from "../common/Notice";
import OfflineBanner from "../common/OfflineBanner";
import Pager from "../common/Pager";
import Screen from "../common/Screen";
import SegmentedControl from "../common/SegmentedControl";
import StackHeader from "../Header/StackHeader";
import PagePreview from "./PagePreview";
import PrintActions from "./PrintActions";

const PAPER_OPTIONS = Object.values(PAPERS).map(({ id, label }) => ({ value: id, label }));
const MIN_PAGE_HEIGHT = 200;
const PAGER_WIDTH = 240;

/**
 * The screen of a printable document: the paper choice, its pages, `summary`, `children` and the
 * print actions.
 *
 * @param {{ pages: import("../../utils/print/page").Page[] }} props Laid out for `paper`.
 */
export default function PrintPreview({ title, pages, paper, fileName, summary, onBack, children }) {
  const [requestedPageIndex, setPageIndex] = useState(0);
  const { data: me } = useMeQuery();
  const isOffline = useIsOffline();
  const isWatermarked = me?.plan === "none";
  const [pageHeight, setPageHeight] = useState(MIN_PAGE_HEIGHT);
  const maxPageHeight = (useColumnWidth(1) * paper.height) / paper.width;
  const pageIndex = Math.min(requestedPageIndex, pages.length - 1);
  const pageLabel = `Page ${pageIndex + 1} of ${pages.length}`;

  return (
    <Screen
      header={<StackHeader title={title} onBack={onBack} />}
      footer={<PrintActions pages={pages} paper={paper} fileName={fileName} />}
    >
      <OfflineBanner message="Printing is back when you are." />
      {isWatermarked && <Notice message="Without a plan, prints carry a watermark." />}
      <SegmentedControl
        label="Paper size"
        options={PAPER_OPTIONS}
        value={paper.id}
        onChange={choosePaper}
      />
      <PageArea
        $maxHeight={maxPageHeight}
        onLayout={({ nativeEvent }) => setPageHeight(nativeEvent.layout.height)}
      >
        <PagePreview
          page={pages[pageIndex]}
          paper={paper}
          height={pageHeight}
          isWatermarked={isWatermarked && !isOffline}
          label={`Preview on ${paper.label} paper. ${pageLabel}`}
          style={{ position: "absolute" }}
        />
      </PageArea>
      <View>
        {pages.length > 1 && (
          <View style={{ width: PAGER_WIDTH, alignSelf: "center" }}>
            <Pager
              unit="page"
              canStep={(step) => pageIndex + step in pages}
              onStep={(step) => setPageIndex(pageIndex + step)}
            >
              <AppText variant="label">{pageLabel}</AppText>
            </Pager>
          </View>
        )}
        <AppText color="textMuted" align="center">
          {summary}
        </AppText>
        {children}
      </View>
    </Screen>
  );
}

// The page takes the height that the controls leave.
const PageArea = styled.View`
  flex-grow: 1;
  align-items: center;
  min-height: ${MIN_PAGE_HEIGHT}px;
  max-height: ${({ $maxHeight }) => $maxHeight}px;
`;
