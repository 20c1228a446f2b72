import { getVisibleText, pressButton } from "../support/accounts";
import { expect, failRequests } from "../support/fixtures";
import { captureScreen } from "../support/screens";

/** A client error is not retried, so the error state appears without the retries' delay. */
export const UNRETRIED_FAILURE = { status: 400, code: "service_unavailable" };

/** Captures the screen as `name` once it shows `content`, which is a text or a locator. */
export async function captureWhenVisible(page, name, content) {
  const isText = typeof content === "string" || content instanceof RegExp;
  const locator = isText ? getVisibleText(page, content) : content.filter({ visible: true });
  await expect(locator.first()).toBeVisible();
  await captureScreen(page, name);
}

export function captureLoading(page, name) {
  return captureWhenVisible(page, name, page.getByRole("progressbar", { name: "Loading" }));
}

/** Captures the open sheet or dialog whose title is `title`, then closes it. */
export async function captureModal(page, name, title) {
  const modal = page.getByRole("dialog", { name: title });
  await captureWhenVisible(page, name, modal);
  await page.keyboard.press("Escape");
  await expect(modal).toBeHidden();
}

/**
 * Captures `NAME-loading` and `NAME-error` of the screen that `openScreen` opens and whose request
 * matches `pattern`, then lets the screen load.
 */
export async function captureFallbacks(page, { name, pattern, openScreen }) {
  const heldRoutes = [];
  await page.route(pattern, (route) => heldRoutes.push(route));
  await openScreen();
  await captureLoading(page, `${name}-loading`);
  await expect.poll(() => heldRoutes.length).toBeGreaterThan(0);
  await failRequests(page, pattern, UNRETRIED_FAILURE);
  await Promise.all(heldRoutes.map((route) => route.abort()));
  await captureWhenVisible(page, `${name}-error`, /^Couldn't load/);
  await page.unroute(pattern);
  await pressButton(page, "Try again");
}
