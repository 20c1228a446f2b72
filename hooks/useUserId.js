import { useSessionStore } from "../stores/sessionStore";

export function useUserId() {
  return useSessionStore((state) => state.session?.userId);
}
