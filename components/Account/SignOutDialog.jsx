import { useSignOutMutation } from "../../api/account";
import { useTitleQueueStore } from "../../stores/titleQueueStore";
import { formatCount } from "../../utils/text";
import ConfirmDialog from "../Modal/ConfirmDialog";

export default function SignOutDialog({ isVisible, onClose, onSignedOut }) {
  const signOut = useSignOutMutation();
  const unsentCount = useTitleQueueStore((state) => Object.keys(state.titles).length);
  const hasUnsentEdits = unsentCount > 0;

  function handleSignedOut() {
    onClose();
    onSignedOut?.();
  }

  return (
    <ConfirmDialog
      isVisible={isVisible}
      title="Sign out?"
      message={
        hasUnsentEdits
          ? `You have ${formatCount(unsentCount, "unsent title edit")}, which signing out discards. ` +
            "The rest of your diary stays in your account."
          : "Your diary leaves this phone and stays in your account."
      }
      confirmLabel={hasUnsentEdits ? "Sign out anyway" : "Sign out"}
      isDestructive={hasUnsentEdits}
      isLoading={signOut.isPending}
      onConfirm={() => signOut.mutate(undefined, { onSettled: handleSignedOut })}
      onCancel={onClose}
    />
  );
}
