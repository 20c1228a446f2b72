import { create as createAxiosClient } from "axios";
import { jwtDecode } from "jwt-decode";
import { useSessionStore } from "../stores/sessionStore";
import { publicClient, REQUEST_TIMEOUT_MS } from "./publicClient";
import { ensureSession, refreshSession } from "./tokens";

export const API_PREFIX = "/api/v1";
const EXPIRY_MARGIN_MS = 60_000;

let serverOrigin = "";

/** Sends the session's bearer token, and repeats a request once after refreshing the token. */
export const apiClient = createAxiosClient({ timeout: REQUEST_TIMEOUT_MS });

/** @param {string} origin The server's scheme, host and port, such as "https://example.com". */
export function configureApi(origin) {
  serverOrigin = origin;
  apiClient.defaults.baseURL = origin + API_PREFIX;
  publicClient.defaults.baseURL = origin + API_PREFIX;
}

/** Returns the absolute URL of a server-relative `path`, such as an entry's `image_url`. */
export function getServerUrl(path) {
  return serverOrigin + path;
}

export function createAuthorizationHeaders(accessToken) {
  return { Authorization: `Bearer ${accessToken}` };
}

/** Returns an unexpired access token, for transfers that do not go through `apiClient`. */
export async function getAccessToken() {
  const { access } = await ensureSession();
  if (jwtDecode(access).exp * 1000 - Date.now() < EXPIRY_MARGIN_MS) await refreshSession();
  return (await ensureSession()).access;
}

apiClient.interceptors.request.use(async (config) => {
  if (useSessionStore.getState().isSignInRequired) return config;
  const session = await ensureSession();
  config.headers.set(createAuthorizationHeaders(session.access));
  return { ...config, sentAs: { userId: session.userId, access: session.access } };
});

apiClient.interceptors.response.use(undefined, async (error) => {
  const { config, response } = error;
  if (response?.status !== 401 || !config.sentAs || config.isRepeated) throw error;

  if (useSessionStore.getState().session?.access === config.sentAs.access) await refreshSession();

  // One user's request must never be repeated as another user.
  const { session, isSignInRequired } = useSessionStore.getState();
  if (isSignInRequired || session?.userId !== config.sentAs.userId) throw error;
  return apiClient({ ...config, isRepeated: true });
});
