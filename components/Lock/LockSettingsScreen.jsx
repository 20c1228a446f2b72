import Lock from "lucide-react-native/icons/lock";
import { useState } from "react";
import { useServices } from "../../contexts/ServicesContext";
import { useDeviceStore } from "../../stores/deviceStore";
import { authenticateOwner } from "../../stores/lockStore";
import AppText from "../common/AppText";
import Notice from "../common/Notice";
import Panel from "../common/Panel";
import Screen from "../common/Screen";
import SwitchRow from "../common/SwitchRow";
import StackHeader from "../Header/StackHeader";

export default function LockSettingsScreen() {
  const { appLock } = useServices();
  const isLockEnabled = useDeviceStore((state) => state.isLockEnabled);
  const [isPasscodeMissing, setIsPasscodeMissing] = useState(false);

  async function setLockEnabled(isEnabled) {
    const isAvailable = await appLock.isAvailable();
    setIsPasscodeMissing(!isAvailable);
    if (isAvailable && (await authenticateOwner(appLock))) {
      useDeviceStore.setState({ isLockEnabled: isEnabled });
    }
  }

  return (
    <Screen header={<StackHeader title="App lock" />}>
      <Panel isList>
        <SwitchRow
          icon={Lock}
          label="Lock my diary"
          isOn={isLockEnabled}
          onChange={setLockEnabled}
        />
      </Panel>
      {isPasscodeMissing && (
        <Notice tone="error" message="Set a passcode on this phone first, then try again." />
      )}
      <AppText color="textMuted">
        Crayday asks for your face, fingerprint or passcode each time you open it, and hides your
        diary in the app switcher.
      </AppText>
    </Screen>
  );
}
