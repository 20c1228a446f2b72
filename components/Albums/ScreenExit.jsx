import { router, useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { showToast } from "../../stores/toastStore";
import Screen from "../common/Screen";

/** Replaces a screen whose subject no longer exists: returns to `href` and explains why with `message`. */
export default function ScreenExit({ href, message }) {
  useFocusEffect(
    useCallback(() => {
      router.dismissTo(href);
      showToast(message);
    }, [href, message])
  );
  return <Screen />;
}
