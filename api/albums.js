import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useHasAccount } from "../hooks/useHasAccount";
import {
  albumKeys,
  invalidateAlbum,
  removeAlbum,
  removeAlbumContent,
  storeAlbum
} from "./albumCache";
import { apiClient } from "./client";
import { createPaginationOptions } from "./pagination";

/** @typedef {import("./schema").components["schemas"]["Album"]} Album */

/** @returns {Promise<Album[]>} The albums of every page. */
async function fetchAlbums(params, signal) {
  const paging = createPaginationOptions("/albums", { ...params, page_size: 100 });
  const albums = [];
  let pageParam = paging.initialPageParam;
  do {
    const page = await paging.queryFn({ pageParam, signal });
    albums.push(...page.results);
    pageParam = paging.getNextPageParam(page);
  } while (pageParam);
  return albums;
}

/** Also deletes the content of albums that the user lost while no live event could arrive. */
async function fetchAlbumList({ client, signal }) {
  const albums = await fetchAlbums({}, signal);
  const albumIds = new Set(albums.map(({ id }) => id));
  for (const { id } of client.getQueryData(albumKeys.list) ?? []) {
    if (!albumIds.has(id)) removeAlbumContent(client, id);
  }
  return albums;
}

/** Every album of the user, with its members. A guest has none, and `data` stays undefined. */
export function useAlbumsQuery({ select } = {}) {
  return useQuery({
    queryKey: albumKeys.list,
    queryFn: fetchAlbumList,
    select,
    enabled: useHasAccount(),
    meta: { isEssential: true }
  });
}

/** One album of the list, so it needs no request of its own. `data` is null if it is not there. */
export function useAlbumQuery(albumId) {
  return useAlbumsQuery({ select: (albums) => albums.find(({ id }) => id === albumId) ?? null });
}

export function useHasUnseenAlbums() {
  const { data } = useAlbumsQuery({ select: (albums) => albums.some((album) => album.has_unseen) });
  return data === true;
}

/** The ids of the albums that hold the entry `entryId`. */
export function useEntryAlbumIdsQuery(entryId) {
  return useQuery({
    queryKey: albumKeys.holdingEntry(entryId),
    queryFn: async ({ signal }) =>
      (await fetchAlbums({ entry_id: entryId }, signal)).map(({ id }) => id),
    meta: { isTransient: true }
  });
}

export function useCreateAlbumMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async ({ id, name }) => (await apiClient.post("/albums", { id, name })).data,
    onSuccess: (album) => storeAlbum(queryClient, album)
  });
}

/** The mutation takes `{ name }` or `{ cover_entry_id }`. */
export function useUpdateAlbumMutation(albumId) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (fields) => (await apiClient.patch(`/albums/${albumId}`, fields)).data,
    onSuccess: (album) => storeAlbum(queryClient, album)
  });
}

export function useDeleteAlbumMutation(albumId) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => apiClient.delete(`/albums/${albumId}`),
    onSuccess: () => removeAlbum(queryClient, albumId)
  });
}

export function useLeaveAlbumMutation(albumId) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (userId) => apiClient.delete(`/albums/${albumId}/members/${userId}`),
    onSuccess: () => removeAlbum(queryClient, albumId)
  });
}

export function useRemoveMemberMutation(albumId) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (userId) => apiClient.delete(`/albums/${albumId}/members/${userId}`),
    onSuccess: () => invalidateAlbum(queryClient, albumId)
  });
}

export function useMarkAlbumSeenMutation(albumId) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => apiClient.post(`/albums/${albumId}/seen`),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: albumKeys.list })
  });
}
