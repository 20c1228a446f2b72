import { useQuery } from "@tanstack/react-query";
import { apiClient } from "./client";

/** @typedef {import("./schema").components["schemas"]["Me"]} Me */

export const meKey = ["me"];

/** The current user with their plan and remaining allowance. */
export function useMeQuery() {
  return useQuery({
    queryKey: meKey,
    /** @returns {Promise<Me>} */
    queryFn: async ({ signal }) => (await apiClient.get("/me", { signal })).data,
    meta: { isEssential: true }
  });
}
