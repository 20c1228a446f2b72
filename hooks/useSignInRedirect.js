import { router, usePathname } from "expo-router";
import { useEffect } from "react";
import { useSessionStore } from "../stores/sessionStore";

const AUTHENTICATION_PATHS = ["/sign-in", "/sign-up", "/reset-password"];

/** Keeps the user on the sign-in screens while the server refuses their session. */
export function useSignInRedirect() {
  const isSignInRequired = useSessionStore((state) => state.isSignInRequired);
  const pathname = usePathname();
  const shouldRedirect = isSignInRequired && !AUTHENTICATION_PATHS.includes(pathname);

  useEffect(() => {
    if (shouldRedirect) router.push("/sign-in");
  }, [shouldRedirect]);
}
