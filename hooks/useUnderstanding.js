import { useParsedDescriptionQuery } from "../api/styles";
import { countCharacters } from "../utils/text";
import { useDebouncedValue } from "./useDebouncedValue";

const TYPING_PAUSE_MS = 350;

/**
 * How the server understands `text`, updated at each pause in typing.
 *
 * @param {{ max: number }} limit The field's entry of TEXT_LIMITS. Longer text is not sent.
 * @returns {{ terms: string[], suggestions: string[], isUnusable: boolean }} `isUnusable` is true
 *   when there is text and nothing in it was understood.
 */
export function useUnderstanding(text, limit) {
  const settledText = useDebouncedValue(text.trim(), TYPING_PAUSE_MS);
  const { data, isPlaceholderData } = useParsedDescriptionQuery(settledText, {
    enabled: countCharacters(settledText) <= limit.max
  });
  const terms = data?.understood_terms ?? [];
  return {
    terms,
    suggestions: data?.suggestions ?? [],
    isUnusable: Boolean(settledText && data) && !isPlaceholderData && terms.length === 0
  };
}
