import { getErrorMessage } from "../api/errors";
import { useCreateInviteMutation } from "../api/invites";
import { ALBUM_ERROR_MESSAGES } from "../constants/albums";
import { useServices } from "../contexts/ServicesContext";
import { showToast } from "../stores/toastStore";
import { formatInviteMessage } from "../utils/invites";

/** Creates invites to `album` and hands them to the share sheet. Failures appear as a toast. */
export function useInviteSharing(album) {
  const { sharing } = useServices();
  const creation = useCreateInviteMutation(album.id);

  async function shareInvite(invite) {
    try {
      await sharing.shareText(formatInviteMessage({ albumName: album.name, invite }));
    } catch {
      showToast("Couldn't open the share sheet. You can send the code instead.");
    }
  }

  function shareNewInvite({ onCreated } = {}) {
    creation.mutate(undefined, {
      onSuccess: (invite) => {
        onCreated?.();
        shareInvite(invite);
      },
      onError: (error) => showToast(getErrorMessage(error, ALBUM_ERROR_MESSAGES))
    });
  }

  return { shareInvite, shareNewInvite, isCreating: creation.isPending };
}
