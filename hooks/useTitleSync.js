import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { updateEntry } from "../api/entries";
import { getErrorCode } from "../api/errors";
import { useIsOffline } from "../stores/connectivityStore";
import { dequeueTitle, useTitleQueueStore } from "../stores/titleQueueStore";

const RETRY_INTERVAL_MS = 15_000;
const PERMANENT_ERROR_CODES = ["not_found", "invalid_input"];

/** Reads the queue when it runs, so nothing is sent after a sign-out has emptied it. */
async function sendOldestTitle(queryClient) {
  const [oldestEdit] = Object.entries(useTitleQueueStore.getState().titles);
  if (!oldestEdit) return;
  const [entryId, title] = oldestEdit;
  try {
    await updateEntry(queryClient, entryId, { title });
  } catch (error) {
    if (!PERMANENT_ERROR_CODES.includes(getErrorCode(error))) throw error;
  }
  dequeueTitle(entryId, title);
}

/** Sends queued title edits whenever the server is reachable. */
export function useTitleSync() {
  const queryClient = useQueryClient();
  const titles = useTitleQueueStore((state) => state.titles);
  const isOffline = useIsOffline();
  const { mutate: sendTitle } = useMutation({
    // One request at a time, so that an older edit cannot overtake a newer one.
    scope: { id: "titleSync" },
    mutationFn: () => sendOldestTitle(queryClient)
  });

  useEffect(() => {
    if (isOffline || Object.keys(titles).length === 0) return undefined;
    sendTitle();
    const intervalId = setInterval(sendTitle, RETRY_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [titles, isOffline, sendTitle]);
}
