import { useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { useMeQuery } from "../../api/me";
import { useColumnWidth } from "../../hooks/useColumnWidth";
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
/** The share of the window's height that leaves room for the controls around the page. */
const PAGE_HEIGHT_RATIO = 0.5;

/**
 * The screen of a printable document: the paper choice, its pages, `summary`, `children` and the
 * print actions.
 *
 * @param {{ pages: import("../../utils/print/page").Page[] }} props Laid out for `paper`.
 */
export default function PrintPreview({ title, pages, paper, fileName, summary, children }) {
  const [requestedPageIndex, setPageIndex] = useState(0);
  const { data: me } = useMeQuery();
  const { height: windowHeight } = useWindowDimensions();
  const pageWidth = Math.min(
    useColumnWidth(1),
    (windowHeight * PAGE_HEIGHT_RATIO * paper.width) / paper.height
  );
  const pageIndex = Math.min(requestedPageIndex, pages.length - 1);
  const pageLabel = `Page ${pageIndex + 1} of ${pages.length}`;

  return (
    <Screen
      header={<StackHeader title={title} />}
      footer={<PrintActions pages={pages} paper={paper} fileName={fileName} />}
    >
      <OfflineBanner message="Printing is back when you are." />
      {me?.plan === "none" && <Notice message="Without a plan, prints carry a watermark." />}
      <SegmentedControl
        label="Paper size"
        options={PAPER_OPTIONS}
        value={paper.id}
        onChange={choosePaper}
      />
      <PagePreview
        page={pages[pageIndex]}
        paper={paper}
        width={pageWidth}
        label={`Preview on ${paper.label} paper. ${pageLabel}`}
      />
      <View>
        {pages.length > 1 && (
          <View style={{ width: pageWidth, alignSelf: "center" }}>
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
