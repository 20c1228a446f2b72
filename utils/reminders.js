import { addDays } from "date-fns/addDays";
import { set } from "date-fns/set";
import { toIsoDate } from "./dates";

/** Every launch extends the schedule, and iOS keeps at most 64 pending notifications. */
const SCHEDULED_DAY_COUNT = 30;

/** Returns the instant on the day of `date` at which the device's clock shows `time`. */
export function setTimeOfDay(date, { hours, minutes }) {
  return set(date, { hours, minutes, seconds: 0, milliseconds: 0 });
}

export function formatTimeOfDay(time) {
  return setTimeOfDay(new Date(), time).toLocaleTimeString(undefined, {
    hour: "numeric",
    minute: "2-digit"
  });
}

/**
 * Returns the coming instants at which to remind: daily at `time`, except on `drawnDates` and while
 * no diaries are left, which lasts until `periodEnd` with a plan and for good without one.
 *
 * @param {object} options
 * @param {Date} options.now
 * @param {{ hours: number, minutes: number }} options.time
 * @param {string[]} options.drawnDates ISO dates.
 * @param {number} options.remainingEntryCount
 * @param {Date | null} options.periodEnd
 */
export function getReminderDates({ now, time, drawnDates, remainingEntryCount, periodEnd }) {
  const hasQuota = (date) => remainingEntryCount > 0 || (periodEnd !== null && date >= periodEnd);
  return Array.from({ length: SCHEDULED_DAY_COUNT }, (_, dayOffset) =>
    setTimeOfDay(addDays(now, dayOffset), time)
  ).filter((date) => date > now && !drawnDates.includes(toIsoDate(date)) && hasQuota(date));
}
