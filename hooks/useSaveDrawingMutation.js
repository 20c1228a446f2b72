import { useMutation, useQueryClient } from "@tanstack/react-query";
import { isAxiosError } from "axios";
import { downloadEntryExport, updateEntry } from "../api/entries";
import { useServices } from "../contexts/ServicesContext";
import { recordSaveOutcome } from "../stores/savingStore";
import { reportError } from "../utils/monitoring";

/**
 * Saves an entry's current drawing to the photo library, and resolves to a SaveOutcome.
 *
 * @param {{ canPrompt: boolean }} options Whether the system may ask for permission.
 */
export function useSaveDrawingMutation({ canPrompt }) {
  const queryClient = useQueryClient();
  const { photoLibrary } = useServices();

  return useMutation({
    mutationFn: async (entry) => {
      const canSave = canPrompt ? photoLibrary.requestSavePermission() : photoLibrary.canSave();
      if (!(await canSave)) return "denied";
      const bytes = await downloadEntryExport(entry.id);
      const { isInAlbum } = await photoLibrary.saveDrawing(bytes, `${entry.date}-${Date.now()}`);
      // The image is in the library by now. Failing over its flag would lead to a second copy.
      updateEntry(queryClient, entry.id, { saved_to_library: true }).catch(() => {});
      return isInAlbum ? "savedToAlbum" : "savedWithoutAlbum";
    },
    onSuccess: (outcome, entry) => recordSaveOutcome(entry, outcome),
    onError: (error, entry) => {
      recordSaveOutcome(entry, "failed");
      if (!isAxiosError(error)) reportError(error);
    }
  });
}
