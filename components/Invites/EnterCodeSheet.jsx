import { router } from "expo-router";
import { useForm } from "react-hook-form";
import { getErrorMessage } from "../../api/errors";
import { fetchInvitePreview } from "../../api/invites";
import { ALBUM_ERROR_MESSAGES, INVITE_CODE_LENGTH } from "../../constants/albums";
import { useHasAccount } from "../../hooks/useHasAccount";
import { useIsOffline } from "../../stores/connectivityStore";
import { parseInviteCode } from "../../utils/invites";
import Button from "../common/Button";
import OfflineBanner from "../common/OfflineBanner";
import TextField from "../common/TextField";
import Sheet from "../Modal/Sheet";

const RULES = {
  validate: (text) =>
    parseInviteCode(text) !== null || `A code has ${INVITE_CODE_LENGTH} letters and numbers.`
};
const ERROR_MESSAGES = {
  ...ALBUM_ERROR_MESSAGES,
  invite_unavailable: "This invite no longer works. Check the code, or ask for a new one."
};

export default function EnterCodeSheet({ isVisible, onClose }) {
  const hasAccount = useHasAccount();
  const isOffline = useIsOffline();
  const { control, formState, handleSubmit, reset, setError } = useForm({
    defaultValues: { code: "" }
  });

  const submit = handleSubmit(async (values) => {
    const code = parseInviteCode(values.code);
    try {
      // Checking here keeps a mistyped code in the field. The server checks no code for a guest.
      if (hasAccount) await fetchInvitePreview(code);
      reset();
      onClose();
      router.push(`/invite/${code}`);
    } catch (error) {
      setError("code", { message: getErrorMessage(error, ERROR_MESSAGES) });
    }
  });

  return (
    <Sheet
      isVisible={isVisible}
      title="Enter a code"
      onClose={onClose}
      footer={
        <Button
          label="Continue"
          isLoading={formState.isSubmitting}
          isDisabled={isOffline}
          onPress={submit}
        />
      }
    >
      <TextField
        control={control}
        name="code"
        rules={RULES}
        label="Invite code"
        placeholder="ABCD 2345"
        hint="Type the code from your invite, or paste its link."
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        submitBehavior="submit"
        onSubmitEditing={() => !formState.isSubmitting && submit()}
      />
      <OfflineBanner message="Invites are back when you are." />
    </Sheet>
  );
}
