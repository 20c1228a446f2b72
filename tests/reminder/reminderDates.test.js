import { getReminderDates } from "../../utils/reminders";

function getFirstReminderDate(overrides) {
  return getReminderDates({
    now: new Date(2027, 0, 11, 9, 0),
    time: { hours: 20, minutes: 30 },
    isTodayDrawn: false,
    hasQuota: true,
    renewalTime: new Date(2027, 1, 1).toISOString(),
    ...overrides
  })[0];
}

test("the first reminder is today at the chosen time", () => {
  expect(getFirstReminderDate()).toEqual(new Date(2027, 0, 11, 20, 30));
});

test("a time that has passed starts tomorrow", () => {
  const now = new Date(2027, 0, 11, 21, 0);

  expect(getFirstReminderDate({ now })).toEqual(new Date(2027, 0, 12, 20, 30));
});

test("a day that is already drawn is skipped", () => {
  expect(getFirstReminderDate({ isTodayDrawn: true })).toEqual(new Date(2027, 0, 12, 20, 30));
});

test("with no quota left, reminders resume at the renewal", () => {
  expect(getFirstReminderDate({ hasQuota: false })).toEqual(new Date(2027, 1, 1, 20, 30));
});

test("with no quota left and no plan, there is no reminder", () => {
  expect(getFirstReminderDate({ hasQuota: false, renewalTime: null })).toBeUndefined();
});
