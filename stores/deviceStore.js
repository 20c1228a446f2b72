import { createPersistedStore } from "./createPersistedStore";

/** Preferences of this phone, which survive sign-out. */
export const useDeviceStore = createPersistedStore({
  name: "device",
  scope: "device",
  initialState: {
    hasSeenOnboarding: false,
    isFreeDrawingUsed: false,
    isLockEnabled: false,
    isReminderEnabled: false,
    reminderTime: { hours: 20, minutes: 30 }
  }
});

export function completeOnboarding() {
  useDeviceStore.setState({ hasSeenOnboarding: true });
}
