import { useDeleteEntryMutation } from "../../api/entries";
import { getErrorMessage } from "../../api/errors";
import { showToast } from "../../stores/toastStore";
import { goBack } from "../../utils/navigation";
import ConfirmDialog from "../Modal/ConfirmDialog";

const READY_MESSAGE =
  "Its drawings and photo go for good, from your albums too. Copies in your photo library stay. " +
  "The drawing still counts as used.";
const FAILED_MESSAGE = "It goes from your diary. The photo in your library stays.";

/** Confirms, deletes `entry` and leaves its screen. */
export default function DeleteEntryDialog({ entry, isVisible, onClose }) {
  const mutation = useDeleteEntryMutation(entry.id, () => {
    onClose();
    goBack();
    showToast("Entry deleted");
  });

  function closeDialog() {
    mutation.reset();
    onClose();
  }

  return (
    <ConfirmDialog
      isVisible={isVisible}
      title="Delete this entry?"
      message={entry.status === "ready" ? READY_MESSAGE : FAILED_MESSAGE}
      errorMessage={mutation.error && getErrorMessage(mutation.error)}
      confirmLabel="Delete"
      isDestructive
      isLoading={mutation.isPending}
      onConfirm={() => mutation.mutate()}
      onCancel={closeDialog}
    />
  );
}
