import { useWindowDimensions } from "react-native";
import { styled } from "styled-components/native";
import { spacing } from "../../constants/theme";
import AlbumCover from "../Albums/AlbumCover";
import AppText from "../common/AppText";
import Mascot from "../Mascot/Mascot";

const COVER_WIDTH_TO_SCREEN_HEIGHT = 0.21;
const MASCOT_TO_COVER_WIDTH = 0.62;

/** A closed album with the mascot, above the texts of an invite. No card shows before joining. */
export default function InviteSummary({ introduction, title, message }) {
  const coverWidth = Math.round(useWindowDimensions().height * COVER_WIDTH_TO_SCREEN_HEIGHT);
  const mascotSize = coverWidth * MASCOT_TO_COVER_WIDTH;

  return (
    <Container>
      <Illustration>
        <AlbumCover width={coverWidth} />
        <MascotCorner $offset={mascotSize / 2}>
          <Mascot pose="waving" size={mascotSize} />
        </MascotCorner>
      </Illustration>
      {introduction && (
        <AppText color="textMuted" align="center">
          {introduction}
        </AppText>
      )}
      <AppText variant="title" align="center" role="heading">
        {title}
      </AppText>
      <AppText color="textMuted" align="center">
        {message}
      </AppText>
    </Container>
  );
}

const Container = styled.View`
  flex-grow: 1;
  justify-content: center;
  gap: ${spacing.sm}px;
`;

const Illustration = styled.View`
  align-self: center;
  margin-bottom: ${spacing.lg}px;
`;

const MascotCorner = styled.View`
  position: absolute;
  right: -${({ $offset }) => $offset}px;
  bottom: -${spacing.md}px;
`;
