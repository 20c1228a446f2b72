import { styled } from "styled-components/native";
import { getColor, radii, shadows, spacing } from "../../constants/theme";

/** A rounded surface. With `isList`, its padding suits ListRow children. */
export default function Panel({ isList = false, style, ...viewProps }) {
  return <Surface $isList={isList} style={[{ boxShadow: shadows.panel }, style]} {...viewProps} />;
}

const Surface = styled.View`
  gap: ${({ $isList }) => ($isList ? 0 : spacing.md)}px;
  padding: ${({ $isList }) => ($isList ? spacing.xs : spacing.screen)}px ${spacing.screen}px;
  border-radius: ${radii.panel}px;
  background-color: ${getColor("surface")};
`;
