import { router } from "expo-router";
import { useState } from "react";
import { useSessionStore } from "../../stores/sessionStore";
import { goBack } from "../../utils/navigation";
import SignOutDialog from "../Account/SignOutDialog";
import Button from "../common/Button";
import StackHeader from "../Header/StackHeader";

/** Close, and a link to another sign-in screen. With a refused session, closing signs out. */
export default function AuthHeader({ actionLabel, onAction }) {
  const isSignInRequired = useSessionStore((state) => state.isSignInRequired);
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);
  return (
    <>
      <StackHeader
        isModal
        onBack={() => (isSignInRequired ? setIsConfirmingSignOut(true) : goBack())}
        action={<Button label={actionLabel} variant="text" onPress={onAction} />}
      />
      <SignOutDialog
        isVisible={isConfirmingSignOut}
        onClose={() => setIsConfirmingSignOut(false)}
        onSignedOut={() => router.dismissTo("/")}
      />
    </>
  );
}
