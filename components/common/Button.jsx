import { ActivityIndicator } from "react-native";
import { styled, useTheme } from "styled-components/native";
import { radii, sizes, spacing } from "../../constants/theme";
import AppText from "./AppText";
import Icon from "./Icon";
import Touchable from "./Touchable";

const VARIANTS = {
  primary: { background: "primary", foreground: "onPrimary" },
  secondary: { background: "accentSoft", foreground: "onAccentSoft" },
  neutral: { background: "surfaceMuted", foreground: "text" },
  danger: { background: "danger", foreground: "onPrimary" },
  text: { foreground: "primary" }
};

/**
 * @param {object} props
 * @param {string} props.label
 * @param {keyof typeof VARIANTS} [props.variant]
 * @param {boolean} [props.isCompact] A pill for use inside a row.
 * @param {boolean} [props.isLoading] Shows a spinner and ignores presses.
 */
export default function Button({
  label,
  icon,
  variant = "primary",
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[variant];
  const labelColor = isDisabled ? "textMuted" : foreground;
  const fillColor = background ? colors[isDisabled ? "surfaceMuted" : background] : "transparent";
  const isSmall = isCompact || variant === "text";

  return (
    <Container
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      $fillColor={fillColor}
      $isSmall={isSmall}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator color={colors[labelColor]} aria-hidden />}
      {icon && !isLoading && <Icon source={icon} size={isSmall ? 18 : 20} color={labelColor} />}
      <Label variant={isSmall ? "label" : "subheading"} color={labelColor} align="center">
        {label}
      </Label>
    </Container>
  );
}

const Container = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: ${spacing.sm}px;
  min-height: ${({ $isSmall }) => ($isSmall ? sizes.touchTarget : sizes.button)}px;
  padding: ${spacing.sm}px ${spacing.lg}px;
  border-radius: ${({ $isSmall }) => ($isSmall ? radii.pill : radii.button)}px;
  background-color: ${({ $fillColor }) => $fillColor};
`;

const Label = styled(AppText)`
  flex-shrink: 1;
`;
