import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { differenceInCalendarMonths } from "date-fns/differenceInCalendarMonths";
import { getDaysInMonth } from "date-fns/getDaysInMonth";
import { parseISO } from "date-fns/parseISO";
import { createDateFormatter, toIsoDate } from "./dates";

// Dates are ISO dates ("2027-01-11") and months are ISO months ("2027-01"). Both sort as text.
// `weekStart` is the first day of the week: 0 for Sunday, 1 for Monday and so on.

export const DAYS_PER_WEEK = 7;
const SUNDAY = "2023-01-01";

/** "Mon" */
export const formatShortWeekday = createDateFormatter({ weekday: "short" });

/** "Jan" */
export const formatShortMonthName = createDateFormatter({ month: "short" });

const createRange = (length) => Array.from({ length }, (_, index) => index);

export function getMonth(date) {
  return date.slice(0, 7);
}

export function getYear(dateOrMonth) {
  return Number(dateOrMonth.slice(0, 4));
}

export function getDayOfMonth(date) {
  return Number(date.slice(8));
}

export function isIsoDate(value) {
  return /^\d{4}-\d\d-\d\d$/.test(value) && !Number.isNaN(parseISO(value).getTime());
}

export function isIsoMonth(value) {
  return isIsoDate(`${value}-01`);
}

function shiftDate(date, dayCount) {
  return toIsoDate(addDays(parseISO(date), dayCount));
}

export function shiftMonth(month, monthCount) {
  return getMonth(toIsoDate(addMonths(parseISO(month), monthCount)));
}

/** Returns every month from `firstMonth` to `lastMonth`, both included. */
export function listMonths(firstMonth, lastMonth) {
  const monthCount = differenceInCalendarMonths(parseISO(lastMonth), parseISO(firstMonth)) + 1;
  return createRange(monthCount).map((index) => shiftMonth(firstMonth, index));
}

/** Returns the seven dates that end on `today`, oldest first. */
export function listRecentDates(today) {
  return createRange(DAYS_PER_WEEK).map((index) => shiftDate(today, index + 1 - DAYS_PER_WEEK));
}

export function listWeekdayLabels(weekStart) {
  return createRange(DAYS_PER_WEEK).map((index) =>
    formatShortWeekday(shiftDate(SUNDAY, weekStart + index))
  );
}

/** Returns the weeks of `month` as rows of seven cells. A cell outside the month is null. */
export function buildMonthGrid(month, weekStart) {
  const firstDay = parseISO(month);
  const leadingCellCount = (firstDay.getDay() - weekStart + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const dayCount = getDaysInMonth(firstDay);
  const weekCount = Math.ceil((leadingCellCount + dayCount) / DAYS_PER_WEEK);

  return createRange(weekCount).map((weekIndex) =>
    createRange(DAYS_PER_WEEK).map((columnIndex) => {
      const day = weekIndex * DAYS_PER_WEEK + columnIndex - leadingCellCount + 1;
      return day >= 1 && day <= dayCount ? `${month}-${String(day).padStart(2, "0")}` : null;
    })
  );
}
