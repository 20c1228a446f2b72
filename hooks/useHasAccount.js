import { useSessionStore } from "../stores/sessionStore";

/** False for a guest, and before the first request has created one. */
export function useHasAccount() {
  return useSessionStore((state) => state.session?.isGuest === false);
}
