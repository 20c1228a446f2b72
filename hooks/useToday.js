import { useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { getTodayIsoDate } from "../utils/dates";

// Polling, unlike a timer set for midnight, also follows changes of the clock and the time zone.
const POLL_INTERVAL_MS = 15_000;

function subscribeToClock(onChange) {
  const intervalId = setInterval(onChange, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener("change", onChange);
  return () => {
    clearInterval(intervalId);
    subscription.remove();
  };
}

/** Returns the device's current ISO date, and renders again when it changes. */
export function useToday() {
  return useSyncExternalStore(subscribeToClock, getTodayIsoDate);
}
