/** @typedef {{ card: import("./cardSheet").PrintCard, copyCount: number }[]} Selection */

/** Three full sheets of one card. */
export const MAX_COPY_COUNT = 27;

export function getCopyCount(selection, card) {
  return selection.find((item) => item.card.id === card.id)?.copyCount ?? 0;
}

/** Returns `selection` with `copyCount` copies of `card`. Cards keep the order of choosing. */
export function setCopyCount(selection, card, copyCount) {
  if (copyCount === 0) return selection.filter((item) => item.card.id !== card.id);
  if (getCopyCount(selection, card) === 0) return [...selection, { card, copyCount }];
  return selection.map((item) => (item.card.id === card.id ? { card, copyCount } : item));
}

/** Returns one card per printed copy. */
export function listCopies(selection) {
  return selection.flatMap(({ card, copyCount }) => Array(copyCount).fill(card));
}
