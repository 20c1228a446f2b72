import { useMutation, useQueryClient } from "@tanstack/react-query";
import { endSession, startSession } from "../stores/sessionStore";
import { apiClient } from "./client";
import { meKey } from "./me";
import { publicClient } from "./publicClient";

// Deleting years of entries takes longer than an ordinary request.
const DELETION_TIMEOUT_MS = 60_000;

/** Posts to a route that returns tokens. A guest's own token goes along, which moves its entry. */
function useAuthenticationMutation(path) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (fields) => (await apiClient.post(path, fields)).data,
    onSuccess: (tokens) => {
      startSession(tokens);
      // Sign-up keeps the user id, so the cache survives it and is out of date.
      queryClient.invalidateQueries();
      return queryClient.invalidateQueries({ queryKey: meKey });
    }
  });
}

export const useSignUpMutation = () => useAuthenticationMutation("/auth/sign-up");
export const useSignInMutation = () => useAuthenticationMutation("/auth/sign-in");
export const useResetPasswordMutation = () => useAuthenticationMutation("/auth/reset-password");

export function useResetCodeMutation() {
  return useMutation({
    mutationFn: ({ email }) => publicClient.post("/auth/reset-code", { email })
  });
}

/** Signs this device out even when the server cannot be told. */
export function useSignOutMutation() {
  return useMutation({
    mutationFn: () => apiClient.post("/auth/sign-out"),
    onSettled: endSession
  });
}

function useProfileMutation(sendRequest) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: sendRequest,
    onSuccess: ({ data: me }) => queryClient.setQueryData(meKey, me)
  });
}

export function useChangeNameMutation() {
  return useProfileMutation((fields) => apiClient.patch("/me", fields));
}

export function useChangeEmailMutation() {
  return useProfileMutation((fields) => apiClient.put("/me/email", fields));
}

export function useChangePasswordMutation() {
  return useMutation({ mutationFn: (fields) => apiClient.put("/me/password", fields) });
}

export function useDeleteAccountMutation() {
  return useMutation({
    mutationFn: (fields) => apiClient.delete("/me", { data: fields, timeout: DELETION_TIMEOUT_MS }),
    onSuccess: endSession
  });
}
