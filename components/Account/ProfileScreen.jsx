import { Redirect, router } from "expo-router";
import KeyRound from "lucide-react-native/icons/key-round";
import Mail from "lucide-react-native/icons/mail";
import User from "lucide-react-native/icons/user-round";
import ListRow from "../common/ListRow";
import Panel from "../common/Panel";
import Screen from "../common/Screen";
import StackHeader from "../Header/StackHeader";
import MeLoader from "./MeLoader";

const HEADER = <StackHeader title="Profile" />;

export default function ProfileScreen() {
  return (
    <MeLoader header={HEADER}>
      {(me) => (me.is_guest ? <Redirect href="/sign-up" /> : <ProfileRows me={me} />)}
    </MeLoader>
  );
}

function ProfileRows({ me }) {
  return (
    <Screen header={HEADER}>
      <Panel isList>
        <ListRow
          icon={User}
          label="Name"
          description={me.display_name}
          onPress={() => router.push("/settings/profile/name")}
        />
        <ListRow
          icon={Mail}
          label="Email"
          description={me.email}
          onPress={() => router.push("/settings/profile/email")}
        />
        <ListRow
          icon={KeyRound}
          label="Change password"
          onPress={() => router.push("/settings/profile/password")}
        />
      </Panel>
    </Screen>
  );
}
