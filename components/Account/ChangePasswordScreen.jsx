import { useChangePasswordMutation } from "../../api/account";
import { useProfileForm } from "../../hooks/useProfileForm";
import AccountFormScreen from "../Auth/AccountFormScreen";
import PasswordField from "../Auth/PasswordField";
import AppText from "../common/AppText";
import StackHeader from "../Header/StackHeader";
import ForgotPasswordButton from "./ForgotPasswordButton";

export default function ChangePasswordScreen() {
  const form = useProfileForm({
    defaultValues: { password: "", new_password: "" },
    mutation: useChangePasswordMutation(),
    successMessage: "Password changed"
  });

  return (
    <AccountFormScreen
      header={<StackHeader title="Change password" />}
      form={form}
      submitLabel="Save"
    >
      <AppText color="textMuted">This signs you out on your other devices.</AppText>
      <PasswordField
        control={form.control}
        label="Current password"
        {...form.getNextFieldProps("new_password")}
      />
      <PasswordField
        control={form.control}
        name="new_password"
        label="New password"
        isNew
        {...form.lastFieldProps}
      />
      <ForgotPasswordButton nextHref="/settings/profile" />
    </AccountFormScreen>
  );
}
