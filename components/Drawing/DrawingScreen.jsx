import * as Haptics from "expo-haptics";
import { router, useFocusEffect, useLocalSearchParams } from "expo-router";
import { useCallback } from "react";
import { AccessibilityInfo } from "react-native";
import { useEntryQuery } from "../../api/entries";
import { DRAWING_FAILED_MESSAGE, UNSAFE_PHOTO_MESSAGE } from "../../constants/drawingMessages";
import Screen from "../common/Screen";
import EntryFallbackScreen, { isEntryMissing } from "../Entry/EntryFallbackScreen";
import StackHeader from "../Header/StackHeader";
import DrawingFailure from "./DrawingFailure";
import DrawingProgress from "./DrawingProgress";
import { CURTAIN_DURATION_MS } from "./ProgressCurtain";

const REVEAL_DURATION_MS = CURTAIN_DURATION_MS + 300;

/** The progress or failure of an entry's first drawing. A success leads to the entry. */
export default function DrawingScreen() {
  const { entryId } = useLocalSearchParams();
  const query = useEntryQuery(entryId);
  const { status, error_code: errorCode } = query.data ?? {};

  useFocusEffect(
    useCallback(() => {
      if (status === "failed") {
        AccessibilityInfo.announceForAccessibility(
          errorCode === "unsafe_photo" ? UNSAFE_PHOTO_MESSAGE : DRAWING_FAILED_MESSAGE
        );
      }
      if (status !== "ready") return undefined;
      AccessibilityInfo.announceForAccessibility("Your drawing is ready.");
      Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
      const timeoutId = setTimeout(() => router.replace(`/entries/${entryId}`), REVEAL_DURATION_MS);
      return () => clearTimeout(timeoutId);
    }, [entryId, status, errorCode])
  );

  if (isEntryMissing(query)) return <EntryFallbackScreen query={query} />;

  return (
    <Screen header={<StackHeader isModal />}>
      {status === "failed" ? (
        <DrawingFailure entry={query.data} />
      ) : (
        <DrawingProgress entry={query.data} />
      )}
    </Screen>
  );
}
