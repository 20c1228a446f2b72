import { createGuest } from "../support/api";
import { createEntries, setDrawingOutcome, setUsage } from "../support/devApi";
import {
  chooseFirstPhoto,
  createLibraryStorage,
  createSubscriber,
  getButton,
  getToday,
  openNewEntry,
  prepareDraft
} from "../support/entries";
import { holdRequests, openApp, setAppState, setServerReachable, test } from "../support/fixtures";
import { captureFallbacks, captureLoading, captureWhenVisible } from "./capture";

const LONGEST_TITLE = "A very long walk around the frozen lakes";
const ENTRY_URL_PATTERN = /\/api\/v1\/entries\/[\w-]+$/;

/** Changes the library as Settings would, while the app is in the background. */
async function changeLibrary(page, settings) {
  await setAppState(page, "background");
  await page.evaluate(
    (items) => Object.assign(localStorage, items),
    createLibraryStorage(settings)
  );
  await setAppState(page, "active");
}

/** Shows every job as still rendering, until the returned function is called. */
async function freezeProgress(page) {
  let isFrozen = true;
  await page.route(ENTRY_URL_PATTERN, async (route) => {
    if (!isFrozen || route.request().method() !== "GET") return route.fallback();
    const response = await route.fetch();
    const entry = await response.json();
    const status = entry.status === "ready" ? "ready" : "drawing";
    const progress = { status, active_job_id: entry.id, stage: "rendering", error_code: null };
    return route.fulfill({ response, json: { ...entry, ...progress } });
  });
  return () => {
    isFrozen = false;
  };
}

test.afterEach(({ page }) => page.unrouteAll({ behavior: "ignoreErrors" }));

test("photo step", async ({ page }) => {
  await openApp(page, { path: "/new/photo" });
  await page.getByRole("radio", { name: /^Photo 5 of/ }).click();
  await captureWhenVisible(page, "entries-photo", "Choose a style");

  await changeLibrary(page, { access: "limited", todayPhotoCount: 1 });
  await captureWhenVisible(page, "entries-photo-limited", "Share more");

  await changeLibrary(page, { access: "full", todayPhotoCount: 0 });
  await captureWhenVisible(page, "entries-photo-none", "No photos from today");

  await changeLibrary(page, { access: "denied", isCameraAllowed: false });
  await captureWhenVisible(page, "entries-photo-denied", "Crayday can't see your photos");

  await getButton(page, "Choose from library").click();
  await getButton(page, "Yesterday").first().click();
  await captureWhenVisible(page, "entries-photo-not-today", "Pick a photo from today.");
});

test("style step while loading and after an error", async ({ page }) => {
  await captureFallbacks(page, {
    name: "entries-style",
    pattern: "**/api/v1/styles",
    openScreen: async () => {
      await openApp(page, { path: "/new/photo" });
      await chooseFirstPhoto(page);
    }
  });
});

test("style, custom style and title steps", async ({ page }) => {
  const user = await createSubscriber({ plan: "premium" });
  await createEntries(user.access, [{ date: getToday() }]);
  await openApp(page, { user, path: "/new/photo" });
  await chooseFirstPhoto(page);
  await captureWhenVisible(page, "entries-style", "Use Soft Wash");

  await page.getByRole("radio", { name: "Custom", exact: true }).click();
  await getButton(page, "Create").click();
  await captureWhenVisible(page, "entries-custom-editor-empty", "Ideas");

  await page.getByRole("textbox").fill("Soft blue watercolor on a winter night, no outlines");
  await captureWhenVisible(page, "entries-custom-editor", "Understood as");

  await getButton(page, "Create").click();
  await page.getByRole("textbox", { name: "Title" }).fill(LONGEST_TITLE);
  await captureWhenVisible(page, "entries-title-longest", "40/40");

  await getButton(page, "Draw").click();
  await captureWhenVisible(page, "entries-title-second-entry", "Draw another?");

  await getButton(page, "Cancel").click();
  await getButton(page, "Back").click();
  await captureWhenVisible(page, "entries-custom-tab", "Uses 1 custom style");

  await setUsage(user.access, { customUsed: 3 });
  await page.evaluate(() => localStorage.removeItem("crayday.queries"));
  await page.goto("/new/title");
  await getButton(page, "Draw").click();
  await getButton(page, "Draw another").click();
  await captureWhenVisible(page, "entries-title-error", /used this month's custom styles/);
});

test("a guest's drawing, its failure and its refusal", async ({ page }) => {
  const user = await createGuest();
  await setDrawingOutcome(user.access, "failure");
  await openApp(page, { user, path: "/new/photo" });
  await prepareDraft(page);
  await captureWhenVisible(page, "entries-title", "This is your free drawing");

  await setServerReachable(page, false);
  await captureWhenVisible(page, "entries-title-offline", "Your draft is kept");
  await setServerReachable(page, true);

  const resumeProgress = await freezeProgress(page);
  await getButton(page, "Draw").click();
  await captureWhenVisible(page, "entries-drawing", "Adding the colors…");

  resumeProgress();
  await captureWhenVisible(page, "entries-drawing-failed", "Couldn't draw — try again");

  await setDrawingOutcome(user.access, "unsafe");
  await getButton(page, "Try again").click();
  await captureWhenVisible(page, "entries-drawing-refused", "This photo can't be drawn.");

  await getButton(page, "Close").click();
  await captureWhenVisible(page, "entries-tile-refused", "Can't be drawn");
});

test("entry detail and its sheets", async ({ page }) => {
  const user = await createSubscriber({ outcome: "failure" });
  await openNewEntry(page, user, { title: "One stick, two dogs" });
  await getButton(page, "Save to photos").click();
  await captureWhenVisible(page, "entries-detail", "Saved to Photos");

  await getButton(page, "Edit title").click();
  await captureWhenVisible(page, "entries-detail-title-sheet", "Save title");
  await getButton(page, "Save title").click();

  await getButton(page, "Redraw · 2 left").click();
  await page.getByRole("checkbox", { name: "Colors" }).click();
  await page.getByRole("textbox", { name: "Note" }).fill("Warmer, like an evening");
  await captureWhenVisible(page, "entries-redraw-sheet", "Understood as");

  const resumeProgress = await freezeProgress(page);
  await getButton(page, "Redraw").click();
  await captureWhenVisible(page, "entries-detail-redrawing", "Adding the colors…");

  resumeProgress();
  await captureWhenVisible(page, "entries-detail-redraw-failed", "No redraw was used.");

  await getButton(page, "Delete").click();
  await captureWhenVisible(page, "entries-detail-delete", "Delete this entry?");
});

test("a guest's entry detail with every version", async ({ page }) => {
  const entry = { title: LONGEST_TITLE, redrawsUsed: 2, access: "denied" };
  await openNewEntry(page, await createGuest(), entry);
  await captureWhenVisible(page, "entries-detail-watermark", "carry a watermark");

  await page.getByRole("radio", { name: "Version 1" }).click();
  await captureWhenVisible(page, "entries-detail-earlier-version", "Use this one");

  await page.getByRole("radio", { name: "Version 3" }).click();
  await getButton(page, "Save to photos").click();
  await captureWhenVisible(page, "entries-detail-save-denied", "Not saved.");

  await setServerReachable(page, false);
  await captureWhenVisible(page, "entries-detail-offline", "You can still edit the title.");
});

test("entry detail while loading and once deleted", async ({ page }) => {
  await holdRequests(page, ENTRY_URL_PATTERN);
  await openApp(page, { path: "/entries/00000000-0000-4000-8000-000000000000" });
  await captureLoading(page, "entries-detail-loading");

  await page.unrouteAll({ behavior: "ignoreErrors" });
  await page.reload();
  await captureWhenVisible(page, "entries-detail-deleted", "This entry was deleted");
});
