import { getCalendars } from "expo-localization";
import { calendarSettings } from "../../services/calendarSettings";
import {
  buildMonthGrid,
  isIsoDate,
  isIsoMonth,
  listRecentDates,
  shiftMonth
} from "../../utils/calendar";

jest.mock("expo-localization", () => ({ getCalendars: jest.fn() }));

test.each([
  { weekStart: 0, expectedColumn: 5 },
  { weekStart: 1, expectedColumn: 4 },
  { weekStart: 6, expectedColumn: 6 }
])("a Friday is in column $expectedColumn for weekStart $weekStart", (row) => {
  const [firstWeek] = buildMonthGrid("2027-01", row.weekStart);

  expect(firstWeek.indexOf("2027-01-01")).toBe(row.expectedColumn);
});

test.each([
  { month: "2027-02", weekStart: 1, expectedWeekCount: 4 },
  { month: "2027-01", weekStart: 1, expectedWeekCount: 5 },
  { month: "2027-01", weekStart: 0, expectedWeekCount: 6 }
])("$month takes $expectedWeekCount weeks for weekStart $weekStart", (row) => {
  expect(buildMonthGrid(row.month, row.weekStart)).toHaveLength(row.expectedWeekCount);
});

test("February of a leap year ends on the 29th", () => {
  expect(buildMonthGrid("2028-02", 0).flat().findLast(Boolean)).toBe("2028-02-29");
});

test("the recent dates cross the turn of the year", () => {
  const dates = listRecentDates("2027-01-02");

  expect([dates[0], dates.at(-1), dates.length]).toEqual(["2026-12-27", "2027-01-02", 7]);
});

test("the month before January is December of the previous year", () => {
  expect(shiftMonth("2027-01", -1)).toBe("2026-12");
});

test.each([undefined, "", "2027-02-30", "2027-1-1", "today"])("%p is not an ISO date", (value) => {
  expect(isIsoDate(value)).toBe(false);
});

test.each([undefined, "2027-13", "2027-01-11"])("%p is not an ISO month", (value) => {
  expect(isIsoMonth(value)).toBe(false);
});

test.each([
  { firstWeekday: 1, expectedWeekStart: 0 },
  { firstWeekday: 2, expectedWeekStart: 1 },
  { firstWeekday: 7, expectedWeekStart: 6 }
])("the device's firstWeekday $firstWeekday is weekStart $expectedWeekStart", (row) => {
  getCalendars.mockReturnValue([{ firstWeekday: row.firstWeekday }]);

  expect(calendarSettings.getWeekStart()).toBe(row.expectedWeekStart);
});
