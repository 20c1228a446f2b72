import { useResetCodeMutation } from "../../api/account";
import { useAccountForm } from "../../hooks/useAccountForm";
import { useAuthNavigation } from "../../hooks/useAuthNavigation";
import { useSessionStore } from "../../stores/sessionStore";
import { goBack } from "../../utils/navigation";
import StackHeader from "../Header/StackHeader";
import AccountFormScreen from "./AccountFormScreen";
import EmailField from "./EmailField";
import ScreenIntro from "./ScreenIntro";

export default function ResetEmailStep({ initialEmail, onCodeSent }) {
  const { switchScreen } = useAuthNavigation();
  const isSignedIn = useSessionStore(
    ({ session, isSignInRequired }) => session?.isGuest === false && !isSignInRequired
  );
  const sendCode = useResetCodeMutation();
  const form = useAccountForm({
    defaultValues: { email: initialEmail },
    onSubmit: (values) =>
      sendCode.mutateAsync(values, { onSuccess: () => onCodeSent(values.email.trim()) })
  });

  return (
    <AccountFormScreen
      header={
        <StackHeader
          onBack={() => (isSignedIn ? goBack() : switchScreen("/sign-in", form.getValues("email")))}
        />
      }
      form={form}
      submitLabel="Send code"
    >
      <ScreenIntro
        pose="error"
        title="Forgot your password?"
        message="We'll email you a code to choose a new one."
      />
      <EmailField control={form.control} {...form.lastFieldProps} />
    </AccountFormScreen>
  );
}
