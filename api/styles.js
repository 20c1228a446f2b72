import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient
} from "@tanstack/react-query";
import { apiClient } from "./client";
import { createPaginationOptions, selectAllResults } from "./pagination";

/** @typedef {import("./schema").components["schemas"]["Style"]} Style */
/** @typedef {import("./schema").components["schemas"]["CustomStyle"]} CustomStyle */

const customStylesKey = ["customStyles"];
const PARSE_CACHE_TIME_MS = 60_000;

export const stylesQueryOptions = {
  queryKey: ["styles"],
  /** @returns {Promise<Style[]>} */
  queryFn: async ({ signal }) => (await apiClient.get("/styles", { signal })).data,
  meta: { isEssential: true }
};

export function useStylesQuery() {
  return useQuery(stylesQueryOptions);
}

/** The user's saved custom styles as one array, newest first. */
export function useCustomStylesQuery() {
  return useInfiniteQuery({
    queryKey: customStylesKey,
    ...createPaginationOptions("/custom-styles"),
    select: selectAllResults,
    // A drawing changes `is_charged`.
    staleTime: 0
  });
}

/** Takes `{ id, description }`. */
export function useCreateCustomStyleMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    /** @returns {Promise<CustomStyle>} */
    mutationFn: async (style) => (await apiClient.post("/custom-styles", style)).data,
    onSuccess: () => {
      queryClient.invalidateQueries({ queryKey: customStylesKey });
    }
  });
}

/** How the server understands `text`: `{ understood_terms, suggestions }`. */
export function useParsedDescriptionQuery(text, { enabled }) {
  return useQuery({
    queryKey: ["parsedDescription", text],
    queryFn: async ({ signal }) =>
      (await apiClient.post("/style-descriptions/parse", { text }, { signal })).data,
    enabled,
    placeholderData: keepPreviousData,
    gcTime: PARSE_CACHE_TIME_MS,
    meta: { isTransient: true }
  });
}
