import Plus from "lucide-react-native/icons/plus";
import { styled } from "styled-components/native";
import { getColor, radii, shadows, sizes, spacing } from "../../constants/theme";
import Icon from "./Icon";
import Touchable from "./Touchable";

/** The + above the tab bar. Lists under it add `sizes.floatingButtonClearance` of padding. */
export default function FloatingAddButton({ label, onPress }) {
  return (
    <Container aria-label={label} onPress={onPress} style={{ boxShadow: shadows.floating }}>
      <Icon source={Plus} size={28} color="onPrimary" strokeWidth={2.2} />
    </Container>
  );
}

const Container = styled(Touchable)`
  position: absolute;
  bottom: ${spacing.md}px;
  align-self: center;
  align-items: center;
  justify-content: center;
  width: ${sizes.floatingButton}px;
  height: ${sizes.floatingButton}px;
  border: 3px solid ${getColor("background")};
  border-radius: ${radii.pill}px;
  background-color: ${getColor("primary")};
`;
