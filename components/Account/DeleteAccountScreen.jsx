import { router } from "expo-router";
import { useState } from "react";
import { useDeleteAccountMutation } from "../../api/account";
import { getErrorMessage } from "../../api/errors";
import { useAccountForm } from "../../hooks/useAccountForm";
import { showToast } from "../../stores/toastStore";
import AccountFormScreen from "../Auth/AccountFormScreen";
import PasswordField from "../Auth/PasswordField";
import Button from "../common/Button";
import Screen from "../common/Screen";
import StackHeader from "../Header/StackHeader";
import ConfirmDialog from "../Modal/ConfirmDialog";
import DeletionSummary from "./DeletionSummary";
import ForgotPasswordButton from "./ForgotPasswordButton";
import MeLoader from "./MeLoader";

const SUBMIT_LABEL = "Delete everything";

function leaveScreen() {
  showToast("Everything was deleted");
  router.dismissTo("/");
}

export default function DeleteAccountScreen() {
  // Deletion clears the user, which unmounts the views below. The mutation must outlive them.
  const deletion = useDeleteAccountMutation();
  return (
    <MeLoader header={<StackHeader />}>
      {(me) =>
        me.is_guest ? (
          <GuestDeletion me={me} deletion={deletion} />
        ) : (
          <AccountDeletion me={me} deletion={deletion} />
        )
      }
    </MeLoader>
  );
}

/** An account confirms with its password. */
function AccountDeletion({ me, deletion }) {
  const form = useAccountForm({
    defaultValues: { password: "" },
    onSubmit: (values) => deletion.mutateAsync(values, { onSuccess: leaveScreen })
  });
  return (
    <AccountFormScreen
      header={<StackHeader title="Delete account" />}
      form={form}
      submitLabel={SUBMIT_LABEL}
      submitVariant="danger"
    >
      <DeletionSummary me={me} />
      <PasswordField control={form.control} label="Your password" enterKeyHint="done" />
      <ForgotPasswordButton nextHref="/settings/delete-account" />
    </AccountFormScreen>
  );
}

/** A guest has no password, and confirms in a dialog. */
function GuestDeletion({ me, deletion }) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Screen
      header={<StackHeader title="Delete my data" />}
      footer={
        <Button label={SUBMIT_LABEL} variant="danger" onPress={() => setIsConfirming(true)} />
      }
    >
      <DeletionSummary me={me} />
      <ConfirmDialog
        isVisible={isConfirming}
        title="Delete your diary?"
        message="Your entry, its photo and its drawings go for good."
        errorMessage={deletion.error && getErrorMessage(deletion.error)}
        confirmLabel="Delete"
        isDestructive
        isLoading={deletion.isPending}
        onConfirm={() => deletion.mutate({}, { onSuccess: leaveScreen })}
        onCancel={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
