import { getCalendars } from "expo-localization";

export const calendarSettings = {
  /** Returns the device's first day of the week: 0 for Sunday, 1 for Monday and so on. */
  getWeekStart() {
    // expo-localization numbers Sunday 1.
    const [{ firstWeekday }] = getCalendars();
    return firstWeekday - 1;
  }
};
