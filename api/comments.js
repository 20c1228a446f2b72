import { useInfiniteQuery, useMutation, useQueryClient } from "@tanstack/react-query";
import { albumKeys, invalidateAlbum } from "./albumCache";
import { getCardPath } from "./albumCards";
import { apiClient } from "./client";
import { createPaginationOptions, selectAllResults } from "./pagination";

/** @typedef {import("./schema").components["schemas"]["Comment"]} Comment */

/** @returns {Comment[]} */
function selectOldestFirst(data) {
  return selectAllResults(data).reverse();
}

/** `data` is the array of the loaded comments, oldest first. The next page holds earlier ones. */
export function useCommentsQuery({ albumId, entryId }) {
  return useInfiniteQuery({
    queryKey: albumKeys.comments(albumId, entryId),
    ...createPaginationOptions(`${getCardPath({ albumId, entryId })}/comments`),
    select: selectOldestFirst
  });
}

/** `onSent` receives the id of the comment, also if the user has left the screen by then. */
export function useCreateCommentMutation({ albumId, entryId, onSent }) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ id, text }) =>
      apiClient.post(`${getCardPath({ albumId, entryId })}/comments`, { id, text }),
    onSuccess: (response, { id }) => {
      onSent(id);
      invalidateAlbum(queryClient, albumId);
    }
  });
}

export function useDeleteCommentMutation({ albumId, entryId }) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (commentId) =>
      apiClient.delete(`${getCardPath({ albumId, entryId })}/comments/${commentId}`),
    onSuccess: () => invalidateAlbum(queryClient, albumId)
  });
}
