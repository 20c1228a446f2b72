import { create } from "zustand";
import { useDeviceStore } from "./deviceStore";

/** Whether the owner has authenticated since the app last entered the foreground. */
export const useLockStore = create(() => ({ isAuthenticated: false, isAuthenticating: false }));

export function useIsLocked() {
  const isLockEnabled = useDeviceStore((state) => state.isLockEnabled);
  const isAuthenticated = useLockStore((state) => state.isAuthenticated);
  return isLockEnabled && !isAuthenticated;
}

/** Shows the system prompt of the `appLock` service and resolves to whether it succeeded. */
export async function authenticateOwner(appLock) {
  useLockStore.setState({ isAuthenticating: true });
  try {
    const isSuccessful = await appLock.authenticate();
    if (isSuccessful) useLockStore.setState({ isAuthenticated: true });
    return isSuccessful;
  } finally {
    useLockStore.setState({ isAuthenticating: false });
  }
}

/** Requires authentication again. Android's passcode prompt itself backgrounds the app. */
export function lockApp() {
  if (!useLockStore.getState().isAuthenticating) useLockStore.setState({ isAuthenticated: false });
}
