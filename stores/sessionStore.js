import { jwtDecode } from "jwt-decode";
import { create } from "zustand";

/** @typedef {{ access: string, refresh: string, userId: string, isGuest: boolean }} Session */

export const useSessionStore = create(() => ({
  /** @type {Session | null} Null until the first request creates a guest. */
  session: null,
  /** True after the server refused the refresh token of an account. */
  isSignInRequired: false
}));

/** Adopts the token pair that sign-up, sign-in or guest creation returned. */
export function startSession({ access, refresh }, { isGuest = false } = {}) {
  const session = { access, refresh, userId: jwtDecode(access).user_id, isGuest };
  useSessionStore.setState({ session, isSignInRequired: false });
}

/** Forgets the tokens. The next request creates a new guest. */
export function endSession() {
  useSessionStore.setState({ session: null, isSignInRequired: false });
}

/** Calls `listener` when a user's session ends or another user's replaces it. */
export function onUserChange(listener) {
  return useSessionStore.subscribe(({ session }, { session: previousSession }) => {
    if (previousSession && previousSession.userId !== session?.userId) listener();
  });
}
