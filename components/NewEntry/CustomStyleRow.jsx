import { styled } from "styled-components/native";
import { getColor, radii, shadows, spacing } from "../../constants/theme";
import AppText from "../common/AppText";
import SelectionBadge from "../common/SelectionBadge";
import Touchable from "../common/Touchable";

export default function CustomStyleRow({ customStyle, isSelected, isDisabled, onPress }) {
  const unchargedText = isDisabled ? "Available again next month" : "Uses 1 custom style";
  return (
    <Row
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={{ boxShadow: shadows.panel }}
    >
      <AppText variant="label" color={isDisabled ? "textMuted" : "text"}>
        {customStyle.description}
      </AppText>
      <AppText variant="caption" color={customStyle.is_charged ? "success" : "textMuted"}>
        {customStyle.is_charged ? "Yours to reuse" : unchargedText}
      </AppText>
      {isSelected && <SelectionBadge />}
    </Row>
  );
}

const Row = styled(Touchable)`
  gap: ${spacing.xs}px;
  padding: ${spacing.lg}px 44px ${spacing.lg}px ${spacing.screen}px;
  border-radius: ${radii.tile}px;
  background-color: ${getColor("surface")};
`;
