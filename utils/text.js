import { countGraphemes, splitGraphemes } from "unicode-segmenter/grapheme";

/** Counts user-perceived characters without surrounding whitespace, as the server does. */
export function countCharacters(text) {
  return countGraphemes(text.trim());
}

export function splitCharacters(text) {
  return [...splitGraphemes(text.trim())];
}

/** Returns "1 card" or "2 cards". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count} ${count === 1 ? singular : plural}`;
}
