import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { persistQueryClient } from "@tanstack/react-query-persist-client";
import { onUserChange } from "../stores/sessionStore";
import { queryClient } from "./queryClient";

/** Android's AsyncStorage holds 6 MB in total and cannot read back one value over 2 MB. */
export const MAX_CACHE_BYTE_COUNT = 1_500_000;
const MAX_STORED_PAGE_COUNT = 4;

export function keepFirstPages(data) {
  if (!data?.pages) return data;
  return {
    pages: data.pages.slice(0, MAX_STORED_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, MAX_STORED_PAGE_COUNT)
  };
}

/** Data whose last refetch failed is still the best offline copy, so it is stored as a success. */
function toStoredQuery(query) {
  const data = keepFirstPages(query.state.data);
  const state = { ...query.state, data, status: "success", error: null, fetchFailureReason: null };
  return { ...query, state };
}

function compareByPriority(first, second) {
  const getRank = (query) => (query.meta?.isEssential ? 1 : 0);
  return getRank(second) - getRank(first) || second.state.dataUpdatedAt - first.state.dataUpdatedAt;
}

/** Serializes the queries marked `meta.isEssential`, then the most recent others that fit. */
export function serializeCache(persistedClient) {
  const encoder = new TextEncoder();
  let byteCount = 0;
  const queries = persistedClient.clientState.queries
    .map(toStoredQuery)
    .sort(compareByPriority)
    .filter((query) => {
      byteCount += encoder.encode(JSON.stringify(query)).length;
      return byteCount <= MAX_CACHE_BYTE_COUNT;
    });
  return JSON.stringify({ ...persistedClient, clientState: { queries, mutations: [] } });
}

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: "crayday.queries",
  serialize: serializeCache
});

function clearQueryCache() {
  queryClient.removeQueries({ predicate: (query) => query.getObserversCount() === 0 });
  for (const query of queryClient.getQueryCache().getAll()) {
    query.reset();
    // A reset restores `initialData`, which was copied from the previous user's lists.
    query.setState({ data: undefined, dataUpdatedAt: 0, status: "pending" });
  }
  queryClient.refetchQueries({ type: "active" });
  persister.removeClient();
}

/** Restores the stored cache, keeps it stored, and clears it whenever the user changes. */
export function startQueryPersistence() {
  onUserChange(clearQueryCache);
  const [, restoration] = persistQueryClient({
    queryClient,
    persister,
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => query.state.data !== undefined && !query.meta?.isTransient,
      shouldDehydrateMutation: () => false
    }
  });
  return restoration;
}
