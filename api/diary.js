import { useEntriesQuery } from "./entries";
import { entryKeys } from "./entryCache";
import { selectAllResults } from "./pagination";
import { keepFirstPages } from "./queryPersistence";

/** The whole diary. `data` is the array of the loaded entries, newest first. */
export function useDiaryQuery(options) {
  return useEntriesQuery({}, { select: selectAllResults, meta: { isEssential: true }, ...options });
}

/** A refetch requests every loaded page in turn, so a long scroll would slow down each one. */
export function dropOlderDiaryPages(queryClient) {
  const queryKey = entryKeys.list({});
  const { data, dataUpdatedAt } = queryClient.getQueryState(queryKey);
  const firstPages = keepFirstPages(data);
  if (firstPages.pages.length < data.pages.length) {
    queryClient.setQueryData(queryKey, firstPages, { updatedAt: dataUpdatedAt });
  }
}
