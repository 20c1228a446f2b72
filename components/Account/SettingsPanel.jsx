import { router } from "expo-router";
import Archive from "lucide-react-native/icons/archive";
import Bell from "lucide-react-native/icons/bell";
import Lock from "lucide-react-native/icons/lock-keyhole";
import UserX from "lucide-react-native/icons/user-x";
import { useDeviceStore } from "../../stores/deviceStore";
import { formatTimeOfDay } from "../../utils/reminders";
import ListRow from "../common/ListRow";
import Panel from "../common/Panel";

export default function SettingsPanel({ hasAccount }) {
  const { isLockEnabled, isReminderEnabled, reminderTime } = useDeviceStore();
  return (
    <Panel isList>
      <ListRow
        icon={Bell}
        label="Daily reminder"
        value={isReminderEnabled ? formatTimeOfDay(reminderTime) : "Off"}
        onPress={() => router.push("/settings/reminder")}
      />
      <ListRow
        icon={Lock}
        label="App lock"
        value={isLockEnabled ? "On" : "Off"}
        onPress={() => router.push("/settings/lock")}
      />
      <ListRow
        icon={Archive}
        label="Export my diary"
        onPress={() => router.push("/settings/export")}
      />
      {hasAccount && (
        <ListRow
          icon={UserX}
          label="Blocked people"
          onPress={() => router.push("/settings/blocked")}
        />
      )}
    </Panel>
  );
}
