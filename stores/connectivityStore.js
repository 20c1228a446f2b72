import { create } from "zustand";

export const useConnectivityStore = create(() => ({ isOffline: false }));

/** True while the server is known to be unreachable. */
export function useIsOffline() {
  return useConnectivityStore((state) => state.isOffline);
}
