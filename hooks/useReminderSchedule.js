import { useEffect } from "react";
import { useEntriesQuery } from "../api/entries";
import { useServices } from "../contexts/ServicesContext";
import { useDeviceStore } from "../stores/deviceStore";
import { reportError } from "../utils/monitoring";
import { getReminderDates } from "../utils/reminders";
import { useAllowance } from "./useAllowance";
import { useToday } from "./useToday";

/** Keeps the scheduled reminders in step with the settings, today's entries and the quota. */
export function useReminderSchedule() {
  const { reminders } = useServices();
  const isEnabled = useDeviceStore((state) => state.isReminderEnabled);
  const time = useDeviceStore((state) => state.reminderTime);
  const today = useToday();
  const allowance = useAllowance();
  const { data: entries } = useEntriesQuery(
    {},
    { enabled: isEnabled, meta: { isEssential: true } }
  );

  const isTodayDrawn = entries?.pages[0].results.some(
    (entry) => entry.date === today && entry.status !== "failed"
  );
  const hasQuota = allowance?.remaining_entry_count !== 0;
  const renewalTime = allowance?.plan === "none" ? null : allowance?.period_end;

  useEffect(() => {
    const dates = isEnabled ? getReminderDates({ time, isTodayDrawn, hasQuota, renewalTime }) : [];
    reminders.replaceSchedule(dates).catch(reportError);
  }, [reminders, isEnabled, time, today, isTodayDrawn, hasQuota, renewalTime]);
}
