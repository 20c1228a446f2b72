const isPermitted = async () => localStorage.getItem("crayday.dev.notifications") !== "denied";

/** Records the schedule in localStorage, where tests and the browser's tools can read it. */
export const browserReminders = {
  hasPermission: isPermitted,
  requestPermission: isPermitted,
  replaceSchedule: async (dates) =>
    localStorage.setItem("crayday.dev.reminders", JSON.stringify(dates))
};
