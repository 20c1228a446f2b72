import { callApi } from "./support/api";
import { createEntries } from "./support/devApi";
import {
  createSubscriber,
  downloadImage,
  dropFirstReply,
  getButton,
  getToday,
  hasSavedWatermark,
  listEntries,
  listSavedAlbums,
  openNewEntry,
  prepareDraft,
  renameEntry,
  waitForEntryDetail
} from "./support/entries";
import {
  expect,
  holdRequests,
  openApp,
  setServerReachable,
  test,
  waitForStoredCache
} from "./support/fixtures";

const KEYBOARD_VIEWPORT = { width: 320, height: 308 };

async function expectFullyVisible(...locators) {
  for (const locator of locators) await expect(locator).toBeInViewport({ ratio: 0.99 });
}

test("acceptance 5: after two redraws, Redraw is disabled", async ({ page }) => {
  await openNewEntry(page, await createSubscriber(), { redrawsUsed: 2 });

  await expect(getButton(page, "No redraws left")).toBeDisabled();
});

test("acceptance 6: the redraw sheet stays open, and Redraw adds a version", async ({ page }) => {
  const user = await createSubscriber({ outcome: "real" });
  const entryId = await openNewEntry(page, user);
  await getButton(page, "Redraw · 2 left").click();

  await page.getByRole("checkbox", { name: "Colors" }).click();
  await page.getByRole("textbox", { name: "Note" }).fill("Warmer, like an evening");

  await expect(page.getByRole("checkbox", { name: "Colors" })).toBeChecked();
  await expect(page.getByRole("status").filter({ hasText: "Understood" })).toContainText(/warm/i);
  await getButton(page, "Redraw").click();
  await expect(getButton(page, "Redraw · 1 left")).toBeVisible({ timeout: 90_000 });
  await expect(page.getByRole("radio", { name: /^Version/ })).toHaveCount(2);
  expect((await callApi(user, "GET", `/entries/${entryId}`)).redraws_used).toBe(1);
});

test("acceptance 12: a subscriber's save is in the album, without a watermark", async ({
  page
}) => {
  const user = await createSubscriber();
  await openNewEntry(page, user);

  await getButton(page, "Save to photos").click();

  await expect(page.getByText("Saved to Photos")).toBeVisible();
  const [entry] = await listEntries(user);
  expect(await listSavedAlbums(page)).toEqual(["Crayday"]);
  expect(await hasSavedWatermark(page, await downloadImage(user, entry.image_url))).toBe(false);
});

test("with add-only access, the screen says that the save has no album", async ({ page }) => {
  await openNewEntry(page, await createSubscriber(), { access: "addOnly" });

  await getButton(page, "Save to photos").click();

  await expect(page.getByText(/Saved without the Crayday album/)).toBeVisible();
  expect(await listSavedAlbums(page)).toEqual([null]);
});

test("on a small phone, a notice leaves every action visible", async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openNewEntry(page, await createSubscriber(), { access: "denied" });

  await getButton(page, "Save to photos").click();

  await expectFullyVisible(
    page.getByText("Not saved."),
    getButton(page, "Save to photos"),
    getButton(page, "Redraw · 2 left")
  );
});

test("a drawing that finished while the app was closed is saved at launch", async ({
  page,
  context
}) => {
  const user = await createSubscriber();
  await openNewEntry(page, user);
  await getButton(page, "Redraw · 2 left").click();
  await holdRequests(page, /\/api\/v1\/entries\/[\w-]+$/);
  await getButton(page, "Redraw").click();
  await expect(getButton(page, "Redrawing…")).toBeVisible();
  await page.waitForFunction(() => localStorage.getItem("crayday.saving")?.includes('":1}'));
  await page.close();
  await expect.poll(async () => (await listEntries(user))[0].redraws_used).toBe(1);

  const relaunchedPage = await context.newPage();
  await relaunchedPage.goto("/");
  await expect(getButton(relaunchedPage, "New entry")).toBeVisible();

  await expect.poll(() => listSavedAlbums(relaunchedPage)).toEqual(["Crayday"]);
});

test("an earlier version can be used again", async ({ page }) => {
  const user = await createSubscriber();
  await openNewEntry(page, user, { redrawsUsed: 1 });

  await page.getByRole("radio", { name: "Version 1" }).click();
  await getButton(page, "Use this one").click();

  await expect(getButton(page, "Redraw · 1 left")).toBeVisible();
  expect((await listEntries(user))[0].current_version).toBe(0);
});

test("a deleted entry leaves Home", async ({ page }) => {
  await openNewEntry(page, await createSubscriber());

  await getButton(page, "Delete").click();
  await page.getByRole("dialog").getByRole("button", { name: "Delete" }).click();

  await expect(page.getByText("No days yet — draw today's photo.")).toBeVisible();
});

test("a lost reply to an upload makes one entry and one charge", async ({ page }) => {
  const user = await createSubscriber();
  await openApp(page, { user, path: "/new/photo" });
  await prepareDraft(page);
  // Playwright cannot forward a multipart file, so the page itself drops this reply.
  await page.evaluate(() => {
    const { send } = XMLHttpRequest.prototype;
    XMLHttpRequest.prototype.send = function sendAndDropReply(body) {
      if (body instanceof FormData) {
        XMLHttpRequest.prototype.send = send;
        this.onloadend = this.onerror;
      }
      send.call(this, body);
    };
  });

  const uploads = [];
  page.on("request", (request) => {
    if (request.method() === "POST" && request.url().endsWith("/entries")) uploads.push(request);
  });

  await getButton(page, "Draw").click();

  await waitForEntryDetail(page);
  expect(uploads).toHaveLength(2);
  expect(await listEntries(user)).toHaveLength(1);
  expect((await callApi(user, "GET", "/me")).remaining_entry_count).toBe(3);
});

test("a lost reply to a redraw uses one redraw", async ({ page }) => {
  const user = await createSubscriber();
  await openNewEntry(page, user);
  await getButton(page, "Redraw · 2 left").click();
  await dropFirstReply(page, "**/redraws");

  await getButton(page, "Redraw").click();

  await expect.poll(() => listSavedAlbums(page)).toEqual(["Crayday"]);
  expect((await listEntries(user))[0]).toMatchObject({ redraws_used: 1, active_job_id: null });
});

test("offline renames survive a restart and a list reply that arrives first", async ({ page }) => {
  const user = await createSubscriber();
  const date = getToday();
  await createEntries(user.access, [
    { date, title: "First" },
    { date, title: "Second" }
  ]);
  await openApp(page, { user });
  await waitForStoredCache(page, "Second");
  await setServerReachable(page, false);
  for (const title of ["First", "Second"]) {
    await page.getByRole("button", { name: new RegExp(`^${title}, `) }).click();
    await renameEntry(page, `${title} renamed`);
    await getButton(page, "Back").click();
  }
  // An hour later the cached list is stale, so reconnecting fetches it.
  await page.clock.setSystemTime(Date.now() + 60 * 60_000);
  await page.reload();
  const listReply = page.waitForResponse((reply) => reply.url().endsWith("/api/v1/entries"));
  await page.route(/\/api\/v1\/entries\/[\w-]+$/, (route) =>
    listReply.then(() => route.continue())
  );

  await setServerReachable(page, true);

  await expect
    .poll(async () => (await listEntries(user)).map((entry) => entry.title).sort())
    .toEqual(["First renamed", "Second renamed"]);
  await expect(page.getByRole("button", { name: /^\w+ renamed, / })).toHaveCount(2);
});

test("above a keyboard, the new entry's title and Draw stay visible", async ({ page }) => {
  await openApp(page, { path: "/new/photo" });
  await prepareDraft(page);
  const field = page.getByRole("textbox", { name: "Title" });

  await page.setViewportSize(KEYBOARD_VIEWPORT);
  await field.focus();

  await expectFullyVisible(field, getButton(page, "Draw"));
});

test("above a keyboard, the redraw note and Redraw stay visible", async ({ page }) => {
  await openNewEntry(page, await createSubscriber());
  await getButton(page, "Redraw · 2 left").click();
  const field = page.getByRole("textbox", { name: "Note" });

  await page.setViewportSize(KEYBOARD_VIEWPORT);
  await field.focus();

  await expectFullyVisible(field, getButton(page, "Redraw"));
});
