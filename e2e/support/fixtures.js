import { test as base, expect } from "@playwright/test";

export { expect };

function collectPageErrors(context, errors) {
  context.on("weberror", (webError) => errors.push(webError.error().stack));
}

/** Fails any test during which a page throws. */
export const test = base.extend({
  pageErrors: [
    async ({ context }, use) => {
      const errors = [];
      collectPageErrors(context, errors);
      await use(errors);
      expect(errors).toEqual([]);
    },
    { auto: true }
  ],

  /** A page of another phone, with its own storage. */
  secondPage: async ({ browser, pageErrors }, use) => {
    const context = await browser.newContext();
    collectPageErrors(context, pageErrors);
    await use(await context.newPage());
    await context.close();
  }
});

/**
 * Launches the app at `path` on a phone that has finished Onboarding.
 *
 * @param {object} [options]
 * @param {object} [options.user] Signed in from the start. Without it, the app creates a guest.
 * @param {object} [options.device] Overrides the state of stores/deviceStore.js.
 * @param {Record<string, string>} [options.storage] More localStorage items.
 */
export async function openApp(page, { user, path = "/", device, storage } = {}) {
  const items = {
    "crayday.device": JSON.stringify({ state: { hasSeenOnboarding: true, ...device }, version: 0 }),
    ...(user && { "crayday.session": JSON.stringify(user) }),
    ...storage
  };
  // The items are written once, so that a reload is a restart and keeps what the app stored.
  await page.addInitScript((initialItems) => {
    if (localStorage.getItem("crayday.device")) return;
    Object.entries(initialItems).forEach(([key, value]) => localStorage.setItem(key, value));
  }, items);
  await page.goto(path);
}

/** Resolves once the query cache, whose writes are throttled, has stored `text`. */
export function waitForStoredCache(page, text) {
  return page.waitForFunction(
    (expectedText) => localStorage.getItem("crayday.queries")?.includes(expectedText),
    text
  );
}

/** Cuts the page off from the API, also across reloads, while the app itself still loads. */
export async function setServerReachable(page, isReachable) {
  if (isReachable) {
    await page.context().unroute("**/api/v1/**");
  } else {
    await page.context().route("**/api/v1/**", (route) => route.abort("internetdisconnected"));
  }
  // NetInfo checks reachability again when the connection changes.
  await page.evaluate(() => navigator.connection.dispatchEvent(new Event("change")));
}

/** Leaves every request to a URL that matches `pattern` unanswered. */
export function holdRequests(page, pattern) {
  return page.route(pattern, () => {});
}

/** Answers every request to a URL that matches `pattern` with an error of the API. */
export function failRequests(page, pattern, { status = 503, code = "service_unavailable" } = {}) {
  return page.route(pattern, (route) =>
    route.fulfill({
      status,
      json: { code, detail: "Injected by a test" },
      headers: { "Access-Control-Allow-Origin": "*" }
    })
  );
}

/** Moves the app to the background or the foreground. */
export function setAppState(page, appState) {
  return page.evaluate(
    (visibilityState) => {
      Object.defineProperty(document, "visibilityState", {
        value: visibilityState,
        configurable: true
      });
      document.dispatchEvent(new Event("visibilitychange"));
    },
    appState === "active" ? "visible" : "hidden"
  );
}
