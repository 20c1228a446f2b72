import { useSignUpMutation } from "../../api/account";
import { useAccountForm } from "../../hooks/useAccountForm";
import { useAuthNavigation } from "../../hooks/useAuthNavigation";
import AccountFormScreen from "./AccountFormScreen";
import AuthHeader from "./AuthHeader";
import EmailField from "./EmailField";
import LegalNote from "./LegalNote";
import ScreenIntro from "./ScreenIntro";
import NameField from "./NameField";
import PasswordField from "./PasswordField";

export default function SignUpScreen() {
  const { initialEmail, switchScreen, finish } = useAuthNavigation();
  const signUp = useSignUpMutation();
  const form = useAccountForm({
    defaultValues: { display_name: "", email: initialEmail, password: "" },
    onSubmit: (values) => signUp.mutateAsync(values, { onSuccess: finish })
  });

  return (
    <AccountFormScreen
      header={
        <AuthHeader
          actionLabel="Sign in"
          onAction={() => switchScreen("/sign-in", form.getValues("email"))}
        />
      }
      form={form}
      submitLabel="Create account"
    >
      <ScreenIntro
        pose="drawing"
        title="Make it your diary"
        message="Keep your days, and share albums."
      />
      <NameField control={form.control} {...form.getNextFieldProps("email")} />
      <EmailField control={form.control} {...form.getNextFieldProps("password")} />
      <PasswordField control={form.control} isNew {...form.lastFieldProps} />
      <LegalNote message="By signing up, you accept our" style={{ marginTop: "auto" }} />
    </AccountFormScreen>
  );
}
