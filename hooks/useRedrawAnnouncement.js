import * as Haptics from "expo-haptics";
import { useEffect, useRef } from "react";
import { AccessibilityInfo } from "react-native";
import { DRAWING_FAILED_MESSAGE } from "../constants/drawingMessages";

/** Announces the end of a redraw of `entry` to screen readers, with a haptic signal. */
export function useRedrawAnnouncement({ active_job_id: activeJobId, error_code: errorCode }) {
  const previousJobIdRef = useRef(activeJobId);

  useEffect(() => {
    const hasEnded = previousJobIdRef.current && !activeJobId;
    previousJobIdRef.current = activeJobId;
    if (!hasEnded) return;
    AccessibilityInfo.announceForAccessibility(
      errorCode ? DRAWING_FAILED_MESSAGE : "Your new drawing is ready."
    );
    Haptics.notificationAsync(Haptics.NotificationFeedbackType[errorCode ? "Error" : "Success"]);
  }, [activeJobId, errorCode]);
}
