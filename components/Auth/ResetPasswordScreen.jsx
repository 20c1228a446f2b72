import { useState } from "react";
import { useAuthNavigation } from "../../hooks/useAuthNavigation";
import NewPasswordStep from "./NewPasswordStep";
import ResetEmailStep from "./ResetEmailStep";

export default function ResetPasswordScreen() {
  const { initialEmail } = useAuthNavigation();
  const [{ email, isCodeSent }, setRequest] = useState({ email: initialEmail, isCodeSent: false });

  return isCodeSent ? (
    <NewPasswordStep email={email} onBack={() => setRequest({ email, isCodeSent: false })} />
  ) : (
    <ResetEmailStep
      initialEmail={email}
      onCodeSent={(recipient) => setRequest({ email: recipient, isCodeSent: true })}
    />
  );
}
