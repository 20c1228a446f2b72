import { router } from "expo-router";
import Button from "../common/Button";

/** The two ways for a guest to get an account. Both return to `next`, or to the current screen. */
export default function AccountPrompt({ next, onNavigate }) {
  function openScreen(pathname) {
    onNavigate?.();
    router.push({ pathname, params: { next } });
  }

  return (
    <>
      <Button label="Create an account" onPress={() => openScreen("/sign-up")} />
      <Button
        label="I already have an account"
        variant="text"
        onPress={() => openScreen("/sign-in")}
      />
    </>
  );
}
