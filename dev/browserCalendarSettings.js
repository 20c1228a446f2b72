const MONDAY = 1;

/** Browser stand-in for services/calendarSettings.js, which follows the browser's locale. */
export const browserCalendarSettings = {
  getWeekStart() {
    // Intl numbers Sunday 7. Firefox has no week information.
    const weekInfo = new Intl.Locale(navigator.language).getWeekInfo?.();
    return (weekInfo?.firstDay ?? MONDAY) % 7;
  }
};
