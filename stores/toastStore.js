import { AccessibilityInfo } from "react-native";
import { create } from "zustand";

export const useToastStore = create(() => ({ toast: null }));

/** Shows and announces a short message that disappears by itself. */
export function showToast(message) {
  useToastStore.setState({ toast: { message } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast() {
  useToastStore.setState({ toast: null });
}
