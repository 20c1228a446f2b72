import { getMonth, listRecentDates } from "./calendar";
import { formatMonth } from "./dates";

/**
 * @typedef {{ type: "heading", key: string, title: string }} HeadingRow
 * @typedef {{ type: "cards", key: string, cards: object[] }} CardRow
 */

/** Appends `card` to the last row, or starts a row when that one is full or is a heading. */
function appendCard(rows, card, columnCount) {
  const lastRow = rows.at(-1);
  if (lastRow?.type === "cards" && lastRow.cards.length < columnCount) {
    lastRow.cards.push(card);
  } else {
    rows.push({ type: "cards", key: card.id, cards: [card] });
  }
}

/** @returns {CardRow[]} */
export function buildCardRows(cards, columnCount) {
  const rows = [];
  cards.forEach((card) => appendCard(rows, card, columnCount));
  return rows;
}

/**
 * Groups `entries`, which are newest first, under "This week" and then one heading per month.
 *
 * @returns {(HeadingRow | CardRow)[]}
 */
export function buildDiaryRows(entries, { today, columnCount }) {
  const [firstRecentDate] = listRecentDates(today);
  const rows = [];
  let currentSection;

  for (const entry of entries) {
    const isRecent = entry.date >= firstRecentDate;
    const section = isRecent ? "recent" : getMonth(entry.date);
    if (section !== currentSection) {
      currentSection = section;
      const title = isRecent ? "This week" : formatMonth(section);
      rows.push({ type: "heading", key: section, title });
    }
    appendCard(rows, entry, columnCount);
  }
  return rows;
}
