import ChevronRight from "lucide-react-native/icons/chevron-right";
import { View } from "react-native";
import { styled } from "styled-components/native";
import { sizes, spacing } from "../../constants/theme";
import AppText from "./AppText";
import Icon from "./Icon";
import Touchable from "./Touchable";

/**
 * One row of a list. It starts with `icon` or `leading`, and ends with `trailing` or, when it has
 * `onPress`, a chevron.
 */
export default function ListRow({
  icon,
  leading,
  label,
  description,
  value,
  trailing,
  isDestructive = false,
  isDisabled = false,
  onPress,
  ...touchableProps
}) {
  const color = isDestructive ? "danger" : "text";
  const containerProps = onPress ? { onPress, disabled: isDisabled } : { as: View };
  const chevron = onPress && <Icon source={ChevronRight} size={18} color={color} />;

  return (
    <Container {...containerProps} {...touchableProps}>
      {icon ? <Icon source={icon} color={color} /> : leading}
      <Texts>
        <AppText variant="label" color={color}>
          {label}
        </AppText>
        {description && (
          <AppText variant="caption" color="textMuted">
            {description}
          </AppText>
        )}
      </Texts>
      {value && (
        <Value color="textMuted" numberOfLines={1}>
          {value}
        </Value>
      )}
      {trailing === undefined ? chevron : trailing}
    </Container>
  );
}

const Container = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.md}px;
  min-height: ${sizes.button}px;
  padding: ${spacing.sm}px 0;
  opacity: ${({ disabled }) => (disabled ? 0.45 : 1)};
`;

const Texts = styled.View`
  flex: 1;
`;

const Value = styled(AppText)`
  max-width: 45%;
`;
