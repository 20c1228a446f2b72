import { addDays } from "date-fns/addDays";
import { set } from "date-fns/set";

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
 * Returns the coming instants at which to remind: daily at `time`, except on a day that is drawn
 * and while there is no quota.
 *
 * @param {object} options
 * @param {{ hours: number, minutes: number }} options.time
 * @param {string | null} options.renewalTime ISO timestamp at which quota returns; null for never.
 */
export function getReminderDates({ now = new Date(), time, isTodayDrawn, hasQuota, renewalTime }) {
  const isRenewedAt = (date) => Boolean(renewalTime) && date >= new Date(renewalTime);
  return Array.from({ length: SCHEDULED_DAY_COUNT }, (_, dayOffset) =>
    setTimeOfDay(addDays(now, dayOffset), time)
  )
    .slice(isTodayDrawn ? 1 : 0)
    .filter((date) => date > now && (hasQuota || isRenewedAt(date)));
}
