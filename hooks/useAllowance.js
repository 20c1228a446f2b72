import { useMeQuery } from "../api/me";
import { useDeviceStore } from "../stores/deviceStore";

/**
 * Returns `/me` as it applies on this device, where the free drawing may already be used.
 *
 * @returns {import("../api/me").Me | undefined} Undefined until the first reply.
 */
export function useAllowance() {
  const { data: me } = useMeQuery();
  const isFreeDrawingUsed = useDeviceStore((state) => state.isFreeDrawingUsed);
  return me?.plan === "none" && isFreeDrawingUsed ? { ...me, remaining_entry_count: 0 } : me;
}
