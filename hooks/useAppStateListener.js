import { useEffect, useEffectEvent } from "react";
import { AppState } from "react-native";

/** Calls `listener` each time the app enters `expectedState` ("active" or "background"). */
export function useAppStateListener(expectedState, listener) {
  const handleChange = useEffectEvent((state) => {
    if (state === expectedState) listener();
  });

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => handleChange(state));
    return () => subscription.remove();
  }, []);
}
