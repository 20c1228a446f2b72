import { useForm } from "react-hook-form";
import { getErrorMessage } from "../api/errors";
import { FIELD_MESSAGES } from "../utils/accountFields";

const FORM_MESSAGES = { invalid_credentials: "That email and password don't match." };
const UNKNOWN_FIELD_MESSAGE = "Check this and try again.";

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
    const serverFields = error.response?.data?.fields ?? {};
    const names = Object.keys(defaultValues).filter((name) => name in serverFields);
    for (const name of names) {
      const message = FIELD_MESSAGES[serverFields[name][0]] ?? UNKNOWN_FIELD_MESSAGE;
      setError(name, { message }, { shouldFocus: name === names[0] });
    }
    if (names.length === 0) setError("root", { message: getErrorMessage(error, FORM_MESSAGES) });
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
