import { layOutCardSheets } from "../../utils/print/cardSheet";
import { layOutMonthPoster } from "../../utils/print/monthPoster";
import { buildPageHtml } from "../../utils/print/pageHtml";
import { getDefaultPaperId, PAPERS, UNPRINTABLE_MARGIN } from "../../utils/print/paper";
import { listCopies, setCopyCount } from "../../utils/print/selection";

function createCards(cardCount, title = "Quiet lake") {
  return Array.from({ length: cardCount }, (_, index) => ({
    id: String(index),
    title,
    date: `2027-01-${String((index % 31) + 1).padStart(2, "0")}`,
    exportPath: `/${index}`
  }));
}

function getDistanceToPaperEdge([x, y], paper) {
  return Math.min(x, y, paper.width - x, paper.height - y);
}

function buildCardHtml(title) {
  const [page] = layOutCardSheets(createCards(1, title), PAPERS.a4);
  return buildPageHtml(page, {
    paper: PAPERS.a4,
    fontsBase64: { script: "CAVEAT", medium: "INTER" },
    dataUrisByPath: { "/0": "data:image/jpeg;base64,DRAWING" }
  });
}

describe.each(Object.values(PAPERS))("on $label", (paper) => {
  test("ninety cards fill ten pages of nine", () => {
    const pages = layOutCardSheets(createCards(90), paper);

    expect(pages.map((page) => page.images.length)).toEqual(Array(10).fill(9));
  });

  test("every cut mark is inside the printable area", () => {
    const [{ lines }] = layOutCardSheets(createCards(9), paper);

    const distances = lines.flatMap(({ x1, y1, x2, y2 }) => [
      getDistanceToPaperEdge([x1, y1], paper),
      getDistanceToPaperEdge([x2, y2], paper)
    ]);

    expect(Math.min(...distances)).toBeGreaterThan(UNPRINTABLE_MARGIN - 0.001);
  });

  test("a poster of six weeks is inside the printable area", () => {
    const poster = { month: "2027-01", cards: createCards(31), weekStart: 0 };
    const { images, texts } = layOutMonthPoster(poster, paper);

    const distances = [...images, ...texts].flatMap(({ frame: { x, y, width, height } }) => [
      getDistanceToPaperEdge([x, y], paper),
      getDistanceToPaperEdge([x + width, y + height], paper)
    ]);

    expect(Math.min(...distances)).toBeGreaterThan(UNPRINTABLE_MARGIN);
  });
});

test("the scale bar is 50 mm long", () => {
  const [{ lines }] = layOutCardSheets(createCards(1), PAPERS.a4);

  expect(Math.max(...lines.map(({ y1, y2 }) => y2 - y1))).toBeCloseTo(50);
});

test.each([
  ["US", "letter"],
  ["MX", "letter"],
  ["KR", "a4"],
  [null, "a4"]
])("region %p defaults to %s", (regionCode, expectedPaperId) => {
  expect(getDefaultPaperId(regionCode)).toBe(expectedPaperId);
});

test("the HTML has no absolute length, which iOS would scale", () => {
  expect(buildCardHtml("Quiet lake")).not.toMatch(/\d(mm|cm|in|pt|px)\b/);
});

test("the HTML embeds the title's font", () => {
  expect(buildCardHtml("Quiet lake")).toContain("url(data:font/ttf;base64,CAVEAT)");
});

test("a title cannot add markup to the HTML", () => {
  expect(buildCardHtml("</p><script>")).not.toContain("<script");
});

test("the HTML is ASCII for any title", () => {
  expect(buildCardHtml("산책 🐶")).toMatch(/^[\n -~]*$/);
});

test("copies follow the order in which their cards were chosen", () => {
  const [first, second] = createCards(2);
  const selection = setCopyCount(setCopyCount([], second, 1), first, 1);

  expect(listCopies(setCopyCount(selection, second, 2))).toEqual([second, second, first]);
});

test("zero copies remove a card from the selection", () => {
  const [card] = createCards(1);

  expect(setCopyCount(setCopyCount([], card, 3), card, 0)).toEqual([]);
});
