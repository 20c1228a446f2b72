import { CARD } from "../../constants/card";
import { paperColors } from "../../constants/theme";
import { getCardCaption } from "../cardCaption";
import { combinePageParts, MIN_FONT_SIZE } from "./page";
import { UNPRINTABLE_MARGIN } from "./paper";

/** @typedef {{ id: string, title: string, date: string } & import("./page").PrintSource} PrintCard */

// All lengths are in millimetres.
const COLUMN_COUNT = 3;
const ROW_COUNT = 3;
const GUTTER = 4;
/** Keeps the marks off the card when a cut is slightly out. */
const CUT_MARK_GAP = 0.5;
const SCALE_BAR = { x: 11.5, length: 50, tickSpacing: 10, tickLength: 1.2, labelHeight: 4 };

export const CARDS_PER_PAGE = COLUMN_COUNT * ROW_COUNT;

function getCardFrame(cardIndex, paper) {
  const gridWidth = COLUMN_COUNT * (CARD.width + GUTTER) - GUTTER;
  const gridHeight = ROW_COUNT * (CARD.height + GUTTER) - GUTTER;
  const columnIndex = cardIndex % COLUMN_COUNT;
  const rowIndex = Math.floor(cardIndex / COLUMN_COUNT);
  return {
    x: (paper.width - gridWidth) / 2 + columnIndex * (CARD.width + GUTTER),
    y: (paper.height - gridHeight) / 2 + rowIndex * (CARD.height + GUTTER),
    width: CARD.width,
    height: CARD.height
  };
}

/** Returns two marks per corner, each continuing one edge of the card across the gutter. */
function buildCutMarks({ x, y, width, height }, paper) {
  const clampY = (value) =>
    Math.min(Math.max(value, UNPRINTABLE_MARGIN), paper.height - UNPRINTABLE_MARGIN);
  const start = CUT_MARK_GAP;
  const end = GUTTER - CUT_MARK_GAP;

  return [-1, 1].flatMap((signX) =>
    [-1, 1].flatMap((signY) => {
      const cornerX = signX < 0 ? x : x + width;
      const cornerY = signY < 0 ? y : y + height;
      return [
        { x1: cornerX + signX * start, x2: cornerX + signX * end, y1: cornerY, y2: cornerY },
        { x1: cornerX, x2: cornerX, y1: cornerY + signY * start, y2: clampY(cornerY + signY * end) }
      ];
    })
  );
}

function buildCard(card, frame, paper) {
  const { heading, headingFontSize, subheading } = getCardCaption(card);
  const drawingFrame = {
    x: frame.x + CARD.margin,
    y: frame.y + CARD.margin,
    width: CARD.drawingWidth,
    height: CARD.drawingHeight
  };
  const captionFrame = {
    ...drawingFrame,
    y: drawingFrame.y + drawingFrame.height,
    height: CARD.height - CARD.margin - CARD.drawingHeight
  };
  const paragraphs = [
    { text: heading, font: "script", size: headingFontSize, color: paperColors.ink },
    { text: subheading, font: "medium", size: CARD.dateFontSize, color: paperColors.inkMuted }
  ];
  return {
    images: [{ frame: drawingFrame, radius: CARD.drawingCornerRadius, source: card }],
    lines: buildCutMarks(frame, paper),
    texts: [{ frame: captionFrame, paragraphs }]
  };
}

/** A ruler in the left margin, which shows whether the print dialog scaled the page. */
function buildScaleBar(paper) {
  const { x, length, tickSpacing, tickLength, labelHeight } = SCALE_BAR;
  const top = (paper.height - length) / 2;
  const ticks = Array.from({ length: length / tickSpacing + 1 }, (_, index) => {
    const y = top + index * tickSpacing;
    return { x1: x, x2: x + tickLength, y1: y, y2: y };
  });
  const label = {
    frame: {
      x: x - labelHeight / 2 - length / 2,
      y: (paper.height - labelHeight) / 2,
      width: length,
      height: labelHeight
    },
    isRotated: true,
    paragraphs: [
      {
        text: "5 cm when printed at 100%",
        font: "medium",
        size: MIN_FONT_SIZE,
        color: paperColors.inkMuted
      }
    ]
  };
  return { lines: [{ x1: x, x2: x, y1: top, y2: top + length }, ...ticks], texts: [label] };
}

/**
 * @param {PrintCard[]} cards One item per printed copy.
 * @returns {import("./page").Page[]}
 */
export function layOutCardSheets(cards, paper) {
  return Array.from({ length: Math.ceil(cards.length / CARDS_PER_PAGE) }, (_, pageIndex) => {
    const pageCards = cards.slice(pageIndex * CARDS_PER_PAGE, (pageIndex + 1) * CARDS_PER_PAGE);
    return combinePageParts([
      ...pageCards.map((card, index) => buildCard(card, getCardFrame(index, paper), paper)),
      buildScaleBar(paper)
    ]);
  });
}
