import { randomUUID } from "expo-crypto";
import { useForm } from "react-hook-form";
import { getErrorMessage } from "../api/errors";
import { ALBUM_ERROR_MESSAGES } from "../constants/albums";

/**
 * The form of an album's name. A failure keeps the text and appears beside the field.
 *
 * @param {object} options
 * @param {string} [options.name] The current name, when renaming.
 * @param {(values: { id: string, name: string }) => Promise<unknown>} options.onSubmit `id` stays
 *   the same until it resolves, so a repeated create makes one album.
 */
export function useAlbumNameForm({ name = "", onSubmit }) {
  const { control, formState, handleSubmit, reset, setError } = useForm({
    defaultValues: { id: randomUUID(), name }
  });

  const validateAndSubmit = handleSubmit(async (values) => {
    const trimmedName = values.name.trim();
    try {
      await onSubmit({ id: values.id, name: trimmedName });
      reset({ id: randomUUID(), name: name && trimmedName });
    } catch (error) {
      setError("name", { message: getErrorMessage(error, ALBUM_ERROR_MESSAGES) });
    }
  });

  return {
    control,
    isSubmitting: formState.isSubmitting,
    submit: () => !formState.isSubmitting && validateAndSubmit()
  };
}
