import { countCharacters } from "./text";

/** Returns react-hook-form `rules` for one entry of TEXT_LIMITS. */
export function createLengthRules({ min = 0, max }, emptyMessage = "This can't be empty.") {
  return {
    validate: (text) => {
      const characterCount = countCharacters(text);
      if (characterCount > max) return `Use ${max} characters or fewer.`;
      if (characterCount >= min) return true;
      return min === 1 ? emptyMessage : `Use at least ${min} characters.`;
    }
  };
}
