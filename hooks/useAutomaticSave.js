import { useQueries, useQueryClient } from "@tanstack/react-query";
import { isAxiosError } from "axios";
import { useEffect, useEffectEvent, useRef } from "react";
import { createEntryQueryOptions } from "../api/entries";
import { getErrorCode } from "../api/errors";
import { stopAwaitingVersion, useSavingStore } from "../stores/savingStore";
import { reportFailedDrawing } from "../utils/monitoring";
import { useSaveDrawingMutation } from "./useSaveDrawingMutation";

/** Only a reply of this launch counts: the stored cache can be older than the job. */
function summarizeQueries(queries) {
  return queries.map(({ data, error, isFetchedAfterMount, isSuccess, dataUpdatedAt }) => ({
    isDeleted: getErrorCode(error) === "not_found",
    finishedEntry: isFetchedAfterMount && isSuccess && !data.active_job_id ? data : null,
    dataUpdatedAt
  }));
}

/**
 * Follows the drawings that this device started, also across restarts. It saves each result to the
 * photo library once, and reports each failure.
 */
export function useAutomaticSave() {
  const queryClient = useQueryClient();
  const awaitedVersionIndexes = useSavingStore((state) => state.awaitedVersionIndexes);
  const awaitedVersions = Object.entries(awaitedVersionIndexes);
  const saveMutation = useSaveDrawingMutation({ canPrompt: false });
  const savingEntryIdsRef = useRef(new Set());
  const summaries = useQueries({
    queries: awaitedVersions.map(([entryId]) => createEntryQueryOptions(queryClient, entryId)),
    combine: summarizeQueries
  });

  async function saveVersion(entry, versionIndex) {
    if (savingEntryIdsRef.current.has(entry.id)) return;
    savingEntryIdsRef.current.add(entry.id);
    try {
      await saveMutation.mutateAsync(entry);
      stopAwaitingVersion(entry.id, versionIndex);
    } catch (error) {
      // A failed download is repeated when the entry is next fetched.
      if (!isAxiosError(error)) stopAwaitingVersion(entry.id, versionIndex);
    }
    savingEntryIdsRef.current.delete(entry.id);
  }

  const handleSummary = useEffectEvent(({ isDeleted, finishedEntry }, position) => {
    const [entryId, versionIndex] = awaitedVersions[position];
    if (finishedEntry?.versions[versionIndex]) {
      saveVersion(finishedEntry, versionIndex);
    } else if (finishedEntry || isDeleted) {
      if (finishedEntry?.error_code) reportFailedDrawing(finishedEntry.error_code);
      stopAwaitingVersion(entryId, versionIndex);
    }
  });

  useEffect(() => {
    summaries.forEach((summary, position) => handleSummary(summary, position));
  }, [summaries]);
}
