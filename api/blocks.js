import { useInfiniteQuery, useMutation, useQueryClient } from "@tanstack/react-query";
import { albumKeys } from "./albumCache";
import { apiClient } from "./client";
import { createPaginationOptions, selectAllResults } from "./pagination";

const blocksKey = ["blocks"];

export function useBlockedPeopleQuery() {
  return useInfiniteQuery({
    queryKey: blocksKey,
    ...createPaginationOptions("/blocks"),
    select: selectAllResults
  });
}

function useBlockChangeMutation(method) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (userId) => apiClient.request({ method, url: `/blocks/${userId}` }),
    onSuccess: () => {
      // A cached screen would show the blocked person's content until it is refetched.
      queryClient.removeQueries({ queryKey: albumKeys.all, type: "inactive" });
      queryClient.invalidateQueries({ queryKey: albumKeys.all });
      return queryClient.invalidateQueries({ queryKey: blocksKey });
    }
  });
}

export function useBlockMutation() {
  return useBlockChangeMutation("put");
}

export function useUnblockMutation() {
  return useBlockChangeMutation("delete");
}
