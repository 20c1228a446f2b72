import { useForm } from "react-hook-form";
import { getErrorCode, getErrorMessage } from "../api/errors";
import { FIELD_MESSAGES } from "../utils/accountFields";

const UNKNOWN_FIELD_MESSAGE = "Check this and try again.";

/** Returns the error codes by field name. A refused sign-in belongs beside the password. */
function getFieldCodes(error) {
  const code = getErrorCode(error);
  return code === "invalid_credentials"
    ? { password: [code] }
    : (error.response?.data?.fields ?? {});
}

/**
 * A form whose field names are the API's. The server's refusal appears beside the field that it
 * names, or else as `errorMessage`.
 *
 * @param {object} options
 * @param {Record<string, string>} options.defaultValues
 * @param {(values: Record<string, string>) => Promise<unknown>} options.onSubmit
 */
export function useAccountForm({ defaultValues, onSubmit }) {
  const { control, formState, getValues, handleSubmit, setError, setFocus } = useForm({
    defaultValues
  });

  function showError(error) {
    const codesByField = getFieldCodes(error);
    const names = Object.keys(defaultValues).filter((name) => name in codesByField);
    for (const name of names) {
      const message = FIELD_MESSAGES[codesByField[name][0]] ?? UNKNOWN_FIELD_MESSAGE;
      setError(name, { message }, { shouldFocus: name === names[0] });
    }
    if (names.length === 0) setError("root", { message: getErrorMessage(error) });
  }

  const validateAndSubmit = handleSubmit((values) => onSubmit(values).catch(showError));
  // The keyboard's return key stays active while the button is loading.
  const submit = () => !formState.isSubmitting && validateAndSubmit();

  return {
    control,
    getValues,
    submit,
    errorMessage: formState.errors.root?.message,
    isSubmitting: formState.isSubmitting,
    /** Returns the props of an input whose return key moves on to the field `nextName`. */
    getNextFieldProps: (nextName) => ({
      enterKeyHint: "next",
      submitBehavior: "submit",
      onSubmitEditing: () => setFocus(nextName)
    }),
    lastFieldProps: { enterKeyHint: "done", onSubmitEditing: submit }
  };
}
