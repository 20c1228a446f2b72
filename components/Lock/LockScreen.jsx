import LockOpen from "lucide-react-native/icons/lock-open";
import { useEffect, useEffectEvent, useRef } from "react";
import { AppState, BackHandler, Keyboard, StyleSheet, View } from "react-native";
import { useTheme } from "styled-components/native";
import { useServices } from "../../contexts/ServicesContext";
import { useAppStateListener } from "../../hooks/useAppStateListener";
import { useDeviceStore } from "../../stores/deviceStore";
import { authenticateOwner } from "../../stores/lockStore";
import Button from "../common/Button";
import StateView from "../common/StateView";

/** Android's back button would otherwise pop the screens under the lock. */
function handleBackPress() {
  BackHandler.exitApp();
  return true;
}

export default function LockScreen() {
  const { appLock } = useServices();
  const { colors } = useTheme();
  const hasPromptedRef = useRef(false);

  async function unlockApp() {
    if (await appLock.isAvailable()) {
      await authenticateOwner(appLock);
    } else {
      // Removing the passcode took the passcode, and now no prompt could ever succeed.
      useDeviceStore.setState({ isLockEnabled: false });
    }
  }

  // Closing the prompt makes the app active again, so prompting each time would never end.
  function promptOnce() {
    if (hasPromptedRef.current) return;
    hasPromptedRef.current = true;
    unlockApp();
  }

  const handleMount = useEffectEvent(() => {
    Keyboard.dismiss();
    if (AppState.currentState === "active") promptOnce();
  });
  useEffect(() => handleMount(), []);
  useAppStateListener("active", promptOnce);

  useEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", handleBackPress);
    return () => subscription.remove();
  }, []);

  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.header }]}>
      <StateView pose="offline" title="Your diary is locked">
        <Button label="Unlock" icon={LockOpen} onPress={unlockApp} />
      </StateView>
    </View>
  );
}
