import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { BackHandler } from "react-native";

/** Makes Android's back button call `onBack` while the screen has focus and `isEnabled` holds. */
export function useBackButton(onBack, isEnabled = true) {
  useFocusEffect(
    useCallback(() => {
      if (!isEnabled) return undefined;
      const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
        onBack();
        return true;
      });
      return () => subscription.remove();
    }, [onBack, isEnabled])
  );
}
