import { useChangeEmailMutation } from "../../api/account";
import { useProfileForm } from "../../hooks/useProfileForm";
import AccountFormScreen from "../Auth/AccountFormScreen";
import EmailField from "../Auth/EmailField";
import PasswordField from "../Auth/PasswordField";
import StackHeader from "../Header/StackHeader";

export default function ChangeEmailScreen() {
  const form = useProfileForm({
    defaultValues: { email: "", password: "" },
    mutation: useChangeEmailMutation(),
    successMessage: "Email changed"
  });

  return (
    <AccountFormScreen header={<StackHeader title="Change email" />} form={form} submitLabel="Save">
      <EmailField
        control={form.control}
        label="New email"
        hint="You'll sign in with it, and reset codes go there."
        {...form.getNextFieldProps("password")}
      />
      <PasswordField control={form.control} {...form.lastFieldProps} />
    </AccountFormScreen>
  );
}
