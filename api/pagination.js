import { apiClient } from "./client";

/** Returns the `useInfiniteQuery` options that page through the cursor-paginated list `path`. */
export function createPaginationOptions(path, params = {}) {
  return {
    queryFn: async ({ pageParam, signal }) =>
      (await apiClient.get(path, { params: { ...params, cursor: pageParam }, signal })).data,
    initialPageParam: null,
    getNextPageParam: ({ next }) =>
      next ? new URLSearchParams(next.split("?")[1]).get("cursor") : null
  };
}

/** The `select` option that flattens an infinite query's pages into one array. */
export function selectAllResults(data) {
  return data.pages.flatMap((page) => page.results);
}
