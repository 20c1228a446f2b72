import { useReminderSchedule } from "../../hooks/useReminderSchedule";
import { useSignInRedirect } from "../../hooks/useSignInRedirect";

/** Runs the work that belongs to no screen. It renders nothing, so its updates cost no layout. */
export default function BackgroundTasks() {
  useSignInRedirect();
  useReminderSchedule();
  return null;
}
