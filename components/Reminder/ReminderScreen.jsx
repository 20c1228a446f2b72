import { useQuery, useQueryClient } from "@tanstack/react-query";
import Bell from "lucide-react-native/icons/bell";
import Clock from "lucide-react-native/icons/clock";
import { useState } from "react";
import { useServices } from "../../contexts/ServicesContext";
import { useDeviceStore } from "../../stores/deviceStore";
import AppText from "../common/AppText";
import ListRow from "../common/ListRow";
import Notice from "../common/Notice";
import Panel from "../common/Panel";
import Screen from "../common/Screen";
import SwitchRow from "../common/SwitchRow";
import StackHeader from "../Header/StackHeader";

const PERMISSION_KEY = ["notificationPermission"];

export default function ReminderScreen() {
  const { reminders, systemSettings, TimePicker } = useServices();
  const { isReminderEnabled, reminderTime } = useDeviceStore();
  const queryClient = useQueryClient();
  const [hasRequestedPermission, setHasRequestedPermission] = useState(false);
  // As a query, the permission is read again when the user returns from Settings.
  const { data: hasPermission } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: reminders.hasPermission,
    networkMode: "always",
    staleTime: 0,
    meta: { isTransient: true }
  });
  const isBlocked = hasPermission === false && (isReminderEnabled || hasRequestedPermission);

  async function enableReminder() {
    const isGranted = await reminders.requestPermission();
    queryClient.setQueryData(PERMISSION_KEY, isGranted);
    setHasRequestedPermission(true);
    useDeviceStore.setState({ isReminderEnabled: isGranted });
  }

  function setReminderEnabled(isEnabled) {
    if (isEnabled) enableReminder();
    else useDeviceStore.setState({ isReminderEnabled: false });
  }

  return (
    <Screen header={<StackHeader title="Daily reminder" />}>
      <Panel isList>
        <SwitchRow
          icon={Bell}
          label="Remind me"
          isOn={isReminderEnabled}
          onChange={setReminderEnabled}
        />
        {isReminderEnabled && (
          <ListRow
            icon={Clock}
            label="Time"
            trailing={
              <TimePicker
                label="Reminder time"
                time={reminderTime}
                onChange={(time) => useDeviceStore.setState({ reminderTime: time })}
              />
            }
          />
        )}
      </Panel>
      {isBlocked && (
        <Notice
          tone="error"
          message="Notifications are turned off for Crayday."
          actionLabel="Open Settings"
          onAction={systemSettings.open}
        />
      )}
      <AppText color="textMuted">
        One quiet nudge a day. It skips the days you&apos;ve already drawn, and waits while you have
        no diaries left.
      </AppText>
    </Screen>
  );
}
