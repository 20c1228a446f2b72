import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import { useAlbumCardsQuery } from "../../api/albumCards";
import { useUnseenActivity } from "../../hooks/useUnseenActivity";
import { useIsOffline } from "../../stores/connectivityStore";
import Button from "../common/Button";
import Screen from "../common/Screen";
import StateView from "../common/StateView";
import StackHeader from "../Header/StackHeader";
import AlbumCardTile from "./AlbumCardTile";
import AlbumGate from "./AlbumGate";
import AlbumGrid from "./AlbumGrid";
import AlbumMenu from "./AlbumMenu";
import MemberBar from "./MemberBar";
import ScreenBanner from "./ScreenBanner";

function AlbumDetail({ album }) {
  const cardsQuery = useAlbumCardsQuery(album.id);
  const isOffline = useIsOffline();
  const { hasUnreadComments, markCardRead } = useUnseenActivity(album);

  function openCard(card) {
    markCardRead(card);
    router.push(`/albums/${album.id}/cards/${card.entry_id}`);
  }

  return (
    <Screen
      isScrollable={false}
      header={<StackHeader title={album.name} action={<AlbumMenu album={album} />} />}
      footer={
        <Button
          label="Add cards"
          icon={Plus}
          isDisabled={isOffline}
          onPress={() => router.push(`/albums/${album.id}/add-cards`)}
        />
      }
    >
      <MemberBar album={album} />
      <ScreenBanner message="Invites and comments are back when you are." />
      <AlbumGrid
        query={cardsQuery}
        emptyState={
          <StateView title="No cards here yet" message="Add the days you want to keep together." />
        }
        renderCard={(card, width) => (
          <AlbumCardTile
            card={card}
            width={width}
            hasUnreadComments={hasUnreadComments(card)}
            onPress={() => openCard(card)}
          />
        )}
      />
    </Screen>
  );
}

export default function AlbumScreen() {
  return <AlbumGate content={AlbumDetail} />;
}
