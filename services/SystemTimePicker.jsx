import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { Platform } from "react-native";
import Button from "../components/common/Button";
import { formatTimeOfDay, setTimeOfDay } from "../utils/reminders";

/** The platform's control for a time of day: inline on iOS, a button with a dialog on Android. */
export default function SystemTimePicker({ label, time, onChange }) {
  const pickerProps = {
    mode: "time",
    value: setTimeOfDay(new Date(), time),
    onValueChange: (event, date) => onChange({ hours: date.getHours(), minutes: date.getMinutes() })
  };

  if (Platform.OS === "ios") {
    return <DateTimePicker {...pickerProps} display="compact" accessibilityLabel={label} />;
  }
  return (
    <Button
      label={formatTimeOfDay(time)}
      aria-label={`${label}, ${formatTimeOfDay(time)}`}
      variant="neutral"
      isCompact
      onPress={() => DateTimePickerAndroid.open(pickerProps)}
    />
  );
}
