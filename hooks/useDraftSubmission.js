import { router } from "expo-router";
import { useState } from "react";
import { useCreateEntryMutation } from "../api/drawings";
import { useEntriesQuery } from "../api/entries";
import { getErrorCode } from "../api/errors";
import { selectAllResults } from "../api/pagination";
import { useDraftStore } from "../stores/draftStore";

/**
 * Uploads the draft of the ISO date `date` and opens its progress. If that date already has an
 * entry, `submit` only sets `isConfirming`, and `upload` goes ahead.
 */
export function useDraftSubmission(date) {
  const [isConfirming, setIsConfirming] = useState(false);
  const mutation = useCreateEntryMutation();
  const sameDateQuery = useEntriesQuery(
    { date },
    { select: selectAllResults, meta: { isTransient: true } }
  );

  function upload() {
    setIsConfirming(false);
    mutation.mutate(useDraftStore.getState().draft, {
      onSuccess: (entry) => {
        if (router.canDismiss()) router.dismissAll();
        router.push(`/entries/${entry.id}/drawing`);
      },
      onError: (error) => {
        if (getErrorCode(error) === "quota_exceeded") router.push("/quota");
      }
    });
  }

  async function submit() {
    const { entryId } = useDraftStore.getState().draft;
    const { data: entries = [] } = sameDateQuery.isFetching
      ? await sameDateQuery.refetch({ cancelRefetch: false })
      : sameDateQuery;
    if (entries.some((entry) => entry.id !== entryId && entry.status !== "failed")) {
      setIsConfirming(true);
    } else {
      upload();
    }
  }

  return {
    submit,
    upload,
    cancel: () => setIsConfirming(false),
    isConfirming,
    isUploading: mutation.isPending || mutation.isSuccess,
    error: mutation.error
  };
}
