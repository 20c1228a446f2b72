// The server accepts a date until one hour after it has ended at UTC-12.
const DATE_EXPIRY_OFFSET_MS = 13 * 60 * 60 * 1000;

/** Whether the server still accepts a new entry for the ISO date `date`. */
export function isEntryDateAccepted(date) {
  return date >= new Date(Date.now() - DATE_EXPIRY_OFFSET_MS).toISOString().slice(0, 10);
}
