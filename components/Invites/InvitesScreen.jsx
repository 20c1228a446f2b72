import UserPlus from "lucide-react-native/icons/user-plus";
import { useOpenInvitesQuery } from "../../api/invites";
import { ALBUM_ERROR_MESSAGES, INVITE_LIFETIME_DAYS } from "../../constants/albums";
import { MAX_MEMBER_COUNT } from "../../constants/limits";
import { radii } from "../../constants/theme";
import { useInviteSharing } from "../../hooks/useInviteSharing";
import { useIsOffline } from "../../stores/connectivityStore";
import AlbumGate from "../Albums/AlbumGate";
import AppText from "../common/AppText";
import Button from "../common/Button";
import Notice from "../common/Notice";
import OfflineBanner from "../common/OfflineBanner";
import QueryFallback from "../common/QueryFallback";
import Screen from "../common/Screen";
import Skeleton from "../common/Skeleton";
import StateView from "../common/StateView";
import StackHeader from "../Header/StackHeader";
import OpenInvite from "./OpenInvite";

function Invites({ album }) {
  const query = useOpenInvitesQuery(album.id);
  const invites = query.data;
  const isOffline = useIsOffline();
  const { shareInvite, shareNewInvite, isCreating } = useInviteSharing(album);
  const isFull = album.members.length >= MAX_MEMBER_COUNT;
  const explanation = `Each invite lets one person into “${album.name}” and works for ${INVITE_LIFETIME_DAYS} days.`;

  return (
    <Screen
      header={<StackHeader title="Invites" />}
      footer={
        <Button
          label={invites?.length ? "Invite another person" : "Invite someone"}
          icon={UserPlus}
          isLoading={isCreating}
          isDisabled={isOffline || isFull}
          onPress={() => shareNewInvite()}
        />
      }
    >
      {!invites && (
        <QueryFallback
          query={query}
          messagesByCode={ALBUM_ERROR_MESSAGES}
          skeleton={<Skeleton height={190} radius={radii.panel} />}
        />
      )}
      {invites && <OfflineBanner message="Invites are back when you are." />}
      {isFull && <Notice message={ALBUM_ERROR_MESSAGES.album_full} />}
      {invites?.length === 0 && (
        <StateView pose="waving" title="No open invites" message={explanation} />
      )}
      {invites?.length > 0 && (
        <AppText color="textMuted" align="center">
          {explanation}
        </AppText>
      )}
      {invites?.map((invite) => (
        <OpenInvite
          key={invite.code}
          albumId={album.id}
          invite={invite}
          onShare={() => shareInvite(invite)}
        />
      ))}
    </Screen>
  );
}

export default function InvitesScreen() {
  return <AlbumGate content={Invites} />;
}
