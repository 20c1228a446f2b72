// Client of the routes in dev/test_api, which arrange server state without drawing.
const API_ORIGIN = `http://127.0.0.1:${process.env.TEST_API_PORT || 8010}`;

async function postDevRequest(path, accessToken, body) {
  const response = await fetch(`${API_ORIGIN}/dev/${path}`, {
    method: "POST",
    headers: { Authorization: `Bearer ${accessToken}`, "Content-Type": "application/json" },
    body: JSON.stringify(body)
  });
  if (!response.ok) {
    throw new Error(`POST /dev/${path} returned ${response.status}: ${await response.text()}`);
  }
  return response.status === 204 ? undefined : response.json();
}

/**
 * Creates up to 3,650 ready entries that show style samples. Charges no usage.
 * @param {{ date: string, title?: string, styleId?: string, redrawsUsed?: number }[]} entries
 * @returns {Promise<{ id: string, date: string, title: string }[]>} In the order of `entries`.
 */
export function createEntries(accessToken, entries) {
  const rows = entries.map(({ date, title, styleId, redrawsUsed }) => ({
    date,
    title,
    style_id: styleId,
    redraws_used: redrawsUsed
  }));
  return postDevRequest("entries", accessToken, rows);
}

/** Sets the given usage values. `entriesUsed` and `customUsed` require a plan. */
export function setUsage(accessToken, { entriesUsed, customUsed, freeDrawingUsed }) {
  return postDevRequest("usage", accessToken, {
    entries_used: entriesUsed,
    custom_used: customUsed,
    free_drawing_used: freeDrawingUsed
  });
}

/** @param {"real" | "success" | "slow" | "failure" | "unsafe"} outcome Of the user's next jobs. */
export function setDrawingOutcome(accessToken, outcome) {
  return postDevRequest("drawing-outcome", accessToken, { outcome });
}

/** Returns a copy of `accessToken` that expired a minute ago. Its session stays valid. */
export async function createExpiredAccessToken(accessToken) {
  return (await postDevRequest("expired-access-token", accessToken, {})).access;
}

/**
 * Mail is sent by the worker, so call this inside `expect.poll`.
 * @returns {Promise<{ subject: string, body: string } | null>}
 */
export async function getLastMail(address) {
  const response = await fetch(`${API_ORIGIN}/dev/last-mail?${new URLSearchParams({ address })}`);
  return response.ok ? response.json() : null;
}
