import * as SecureStore from "expo-secure-store";

const KEY = "crayday.session";
// Readable while the phone is locked, so that a token refresh in the background is not lost.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

/** Keeps the session's tokens in the keychain or keystore. */
export const sessionStorage = {
  async load() {
    return JSON.parse(await SecureStore.getItemAsync(KEY, OPTIONS));
  },

  /** @param {import("../stores/sessionStore").Session | null} session */
  save(session) {
    return SecureStore.setItemAsync(KEY, JSON.stringify(session), OPTIONS);
  }
};
