import { endSession, startSession, useSessionStore } from "../stores/sessionStore";
import { publicClient } from "./publicClient";

/** Returns a version of `runTask` whose concurrent callers share one run. */
function shareConcurrentCalls(runTask) {
  let pendingResult = null;
  return () => {
    pendingResult ??= runTask().finally(() => {
      pendingResult = null;
    });
    return pendingResult;
  };
}

const createGuestSession = shareConcurrentCalls(async () => {
  const { data: tokens } = await publicClient.post("/auth/guest");
  // A sign-in that finished first takes precedence.
  if (!useSessionStore.getState().session) startSession(tokens, { isGuest: true });
});

/** Returns the current session, and creates a guest when there is none. */
export async function ensureSession() {
  if (!useSessionStore.getState().session) await createGuestSession();
  return useSessionStore.getState().session;
}

function handleRefusedRefresh(session) {
  if (session.isGuest) {
    endSession();
  } else {
    useSessionStore.setState({ isSignInRequired: true });
  }
}

/** Replaces the access token. Rejects without ending the session if the server is unreachable. */
export const refreshSession = shareConcurrentCalls(async () => {
  const session = await ensureSession();
  const isStillCurrent = () => useSessionStore.getState().session === session;
  try {
    const { data: tokens } = await publicClient.post("/auth/refresh", { refresh: session.refresh });
    if (isStillCurrent()) startSession({ ...session, ...tokens }, { isGuest: session.isGuest });
  } catch (error) {
    if (error.response?.status !== 401) throw error;
    if (isStillCurrent()) handleRefusedRefresh(session);
  }
});
