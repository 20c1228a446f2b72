import { randomUUID } from "node:crypto";
import { readOptions } from "../../dev/launcher/options";

export const API_URL = `${readOptions({ isTest: true }).apiUrl}/api/v1`;

/** Calls the real API as `user` (or anonymously with null) and returns the reply's JSON. */
export async function callApi(user, method, path, body) {
  const response = await fetch(API_URL + path, {
    method,
    headers: {
      "Content-Type": "application/json",
      ...(user && { Authorization: `Bearer ${user.access}` })
    },
    body: body && JSON.stringify(body)
  });
  if (!response.ok) {
    throw new Error(`${method} ${path} returned ${response.status}: ${await response.text()}`);
  }
  return response.status === 204 ? undefined : response.json();
}

async function describeUser(tokens) {
  const me = await callApi(tokens, "GET", "/me");
  return { ...tokens, userId: me.id, isGuest: me.is_guest };
}

export async function createGuest() {
  return describeUser(await callApi(null, "POST", "/auth/guest"));
}

/** @param {{ plan?: "basic" | "premium", displayName?: string }} [options] */
export async function createAccount({ plan, displayName = "Mina" } = {}) {
  const credentials = { email: `${randomUUID().slice(0, 8)}@example.com`, password: randomUUID() };
  const tokens = await callApi(null, "POST", "/auth/sign-up", {
    ...credentials,
    display_name: displayName
  });
  if (plan) {
    await callApi(tokens, "POST", "/me/entitlement", { receipt: `fake:${plan}:${randomUUID()}` });
  }
  return { ...(await describeUser(tokens)), ...credentials, displayName };
}
