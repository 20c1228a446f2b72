import { useEffect, useEffectEvent, useRef } from "react";
import { Keyboard } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

/**
 * Returns the props of a ScrollView that scrolls to the last of `comments` when a newer one arrives
 * and when the keyboard opens. The first load stays at the top, where the card is.
 */
export function useThreadScrolling(comments) {
  const scrollViewRef = useRef(null);
  const latestTimeRef = useRef(null);
  const isMotionReduced = useReducedMotion();
  const latestTime = comments && (Date.parse(comments.at(-1)?.created_at) || 0);

  function scrollToEnd() {
    scrollViewRef.current.scrollToEnd({ animated: !isMotionReduced });
  }

  const handleKeyboardShown = useEffectEvent(scrollToEnd);
  useEffect(() => {
    const subscription = Keyboard.addListener("keyboardDidShow", () => handleKeyboardShown());
    return () => subscription.remove();
  }, []);

  function handleContentSizeChange() {
    if (latestTime === undefined) return;
    if (latestTimeRef.current !== null && latestTime > latestTimeRef.current) scrollToEnd();
    latestTimeRef.current = latestTime;
  }

  return { ref: scrollViewRef, onContentSizeChange: handleContentSizeChange };
}
