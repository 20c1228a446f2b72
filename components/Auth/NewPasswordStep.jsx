import { useResetCodeMutation, useResetPasswordMutation } from "../../api/account";
import { getErrorMessage } from "../../api/errors";
import { useAccountForm } from "../../hooks/useAccountForm";
import { useAuthNavigation } from "../../hooks/useAuthNavigation";
import { useBackButton } from "../../hooks/useBackButton";
import { showToast } from "../../stores/toastStore";
import { FIELD_RULES, removeNonDigits } from "../../utils/accountFields";
import Button from "../common/Button";
import TextField from "../common/TextField";
import StackHeader from "../Header/StackHeader";
import AccountFormScreen from "./AccountFormScreen";
import ScreenIntro from "./ScreenIntro";
import PasswordField from "./PasswordField";

export default function NewPasswordStep({ email, onBack }) {
  const { finish } = useAuthNavigation();
  const resetPassword = useResetPasswordMutation();
  const sendCode = useResetCodeMutation();
  const form = useAccountForm({
    defaultValues: { code: "", new_password: "" },
    onSubmit: (values) =>
      resetPassword.mutateAsync(
        { ...values, email, code: removeNonDigits(values.code) },
        { onSuccess: confirmReset }
      )
  });
  useBackButton(onBack);

  function confirmReset() {
    showToast("Password changed");
    finish();
  }

  function resendCode() {
    sendCode.mutate(
      { email },
      {
        onSuccess: () => showToast("A new code is on its way"),
        onError: (error) => showToast(getErrorMessage(error))
      }
    );
  }

  return (
    <AccountFormScreen
      header={<StackHeader onBack={onBack} />}
      form={form}
      submitLabel="Save and sign in"
    >
      <ScreenIntro
        title="Check your email"
        message={`If ${email} has an account, a code is on its way.`}
      />
      <TextField
        control={form.control}
        name="code"
        label="Code"
        rules={FIELD_RULES.resetCode}
        inputMode="numeric"
        autoComplete="one-time-code"
        {...form.getNextFieldProps("new_password")}
      />
      <PasswordField
        control={form.control}
        name="new_password"
        label="New password"
        isNew
        {...form.lastFieldProps}
      />
      <Button
        label="Send a new code"
        variant="text"
        isLoading={sendCode.isPending}
        onPress={resendCode}
      />
    </AccountFormScreen>
  );
}
