import { AxiosError } from "axios";
import { apiClient } from "../../api/client";
import { publicClient } from "../../api/publicClient";

/** Returns an unsigned token pair of `userId`; `serial` tells pairs of one user apart. */
export function createTokens(userId, serial = 1) {
  const claims = Buffer.from(JSON.stringify({ user_id: userId })).toString("base64url");
  return { access: `header.${claims}.access${serial}`, refresh: `refresh-${userId}` };
}

/**
 * Replaces the HTTP transport. `handleRequest` receives the axios config and returns
 * `{ status, data }`, or throws to simulate a network failure.
 *
 * @returns {{ method: string, url: string, authorization?: string, data?: unknown }[]} The log.
 */
export function mockServer(handleRequest) {
  const requests = [];
  const adapter = async (config) => {
    const { method, url, data, headers } = config;
    requests.push({ method, url, data, authorization: headers.Authorization });
    const response = { status: 200, headers: {}, config, ...(await handleRequest(config)) };
    if (response.status >= 400) {
      throw new AxiosError(`status=${response.status}`, undefined, config, null, response);
    }
    return response;
  };
  apiClient.defaults.adapter = adapter;
  publicClient.defaults.adapter = adapter;
  return requests;
}
