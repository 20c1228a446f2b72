import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { albumKeys, invalidateAlbum } from "./albumCache";
import { apiClient } from "./client";
import { entryKeys } from "./entryCache";
import { getErrorCode } from "./errors";
import { createPaginationOptions, selectAllResults } from "./pagination";

/** @typedef {import("./schema").components["schemas"]["AlbumCard"]} AlbumCard */

export function getCardPath({ albumId, entryId }) {
  return `/albums/${albumId}/cards/${entryId}`;
}

export function createCardListOptions(albumId) {
  return {
    queryKey: albumKeys.cards(albumId),
    ...createPaginationOptions(`/albums/${albumId}/cards`)
  };
}

/** `data` is the array of the loaded cards, newest first. */
export function useAlbumCardsQuery(albumId) {
  return useInfiniteQuery({ ...createCardListOptions(albumId), select: selectAllResults });
}

/** Starts from the album's cached list. `data` is null once the album no longer holds the card. */
export function useAlbumCardQuery({ albumId, entryId }) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: albumKeys.card(albumId, entryId),
    /** @returns {Promise<AlbumCard | null>} */
    queryFn: async ({ signal }) => {
      try {
        return (await apiClient.get(getCardPath({ albumId, entryId }), { signal })).data;
      } catch (error) {
        if (getErrorCode(error) === "not_found") return null;
        throw error;
      }
    },
    initialData: () => {
      const cardPages = queryClient.getQueryData(albumKeys.cards(albumId));
      return cardPages && selectAllResults(cardPages).find((card) => card.entry_id === entryId);
    },
    staleTime: 0,
    gcTime: 0,
    meta: { isTransient: true }
  });
}

/** The user's finished entries that the album does not hold yet. */
export function useAvailableEntriesQuery(albumId) {
  return useInfiniteQuery({
    queryKey: [...entryKeys.all, "availableForAlbum", albumId],
    ...createPaginationOptions(`/albums/${albumId}/available-entries`),
    select: selectAllResults,
    gcTime: 0,
    meta: { isTransient: true }
  });
}

export function useAddCardsMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ albumId, entryIds }) =>
      apiClient.post(`/albums/${albumId}/cards/batch`, { entry_ids: entryIds }),
    onSuccess: (response, { albumId }) => invalidateAlbum(queryClient, albumId)
  });
}

export function useRemoveCardMutation({ albumId, entryId }) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => apiClient.delete(getCardPath({ albumId, entryId })),
    onSuccess: () => invalidateAlbum(queryClient, albumId)
  });
}
