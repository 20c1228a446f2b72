import { Text } from "react-native";
import { useTheme } from "styled-components/native";
import { MAX_FONT_SCALE, textVariants } from "../../constants/theme";

/**
 * @param {object} props Other props go to React Native's Text.
 * @param {keyof typeof textVariants} [props.variant]
 * @param {string} [props.color] A color name of the theme.
 * @param {"left" | "center" | "right"} [props.align]
 */
export default function AppText({ variant = "body", color = "text", align, style, ...textProps }) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[textVariants[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
