import { useWindowDimensions } from "react-native";
import { styled } from "styled-components/native";
import { spacing } from "../../constants/theme";
import AppText from "../common/AppText";
import Mascot from "../Mascot/Mascot";

const MIN_TALL_WINDOW_HEIGHT = 660;
const MASCOT_SIZE = 104;

/**
 * A screen's title and message, below `illustration` or else the mascot in `pose`. A short window
 * omits that mascot, to leave room for the content.
 */
export default function ScreenIntro({ illustration, pose, title, message }) {
  const isTall = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;
  return (
    <Container>
      {illustration ?? (isTall && <Mascot pose={pose} size={MASCOT_SIZE} />)}
      <AppText variant={isTall ? "title" : "heading"} align="center" role="heading">
        {title}
      </AppText>
      {message && (
        <AppText color="textMuted" align="center" style={{ alignSelf: "stretch" }}>
          {message}
        </AppText>
      )}
    </Container>
  );
}

const Container = styled.View`
  align-items: center;
  gap: ${spacing.xs}px;
`;
