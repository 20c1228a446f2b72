import { useSafeAreaInsets } from "react-native-safe-area-context";
import { styled } from "styled-components/native";
import { getColor, radii, spacing } from "../../constants/theme";

/** The rounded, tinted top of a tab. Muted text lacks contrast on it. */
export default function HeaderBand(viewProps) {
  const insets = useSafeAreaInsets();
  return <Band $topInset={insets.top} {...viewProps} />;
}

const Band = styled.View`
  padding: ${({ $topInset }) => $topInset + spacing.md}px ${spacing.screen}px ${spacing.lg}px;
  border-bottom-right-radius: ${radii.sheet}px;
  border-bottom-left-radius: ${radii.sheet}px;
  background-color: ${getColor("header")};
`;
