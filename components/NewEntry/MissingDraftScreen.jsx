import { router } from "expo-router";
import Button from "../common/Button";
import Screen from "../common/Screen";
import StateView from "../common/StateView";
import StackHeader from "../Header/StackHeader";

/** Shown when a later step is opened without a draft, such as by a link. */
export default function MissingDraftScreen() {
  return (
    <Screen header={<StackHeader />}>
      <StateView title="A drawing starts with a photo">
        <Button label="Go to my diary" onPress={() => router.dismissTo("/")} />
      </StateView>
    </Screen>
  );
}
