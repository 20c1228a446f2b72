import { styled, useTheme } from "styled-components/native";
import { fonts, radii } from "../../constants/theme";
import { splitCharacters } from "../../utils/text";
import AppText from "./AppText";

/** Returns the tint of `theme` that always goes with the text `key`. */
function getTint(theme, key) {
  const checksum = [...key].reduce((total, character) => total + character.codePointAt(0), 0);
  return theme.tints[checksum % theme.tints.length];
}

/** A circle with the initial of `name`. It is decoration: the name itself belongs beside it. */
export default function Avatar({ name, size = 36, style }) {
  const theme = useTheme();
  const [initial = ""] = splitCharacters(name);
  return (
    <Circle aria-hidden $size={size} $color={getTint(theme, name)} style={style}>
      <AppText
        allowFontScaling={false}
        style={{ fontFamily: fonts.bold, fontSize: size * 0.42, lineHeight: size * 0.6 }}
      >
        {initial.toUpperCase()}
      </AppText>
    </Circle>
  );
}

const Circle = styled.View`
  align-items: center;
  justify-content: center;
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  border-radius: ${radii.pill}px;
  background-color: ${({ $color }) => $color};
`;
