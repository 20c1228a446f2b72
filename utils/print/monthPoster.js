import { DRAWING_ASPECT_RATIO } from "../../constants/card";
import { paperColors } from "../../constants/theme";
import { buildMonthGrid, DAYS_PER_WEEK, getDayOfMonth, listWeekdayLabels } from "../calendar";
import { formatMonth } from "../dates";
import { combinePageParts } from "./page";

// All lengths are in millimetres.
const MARGIN = 10;
const HEADING_HEIGHT = 26;
const WEEKDAY_HEIGHT = 9;
const COLUMN_GAP = 2;
const TITLE_HEIGHT = 7.4;
const CELL_RADIUS = 2;
const BADGE = { size: 5.6, inset: 1 };

function buildText(frame, paragraph) {
  return { frame, paragraphs: [{ font: "script", color: paperColors.ink, ...paragraph }] };
}

function buildEmptyDay(date, frame) {
  const text = String(getDayOfMonth(date));
  return {
    panels: [{ frame, radius: CELL_RADIUS, color: paperColors.blank }],
    texts: [buildText(frame, { text, size: 7, color: paperColors.inkMuted })]
  };
}

/** The day's number is at the top left, because the watermark is at the bottom right. */
function buildDrawnDay(card, frame) {
  const { size, inset } = BADGE;
  const badgeFrame = { x: frame.x + inset, y: frame.y + inset, width: size, height: size };
  const titleFrame = { ...frame, y: frame.y + frame.height, height: TITLE_HEIGHT };
  return {
    images: [{ frame, radius: CELL_RADIUS, source: card }],
    panels: [{ frame: badgeFrame, radius: size / 2, color: paperColors.paper }],
    texts: [
      buildText(badgeFrame, { text: String(getDayOfMonth(card.date)), font: "medium", size: 2.8 }),
      ...(card.title ? [buildText(titleFrame, { text: card.title, size: 3 })] : [])
    ]
  };
}

/**
 * @param {object} poster
 * @param {string} poster.month ISO month.
 * @param {import("./cardSheet").PrintCard[]} poster.cards At most one per date.
 * @param {number} poster.weekStart
 * @returns {import("./page").Page}
 */
export function layOutMonthPoster({ month, cards, weekStart }, paper) {
  const weeks = buildMonthGrid(month, weekStart);
  const contentWidth = paper.width - 2 * MARGIN;
  const columnWidth = contentWidth / DAYS_PER_WEEK;
  const gridTop = MARGIN + HEADING_HEIGHT + WEEKDAY_HEIGHT;
  const rowHeight = (paper.height - MARGIN - gridTop) / weeks.length;
  const height = Math.min(
    (columnWidth - COLUMN_GAP) / DRAWING_ASPECT_RATIO,
    rowHeight - TITLE_HEIGHT
  );
  const width = height * DRAWING_ASPECT_RATIO;
  const getColumnX = (index) => MARGIN + index * columnWidth + (columnWidth - width) / 2;

  const heading = buildText(
    { x: MARGIN, y: MARGIN, width: contentWidth, height: HEADING_HEIGHT },
    { text: formatMonth(month), size: 18 }
  );
  const weekdays = listWeekdayLabels(weekStart).map((text, index) =>
    buildText(
      { x: getColumnX(index), y: gridTop - WEEKDAY_HEIGHT, width, height: WEEKDAY_HEIGHT },
      { text, size: 5.5, color: paperColors.inkMuted }
    )
  );
  const days = weeks.flatMap((week, weekIndex) =>
    week.flatMap((date, columnIndex) => {
      if (!date) return [];
      const frame = {
        x: getColumnX(columnIndex),
        y: gridTop + weekIndex * rowHeight,
        width,
        height
      };
      const card = cards.find((candidate) => candidate.date === date);
      return card ? buildDrawnDay(card, frame) : buildEmptyDay(date, frame);
    })
  );
  return combinePageParts([{ texts: [heading, ...weekdays] }, ...days]);
}
