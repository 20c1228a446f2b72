import { useMutation, useQueryClient } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useRef } from "react";
import { useServices } from "../contexts/ServicesContext";
import { completeDraft } from "../stores/draftStore";
import { startAwaitingVersion } from "../stores/savingStore";
import { reportFailedDrawing } from "../utils/monitoring";
import { apiClient } from "./client";
import { storeEntry } from "./entryCache";
import { getErrorCode, isClientError } from "./errors";
import { meKey } from "./me";

const UPLOAD_TIMEOUT_MS = 60_000;
const MAX_RESEND_COUNT = 1;

/**
 * Returns the options shared by every request that starts a drawing. All are idempotent.
 *
 * @param {(variables: object) => void} [onAccepted] Runs even if the caller has been unmounted.
 */
function createDrawingOptions(queryClient, onAccepted) {
  return {
    retry: (failureCount, error) =>
      getErrorCode(error) === "network_error" && failureCount < MAX_RESEND_COUNT,
    onSuccess: async (entry, variables) => {
      onAccepted?.(variables);
      await storeEntry(queryClient, entry);
      // The reply to a resent request can show a job that has already finished.
      const isFinished = !entry.active_job_id && !entry.error_code;
      startAwaitingVersion(entry.id, isFinished ? entry.redraws_used : entry.versions.length);
    },
    onError: (error) => {
      if (!isClientError(error)) reportFailedDrawing(getErrorCode(error));
      queryClient.invalidateQueries({ queryKey: meKey });
    }
  };
}

/** Uploads a draft and starts its drawing. */
export function useCreateEntryMutation() {
  const queryClient = useQueryClient();
  const { draftPhoto } = useServices();
  return useMutation({
    ...createDrawingOptions(queryClient, completeDraft),
    /** @param {import("../stores/draftStore").Draft} draft */
    mutationFn: async ({ entryId, date, title, style, photoKey }) => {
      const form = new FormData();
      form.append("id", entryId);
      form.append("date", date);
      form.append("title", title);
      form.append(style.isCustom ? "custom_style_id" : "style_id", style.id);
      form.append("photo", await draftPhoto.getUploadPart(photoKey));
      return (await apiClient.post("/entries", form, { timeout: UPLOAD_TIMEOUT_MS })).data;
    }
  });
}

/** Posts a job to `path`. Its id is kept until a reply arrives, so a resend adds no second job. */
function useJobMutation(path, onAccepted) {
  const queryClient = useQueryClient();
  const jobIdRef = useRef(null);
  return useMutation({
    ...createDrawingOptions(queryClient, onAccepted),
    mutationFn: async (fields) => {
      jobIdRef.current ??= randomUUID();
      const { data: entry } = await apiClient.post(path, { ...fields, id: jobIdRef.current });
      jobIdRef.current = null;
      return entry;
    }
  });
}

export function useRetryMutation(entryId) {
  return useJobMutation(`/entries/${entryId}/retries`);
}

/** Takes `{ feedback_chips, feedback_note }`. */
export function useRedrawMutation(entryId, onAccepted) {
  return useJobMutation(`/entries/${entryId}/redraws`, onAccepted);
}
