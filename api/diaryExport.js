import { useQuery } from "@tanstack/react-query";
import { apiClient, createAuthorizationHeaders, getAccessToken } from "./client";

/** @typedef {import("./schema").components["schemas"]["ExportSummary"]} ExportSummary */

const EXPORT_PATH = "/me/export";

export function useExportSummaryQuery() {
  return useQuery({
    queryKey: ["exportSummary"],
    /** @returns {Promise<ExportSummary>} */
    queryFn: async ({ signal }) => (await apiClient.get(`${EXPORT_PATH}/summary`, { signal })).data,
    gcTime: 0,
    meta: { isTransient: true }
  });
}

/** Returns the `url` and `headers` with which the `files` service downloads the diary's ZIP. */
export async function createExportRequest() {
  return {
    url: apiClient.getUri({ url: EXPORT_PATH }),
    headers: createAuthorizationHeaders(await getAccessToken())
  };
}
