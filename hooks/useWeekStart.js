import { useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { useServices } from "../contexts/ServicesContext";

/** The setting can only change while the app is in the background. */
function subscribeToAppState(onChange) {
  const subscription = AppState.addEventListener("change", onChange);
  return () => subscription.remove();
}

/** Returns the device's first day of the week: 0 for Sunday, 1 for Monday and so on. */
export function useWeekStart() {
  const { calendarSettings } = useServices();
  return useSyncExternalStore(subscribeToAppState, calendarSettings.getWeekStart);
}
