import { lightFormat } from "date-fns/lightFormat";
import { useTheme } from "styled-components/native";
import { fonts, radii, sizes } from "../constants/theme";
import { setTimeOfDay } from "../utils/reminders";

export default function BrowserTimePicker({ label, time, onChange }) {
  const { colors } = useTheme();

  function handleChange({ target }) {
    if (!target.value) return;
    const [hours, minutes] = target.value.split(":").map(Number);
    onChange({ hours, minutes });
  }

  return (
    <input
      type="time"
      aria-label={label}
      value={lightFormat(setTimeOfDay(new Date(), time), "HH:mm")}
      onChange={handleChange}
      style={{
        height: sizes.touchTarget,
        padding: "0 12px",
        border: 0,
        borderRadius: radii.pill,
        background: colors.surfaceMuted,
        color: colors.text,
        font: `15px ${fonts.semiBold}`
      }}
    />
  );
}
