import { useFocusEffect, useNavigation } from "expo-router";
import { useCallback, useEffect } from "react";
import { BackHandler } from "react-native";

/**
 * While `isEnabled` holds, Android's back button calls `onBack` on the focused screen, and iOS's
 * back swipe, which would pop the whole screen, is disabled.
 */
export function useBackButton(onBack, isEnabled = true) {
  const navigation = useNavigation();

  useEffect(() => {
    if (!isEnabled) return undefined;
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation, isEnabled]);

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
