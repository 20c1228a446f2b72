import { useTheme } from "styled-components/native";
import { sizes } from "../../constants/theme";

/** Draws the Lucide icon `source` as decoration, in the theme's color of the name `color`. */
export default function Icon({ source: Source, size = 22, color = "text", strokeWidth }) {
  const { colors } = useTheme();
  return (
    <Source
      size={size}
      color={colors[color]}
      strokeWidth={strokeWidth ?? sizes.iconStroke}
      style={{ flexShrink: 0 }}
      aria-hidden
    />
  );
}
