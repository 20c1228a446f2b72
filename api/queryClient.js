import { QueryClient } from "@tanstack/react-query";
import { isClientError } from "./errors";

const MAX_RETRY_COUNT = 2;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 30_000,
      // The cache is the offline copy of the diary, so nothing expires by age.
      gcTime: Infinity,
      retry: (failureCount, error) => !isClientError(error) && failureCount < MAX_RETRY_COUNT
    },
    // A write fails at once while offline, instead of running later without the user watching.
    mutations: { networkMode: "always" }
  }
});
