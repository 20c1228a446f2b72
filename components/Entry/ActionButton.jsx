import { ActivityIndicator } from "react-native";
import { styled, useTheme } from "styled-components/native";
import { getColor, radii, spacing } from "../../constants/theme";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import Touchable from "../common/Touchable";

/** A round icon above its label, as one of a row of equal columns. */
export default function ActionButton({ icon, label, isLoading, isDisabled, onPress }) {
  const { colors } = useTheme();
  return (
    <Container disabled={Boolean(isDisabled || isLoading)} aria-busy={isLoading} onPress={onPress}>
      <Circle $isDimmed={isDisabled}>
        {isLoading ? <ActivityIndicator color={colors.text} aria-hidden /> : <Icon source={icon} />}
      </Circle>
      <AppText variant="captionStrong" color={isDisabled ? "textMuted" : "text"} align="center">
        {label}
      </AppText>
    </Container>
  );
}

const Container = styled(Touchable)`
  flex: 1;
  align-items: center;
  gap: ${spacing.sm}px;
`;

const Circle = styled.View`
  align-items: center;
  justify-content: center;
  width: 54px;
  height: 54px;
  border-radius: ${radii.pill}px;
  background-color: ${getColor("surfaceMuted")};
  opacity: ${({ $isDimmed }) => ($isDimmed ? 0.45 : 1)};
`;
