import { router } from "expo-router";
import Ticket from "lucide-react-native/icons/ticket";
import { MAX_MEMBER_COUNT } from "../../constants/limits";
import AppText from "../common/AppText";
import ListRow from "../common/ListRow";
import OfflineBanner from "../common/OfflineBanner";
import Panel from "../common/Panel";
import Screen from "../common/Screen";
import StackHeader from "../Header/StackHeader";
import AlbumGate from "./AlbumGate";
import MemberRow from "./MemberRow";

function Members({ album }) {
  return (
    <Screen header={<StackHeader title="Members" />}>
      <OfflineBanner message="Changes are back when you are." />
      {album.role === "owner" && (
        <Panel isList>
          <ListRow
            icon={Ticket}
            label="Invites"
            description="Make, share or revoke"
            onPress={() => router.push(`/albums/${album.id}/invites`)}
          />
        </Panel>
      )}
      <AppText variant="script" role="heading">
        {album.members.length} of {MAX_MEMBER_COUNT} people
      </AppText>
      <Panel isList>
        {album.members.map((member) => (
          <MemberRow key={member.id} album={album} member={member} />
        ))}
      </Panel>
      <AppText variant="caption" color="textMuted" align="center">
        Only these people can open “{album.name}”. They see drawings, titles and dates, never the
        photos behind them.
      </AppText>
    </Screen>
  );
}

export default function MembersScreen() {
  return <AlbumGate content={Members} />;
}
