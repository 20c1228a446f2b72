import { useEffect, useRef } from "react";
import { useEntitlementSyncQuery } from "../api/billing";
import { useMeQuery } from "../api/me";
import { useDeviceStore } from "../stores/deviceStore";

/** Sets the device's flag, except for an account that arrives with its free drawing used. */
function useFreeDrawingRecord() {
  const { data: me } = useMeQuery();
  const eligibleUserIdRef = useRef(null);

  useEffect(() => {
    if (!me) return;
    if (!me.free_drawing_used) {
      eligibleUserIdRef.current = me.id;
    } else if (me.is_guest || me.id === eligibleUserIdRef.current) {
      useDeviceStore.setState({ isFreeDrawingUsed: true });
    }
  }, [me]);
}

/** Keeps the server in step with the store, and the device with the server's free drawing. */
export function useEntitlementSync() {
  useEntitlementSyncQuery();
  useFreeDrawingRecord();
}
