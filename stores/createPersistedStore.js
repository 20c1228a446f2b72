import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { onUserChange } from "./sessionStore";

const persistedStores = [];

/**
 * Creates a zustand store that survives a restart.
 *
 * @param {object} options
 * @param {string} options.name Storage key suffix. Changing it loses the stored state.
 * @param {"user" | "device"} options.scope A user's store resets when the user changes.
 * @param {object} options.initialState
 */
export function createPersistedStore({ name, scope, initialState }) {
  const store = create(
    persist(() => initialState, {
      name: `crayday.${name}`,
      storage: createJSONStorage(() => AsyncStorage)
    })
  );
  if (scope === "user") onUserChange(() => store.setState(initialState, true));
  persistedStores.push(store);
  return store;
}

/** Resolves when every store created so far holds its stored state. */
export function restorePersistedStores() {
  return Promise.all(persistedStores.map((store) => store.persist.rehydrate()));
}
