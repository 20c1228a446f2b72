import { useWindowDimensions } from "react-native";
import { styled } from "styled-components/native";
import { spacing } from "../../constants/theme";
import AppText from "../common/AppText";
import Mascot from "../Mascot/Mascot";

const MIN_WINDOW_HEIGHT_FOR_MASCOT = 660;

/** The top of a screen. A short screen omits the mascot, to leave room for the content. */
export default function MascotHeading({ pose = "waving", mascotSize = 104, title, message }) {
  const hasMascot = useWindowDimensions().height >= MIN_WINDOW_HEIGHT_FOR_MASCOT;
  return (
    <Container>
      {hasMascot && <Mascot pose={pose} size={mascotSize} />}
      <AppText variant={hasMascot ? "title" : "heading"} align="center" role="heading">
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
