export function useReminderSchedule() {}
