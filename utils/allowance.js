import { formatMonthAndDay, getLocalIsoDate } from "./dates";

/** @typedef {import("../api/me").Me} Me */

/** @param {Me} me Returns "24 of 30 left this month", or "1 free left" without a plan. */
export function formatRemainingEntries(me) {
  return me.plan === "none"
    ? `${me.remaining_entry_count} free left`
    : `${me.remaining_entry_count} of ${me.entry_limit} left this month`;
}

/** @param {Me} me A user with a plan. Returns "February 1". */
export function formatRenewalDate(me) {
  return formatMonthAndDay(getLocalIsoDate(me.period_end));
}
