import { router } from "expo-router";
import Button from "../common/Button";
import Screen from "../common/Screen";
import StateView from "../common/StateView";

export default function NotFoundScreen() {
  return (
    <Screen>
      <StateView pose="error" title="This link leads nowhere" message="It may be old or mistyped.">
        <Button label="Go to my diary" onPress={() => router.dismissTo("/")} />
      </StateView>
    </Screen>
  );
}
