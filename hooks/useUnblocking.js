import { useUnblockMutation } from "../api/blocks";
import { getErrorMessage } from "../api/errors";
import { showToast } from "../stores/toastStore";

/** Unblocks `person` without a question, and reports the outcome as a toast. */
export function useUnblocking(person) {
  const unblocking = useUnblockMutation();

  async function unblockPerson() {
    try {
      await unblocking.mutateAsync(person.id);
      showToast(`${person.display_name} is unblocked`);
    } catch (error) {
      showToast(getErrorMessage(error));
    }
  }

  return { unblockPerson, isUnblocking: unblocking.isPending };
}
