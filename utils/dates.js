import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";

// An ISO date ("2027-01-11") names a calendar day, which no time zone changes. For arithmetic, read
// it with parseISO, which gives local midnight; `new Date` gives midnight in UTC.

/** Returns the ISO date of the instant `date` in the device's time zone. */
export function toIsoDate(date) {
  return lightFormat(date, "yyyy-MM-dd");
}

export function getTodayIsoDate() {
  return toIsoDate(new Date());
}

/**
 * Returns a function that formats an ISO date or month in the device's locale.
 *
 * @param {Intl.DateTimeFormatOptions} options
 */
export function createDateFormatter(options) {
  // The formatter is cached and keeps its time zone, so it works in UTC throughout.
  const formatter = new Intl.DateTimeFormat(undefined, { ...options, timeZone: "UTC" });
  return (isoDate) => formatter.format(new Date(isoDate));
}

/** "January 11, 2027" */
export const formatLongDate = createDateFormatter({
  year: "numeric",
  month: "long",
  day: "numeric"
});

/** "Jan 11, 2027" */
export const formatShortDate = createDateFormatter({
  year: "numeric",
  month: "short",
  day: "numeric"
});

/** "Monday, January 11" */
export const formatDayHeading = createDateFormatter({
  weekday: "long",
  month: "long",
  day: "numeric"
});

/** "January 11" */
export const formatMonthAndDay = createDateFormatter({ month: "long", day: "numeric" });

/** "January 2027" */
export const formatMonth = createDateFormatter({ year: "numeric", month: "long" });

/** "Monday" */
export const formatWeekday = createDateFormatter({ weekday: "long" });

/** Returns the ISO date of an ISO timestamp in the device's time zone. */
export function getLocalIsoDate(timestamp) {
  return toIsoDate(parseISO(timestamp));
}
