import { styled, ThemeProvider } from "styled-components/native";
import { lightTheme, paperColors, spacing } from "../../constants/theme";
import AppText from "../common/AppText";
import Mascot from "../Mascot/Mascot";

const MASCOT_WIDTH_RATIO = 0.46;

/** Covers the drawing of a card that is `width` points wide with the mascot and `label`. */
export default function TileStatus({ pose, label, width, children }) {
  // A card is light paper in the dark theme too.
  return (
    <ThemeProvider theme={lightTheme}>
      <Cover>
        <Mascot pose={pose} size={width * MASCOT_WIDTH_RATIO} />
        <AppText variant="scriptSmall" align="center" maxFontSizeMultiplier={1.3}>
          {label}
        </AppText>
        {children}
      </Cover>
    </ThemeProvider>
  );
}

const Cover = styled.View`
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: ${spacing.sm}px;
  padding: ${spacing.lg}px;
  background-color: ${paperColors.blank}E6;
`;
