import { create as createAxiosClient } from "axios";

export const REQUEST_TIMEOUT_MS = 15_000;

/** Sends no token and never refreshes one. */
export const publicClient = createAxiosClient({ timeout: REQUEST_TIMEOUT_MS });
