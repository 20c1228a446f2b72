import { TEXT_LIMITS } from "../constants/limits";
import { createLengthRules } from "./validation";

export const MIN_PASSWORD_LENGTH = 8;
const RESET_CODE_LENGTH = 6;
const EMAIL_PATTERN = /^\s*[^\s@]+@[^\s@]+\.[^\s@]+\s*$/;

/** The user's words for the field error codes of the account routes. */
export const FIELD_MESSAGES = {
  invalid: "Enter an email like name@example.com.",
  invalid_credentials: "That email and password don't match.",
  email_taken: "There's already an account with this email.",
  incorrect_password: "That isn't your current password.",
  password_too_short: `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
  password_too_common: "That password is too easy to guess.",
  invalid_reset_code: "That code is wrong or has expired.",
  max_length: "That's too long."
};

export function removeNonDigits(text) {
  return text.replace(/\D/g, "");
}

/** react-hook-form rules. The server repeats them, and has the last word. */
export const FIELD_RULES = {
  displayName: createLengthRules(TEXT_LIMITS.displayName, "Enter a name."),
  email: {
    required: "Enter your email.",
    pattern: { value: EMAIL_PATTERN, message: FIELD_MESSAGES.invalid }
  },
  currentPassword: { required: "Enter your password." },
  newPassword: {
    validate: (text) => text.length >= MIN_PASSWORD_LENGTH || FIELD_MESSAGES.password_too_short
  },
  resetCode: {
    validate: (text) =>
      removeNonDigits(text).length === RESET_CODE_LENGTH ||
      `Enter the ${RESET_CODE_LENGTH} digits from the email.`
  }
};
