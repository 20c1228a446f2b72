import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { albumKeys, storeAlbum } from "./albumCache";
import { apiClient } from "./client";

/** @typedef {import("./schema").components["schemas"]["Invite"]} Invite */
/** @typedef {import("./schema").components["schemas"]["InvitePreview"]} InvitePreview */

function getInvitePath(code) {
  return `/invites/${encodeURIComponent(code)}`;
}

/** @returns {Promise<InvitePreview>} */
export async function fetchInvitePreview(code) {
  return (await apiClient.get(getInvitePath(code))).data;
}

export function useInvitePreviewQuery(code) {
  return useQuery({
    queryKey: ["invites", code],
    queryFn: () => fetchInvitePreview(code),
    // Each refused request counts toward the server's limit on failures.
    refetchOnWindowFocus: false,
    gcTime: 0,
    meta: { isTransient: true }
  });
}

export function useAcceptInviteMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (code) => (await apiClient.post(`${getInvitePath(code)}/accept`)).data,
    onSuccess: (album) => storeAlbum(queryClient, album)
  });
}

/** The invites that still work. Their codes grant access, so they are not stored on the phone. */
export function useOpenInvitesQuery(albumId) {
  return useQuery({
    queryKey: albumKeys.invites(albumId),
    /** @returns {Promise<Invite[]>} */
    queryFn: async ({ signal }) =>
      (await apiClient.get(`/albums/${albumId}/invites`, { signal })).data,
    meta: { isTransient: true }
  });
}

export function useCreateInviteMutation(albumId) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async () => (await apiClient.post(`/albums/${albumId}/invites`)).data,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: albumKeys.invites(albumId) })
  });
}

export function useRevokeInviteMutation(albumId) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (code) => apiClient.delete(`/albums/${albumId}/invites/${code}`),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: albumKeys.invites(albumId) })
  });
}
