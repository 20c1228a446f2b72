import { useSignInMutation } from "../../api/account";
import { useMeQuery } from "../../api/me";
import { useAccountForm } from "../../hooks/useAccountForm";
import { useAuthNavigation } from "../../hooks/useAuthNavigation";
import { useSessionStore } from "../../stores/sessionStore";
import Button from "../common/Button";
import AccountFormScreen from "./AccountFormScreen";
import AuthHeader from "./AuthHeader";
import EmailField from "./EmailField";
import ScreenIntro from "./ScreenIntro";
import PasswordField from "./PasswordField";

export default function SignInScreen() {
  const { initialEmail, switchScreen, finish } = useAuthNavigation();
  const isSignInRequired = useSessionStore((state) => state.isSignInRequired);
  const { data: me } = useMeQuery();
  const signIn = useSignInMutation();
  const form = useAccountForm({
    defaultValues: { email: initialEmail || (me?.email ?? ""), password: "" },
    onSubmit: (values) => signIn.mutateAsync(values, { onSuccess: finish })
  });
  const openScreen = (pathname) => switchScreen(pathname, form.getValues("email"));

  return (
    <AccountFormScreen
      header={<AuthHeader actionLabel="Sign up" onAction={() => openScreen("/sign-up")} />}
      form={form}
      submitLabel="Sign in"
    >
      <ScreenIntro
        title="Welcome back"
        message={
          isSignInRequired
            ? "You were signed out on this phone. Sign in again to open your diary."
            : "Sign in to open your diary and albums."
        }
      />
      <EmailField control={form.control} {...form.getNextFieldProps("password")} />
      <PasswordField control={form.control} {...form.lastFieldProps} />
      <Button
        label="Forgot your password?"
        variant="text"
        onPress={() => openScreen("/reset-password")}
      />
    </AccountFormScreen>
  );
}
