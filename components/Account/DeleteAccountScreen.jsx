import { router } from "expo-router";
import { useDeleteAccountMutation } from "../../api/account";
import { useAccountForm } from "../../hooks/useAccountForm";
import { showToast } from "../../stores/toastStore";
import AccountFormScreen from "../Auth/AccountFormScreen";
import PasswordField from "../Auth/PasswordField";
import StackHeader from "../Header/StackHeader";
import DeletionSummary from "./DeletionSummary";
import ForgotPasswordButton from "./ForgotPasswordButton";
import MeLoader from "./MeLoader";

export default function DeleteAccountScreen() {
  // Deletion clears the user, which unmounts the form. The mutation's callback must outlive it.
  const deletion = useDeleteAccountMutation();

  function deleteAccount(values) {
    return deletion.mutateAsync(values, { onSuccess: confirmDeletion });
  }

  return (
    <MeLoader header={<StackHeader />}>
      {(me) => <DeletionForm me={me} onSubmit={deleteAccount} />}
    </MeLoader>
  );
}

function confirmDeletion() {
  showToast("Everything was deleted");
  router.dismissTo("/");
}

function DeletionForm({ me, onSubmit }) {
  const form = useAccountForm({ defaultValues: { password: "" }, onSubmit });
  return (
    <AccountFormScreen
      header={<StackHeader title={me.is_guest ? "Delete my data" : "Delete account"} />}
      form={form}
      submitLabel="Delete everything"
      submitVariant="danger"
    >
      <DeletionSummary me={me} />
      {!me.is_guest && (
        <>
          <PasswordField control={form.control} label="Your password" enterKeyHint="done" />
          <ForgotPasswordButton nextHref="/settings/delete-account" />
        </>
      )}
    </AccountFormScreen>
  );
}
