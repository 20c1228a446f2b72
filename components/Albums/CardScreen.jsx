import { useLocalSearchParams } from "expo-router";
import { useWindowDimensions } from "react-native";
import { styled } from "styled-components/native";
import { useAlbumCardQuery } from "../../api/albumCards";
import { CARD_ASPECT_RATIO } from "../../constants/card";
import { spacing } from "../../constants/theme";
import { useUserId } from "../../hooks/useUserId";
import Card from "../Card/Card";
import CommentComposer from "../Comments/CommentComposer";
import CommentThread from "../Comments/CommentThread";
import AppText from "../common/AppText";
import QueryFallback from "../common/QueryFallback";
import Screen from "../common/Screen";
import Skeleton from "../common/Skeleton";
import StackHeader from "../Header/StackHeader";
import AlbumGate from "./AlbumGate";
import CardMenu from "./CardMenu";
import ScreenExit from "./ScreenExit";

const CARD_WIDTH_RATIO = 0.6;

function CardWithComments({ album }) {
  const { entryId } = useLocalSearchParams();
  const query = useAlbumCardQuery({ albumId: album.id, entryId });
  const card = query.data;
  const userId = useUserId();
  const cardWidth = Math.round(useWindowDimensions().width * CARD_WIDTH_RATIO);

  if (card === null) {
    return <ScreenExit href={`/albums/${album.id}`} message="That card is no longer here." />;
  }
  if (card === undefined) {
    const skeleton = (
      <Figure>
        <Skeleton width={cardWidth} height={cardWidth / CARD_ASPECT_RATIO} />
      </Figure>
    );
    return (
      <Screen header={<StackHeader title={album.name} />}>
        <QueryFallback query={query} skeleton={skeleton} />
      </Screen>
    );
  }

  return (
    <Screen
      isScrollable={false}
      header={<StackHeader title={album.name} action={<CardMenu album={album} card={card} />} />}
      footer={<CommentComposer albumId={album.id} entryId={entryId} />}
    >
      <CommentThread album={album} entryId={entryId}>
        <Figure>
          <Card card={card} width={cardWidth} isFullSize />
          <AppText color="textMuted" align="center">
            Added by {card.author.id === userId ? "you" : card.author.display_name}
          </AppText>
        </Figure>
      </CommentThread>
    </Screen>
  );
}

export default function CardScreen() {
  return <AlbumGate content={CardWithComments} />;
}

const Figure = styled.View`
  align-items: center;
  gap: ${spacing.md}px;
  padding: ${spacing.xs}px 0;
`;
