import { getAccessToken, getServerUrl } from "./client";
import { refreshSession } from "./tokens";

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;
const CLOSE_CODE_UNAUTHENTICATED = 4401;

/** Doubles with each failure. The jitter spreads the reconnections that follow a server restart. */
function getRetryDelay(failureCount) {
  const delay = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  return delay * (0.5 + Math.random() / 2);
}

/**
 * Keeps a socket to the server open until the returned function is called.
 *
 * @param {(event: { type: string, id?: string }) => void} onEvent Also receives the type "ready"
 *   at the start of each connection.
 */
export function openLiveConnection(onEvent) {
  let socket;
  let retryTimer;
  let failureCount = 0;
  let isClosed = false;

  function scheduleRetry({ isTokenRefused }) {
    if (isClosed) return;
    retryTimer = setTimeout(() => connect({ isTokenRefused }), getRetryDelay(failureCount));
    failureCount += 1;
  }

  function openSocket(token) {
    socket = new WebSocket(getServerUrl("/api/v1/live").replace(/^http/, "ws"));
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onclose = ({ code }) =>
      scheduleRetry({ isTokenRefused: code === CLOSE_CODE_UNAUTHENTICATED });
    socket.onmessage = ({ data }) => {
      failureCount = 0;
      if (!isClosed) onEvent(JSON.parse(data));
    };
  }

  async function connect({ isTokenRefused }) {
    try {
      if (isTokenRefused) await refreshSession();
      const token = await getAccessToken();
      if (!isClosed) openSocket(token);
    } catch {
      scheduleRetry({ isTokenRefused });
    }
  }

  connect({ isTokenRefused: false });
  return () => {
    isClosed = true;
    clearTimeout(retryTimer);
    socket?.close();
  };
}
