import { useEffect } from "react";
import { useServices } from "../../contexts/ServicesContext";
import { useAppStateListener } from "../../hooks/useAppStateListener";
import { useDeviceStore } from "../../stores/deviceStore";
import { lockApp, useIsLocked } from "../../stores/lockStore";
import LockScreen from "./LockScreen";

/** While the lock is enabled, covers the app at launch and each time it leaves the foreground. */
export default function AppLock() {
  const { appLock } = useServices();
  const isLockEnabled = useDeviceStore((state) => state.isLockEnabled);
  const isLocked = useIsLocked();

  useAppStateListener("background", lockApp);

  useEffect(() => {
    appLock.setPreviewHidden(isLockEnabled);
  }, [appLock, isLockEnabled]);

  return isLocked && <LockScreen />;
}
