import { reminders } from "../../services/reminders";

jest.mock("expo-notifications", () => {
  const scheduledTriggers = [];
  let hasChannel = false;
  return {
    scheduledTriggers,
    AndroidImportance: { DEFAULT: 5 },
    SchedulableTriggerInputTypes: { DATE: "date" },
    setNotificationChannelAsync: async () => (hasChannel = true),
    // Android 13 shows no prompt while the app has no channel.
    requestPermissionsAsync: async () => ({ granted: hasChannel }),
    cancelAllScheduledNotificationsAsync: async () => scheduledTriggers.splice(0),
    scheduleNotificationAsync: async ({ trigger }) => scheduledTriggers.push(trigger)
  };
});

const { scheduledTriggers } = jest.requireMock("expo-notifications");
const getScheduledDates = () => scheduledTriggers.map((trigger) => trigger.date);
const [FIRST_DATE, SECOND_DATE] = [new Date(2027, 0, 11), new Date(2027, 0, 12)];

test("the permission is requested after the channel exists", async () => {
  expect(await reminders.requestPermission()).toBe(true);
});

test("a new schedule replaces the previous one", async () => {
  await reminders.replaceSchedule([FIRST_DATE, SECOND_DATE]);

  await reminders.replaceSchedule([SECOND_DATE]);

  expect(getScheduledDates()).toEqual([SECOND_DATE]);
});

test("of two overlapping replacements, only the later one remains", async () => {
  await Promise.all([
    reminders.replaceSchedule([FIRST_DATE, SECOND_DATE]),
    reminders.replaceSchedule([SECOND_DATE])
  ]);

  expect(getScheduledDates()).toEqual([SECOND_DATE]);
});
