import { CARD } from "../constants/card";
import { formatLongDate, formatShortDate, formatWeekday } from "./dates";
import { splitCharacters } from "./text";

/** Upper estimates of glyph widths in em. The first matching pattern applies. */
const GLYPH_WIDTHS = [
  [/^[MWmw@]$/, 0.68],
  [/^[A-Z0-9À-ÞА-Я]$/, 0.54],
  [/^[ -ɏа-я]$/, 0.38],
  // Alphabets that fall back to a system font, such as Greek, Hebrew, Arabic and Thai.
  [/^[\u0250-\u10FF]/, 0.68],
  // CJK scripts.
  [/^[\u2E80-\uD7AF\uF900-\uFFEF]/, 1]
];
const EMOJI_WIDTH = 1.3;
/** The share of two lines that text fills when it wraps between words. */
const WRAPPED_FILL_RATIO = 0.85;

function estimateWidthInEm(text) {
  return splitCharacters(text)
    .map((character) => GLYPH_WIDTHS.find(([pattern]) => pattern.test(character)))
    .reduce((total, match) => total + (match ? match[1] : EMOJI_WIDTH), 0);
}

/** Returns the font size in millimetres at which `heading` fits on at most two lines. */
function getHeadingFontSize(heading) {
  const singleLineSize = CARD.drawingWidth / estimateWidthInEm(heading);
  if (singleLineSize >= CARD.wrappedTitleFontSize) {
    return Math.min(singleLineSize, CARD.titleFontSize);
  }
  return Math.min(2 * WRAPPED_FILL_RATIO * singleLineSize, CARD.wrappedTitleFontSize);
}

/**
 * Returns the text under a card's drawing. A card without a title shows its date instead.
 *
 * @param {{ title?: string | null, date: string }} card
 */
export function getCardCaption({ title, date }) {
  const heading = title || formatLongDate(date);
  return {
    heading,
    headingFontSize: getHeadingFontSize(heading),
    subheading: title ? formatShortDate(date) : formatWeekday(date)
  };
}

/** Returns what a screen reader says for a card. */
export function describeCard({ title, date }) {
  return `${title || "Drawing"}, ${formatLongDate(date)}`;
}
