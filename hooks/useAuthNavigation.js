import { router, useLocalSearchParams } from "expo-router";
import { goBack } from "../utils/navigation";

// A link can set `next`, so only a path of this app is followed.
const APP_PATH_PATTERN = /^\/(?![/\\])/;

/** The sign-in screens replace one another, and hand on the `next` href and the typed email. */
export function useAuthNavigation() {
  const { next, email: initialEmail = "" } = useLocalSearchParams();
  return {
    initialEmail,
    switchScreen: (pathname, email) => router.replace({ pathname, params: { next, email } }),
    finish: () => (APP_PATH_PATTERN.test(next) ? router.dismissTo(next) : goBack())
  };
}
