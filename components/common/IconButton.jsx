import { styled } from "styled-components/native";
import { radii, sizes } from "../../constants/theme";
import Icon from "./Icon";
import Touchable from "./Touchable";

/** A round button that shows only `icon`. `color` and `background` are color names of the theme. */
export default function IconButton({
  icon,
  label,
  color = "text",
  background,
  isDisabled = false,
  ...touchableProps
}) {
  return (
    <Container
      aria-label={label}
      disabled={isDisabled}
      $background={background}
      {...touchableProps}
    >
      <Icon source={icon} size={24} color={color} />
    </Container>
  );
}

const Container = styled(Touchable)`
  align-items: center;
  justify-content: center;
  width: ${sizes.touchTarget}px;
  height: ${sizes.touchTarget}px;
  border-radius: ${radii.pill}px;
  background-color: ${({ theme, $background }) => theme.colors[$background] ?? "transparent"};
  opacity: ${({ disabled }) => (disabled ? 0.35 : 1)};
`;
