import { isAxiosError } from "axios";

const GENERAL_MESSAGES = {
  network_error: "Can't reach Crayday. Check your connection and try again.",
  rate_limited: "Too many tries. Wait a little and try again.",
  service_unavailable: "Crayday is having trouble right now. Try again in a moment.",
  not_found: "This isn't here any more.",
  account_required: "Sign in to do this.",
  invalid_input: "Something you typed isn't allowed. Check it and try again."
};
const FALLBACK_MESSAGE = "Something went wrong. Try again.";

/** Returns the server's stable `code`, "network_error" without a reply, or the error's own code. */
export function getErrorCode(error) {
  if (!isAxiosError(error)) return error?.code ?? "unknown";
  if (!error.response) return "network_error";
  return error.response.data?.code ?? "unknown";
}

/**
 * Returns the user's words for `error`.
 *
 * @param {Record<string, string>} [messagesByCode] The messages of one feature's codes.
 */
export function getErrorMessage(error, messagesByCode = {}) {
  const code = getErrorCode(error);
  return messagesByCode[code] ?? GENERAL_MESSAGES[code] ?? FALLBACK_MESSAGE;
}

/** True when the server rejected the request itself, so that repeating it cannot succeed. */
export function isClientError(error) {
  const status = error?.response?.status;
  return status >= 400 && status < 500 && status !== 429;
}
