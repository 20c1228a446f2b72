import { getErrorMessage } from "../../api/errors";
import { ALBUM_ERROR_MESSAGES } from "../../constants/albums";
import ConfirmDialog from "../Modal/ConfirmDialog";

/**
 * Confirms a destructive `mutation`, runs it with `variables`, and stays open to show a failure.
 * Other props go to ConfirmDialog.
 */
export default function MutationDialog({ mutation, variables, onClose, ...dialogProps }) {
  function closeDialog() {
    mutation.reset();
    onClose();
  }

  return (
    <ConfirmDialog
      isDestructive
      isLoading={mutation.isPending}
      errorMessage={mutation.error && getErrorMessage(mutation.error, ALBUM_ERROR_MESSAGES)}
      onConfirm={() => mutation.mutate(variables, { onSuccess: closeDialog })}
      onCancel={closeDialog}
      {...dialogProps}
    />
  );
}
