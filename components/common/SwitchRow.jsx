import { Switch } from "react-native";
import { useTheme } from "styled-components/native";
import { paperColors } from "../../constants/theme";
import ListRow from "./ListRow";

export default function SwitchRow({ icon, label, isOn, isDisabled = false, onChange }) {
  const { colors } = useTheme();
  return (
    <ListRow
      icon={icon}
      label={label}
      trailing={
        <Switch
          // The native Switch ignores aria-label.
          accessibilityLabel={label}
          value={isOn}
          disabled={isDisabled}
          onValueChange={onChange}
          trackColor={{ false: colors.border, true: colors.primary }}
          thumbColor={paperColors.paper}
          activeThumbColor={paperColors.paper}
        />
      }
    />
  );
}
