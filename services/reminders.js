import * as Notifications from "expo-notifications";

const CHANNEL_ID = "daily-reminder";
const CONTENT = { title: "Today isn't drawn yet", body: "Pick one photo to keep this day." };

// Android 13 shows its permission prompt only once a channel exists. iOS ignores the call.
function createChannel() {
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: "Daily reminder",
    importance: Notifications.AndroidImportance.DEFAULT
  });
}

async function writeSchedule(dates) {
  await Notifications.cancelAllScheduledNotificationsAsync();
  const { DATE } = Notifications.SchedulableTriggerInputTypes;
  for (const date of dates) {
    await Notifications.scheduleNotificationAsync({
      content: CONTENT,
      trigger: { type: DATE, date, channelId: CHANNEL_ID }
    });
  }
}

let lastReplacement = Promise.resolve();

export const reminders = {
  async hasPermission() {
    return (await Notifications.getPermissionsAsync()).granted;
  },

  /** Resolves to whether notifications are permitted. */
  async requestPermission() {
    await createChannel();
    return (await Notifications.requestPermissionsAsync()).granted;
  },

  /** Replaces every scheduled reminder with one at each of `dates`. Calls run in order. */
  replaceSchedule(dates) {
    const replacement = lastReplacement.then(() => writeSchedule(dates));
    lastReplacement = Promise.allSettled([replacement]);
    return replacement;
  }
};
