import { callApi, createGuest } from "./support/api";
import { createEntries, setDrawingOutcome, setUsage } from "./support/devApi";
import {
  chooseFirstPhoto,
  createLibraryStorage,
  createSubscriber,
  downloadImage,
  formatLongDate,
  getButton,
  getToday,
  hasSavedWatermark,
  listEntries,
  listSavedAlbums,
  prepareDraft,
  waitForEntryDetail
} from "./support/entries";
import { expect, failRequests, openApp, test } from "./support/fixtures";

const PHOTO_PATH = "/new/photo";

async function pickYesterdaysPhoto(page) {
  await getButton(page, "Choose from library").click();
  await getButton(page, "Yesterday").first().click();
}

async function getRemainingEntryCount(user) {
  return (await callApi(user, "GET", "/me")).remaining_entry_count;
}

test("acceptance 1: a guest's free drawing appears and is saved with a watermark", async ({
  page
}) => {
  await openApp(page, { device: { hasSeenOnboarding: false } });
  await getButton(page, "Skip").click();
  await getButton(page, "Make today's drawing").click();
  await chooseFirstPhoto(page);
  await page.getByRole("radio", { name: "Watercolor", exact: true }).click();
  await getButton(page, "Use Soft Wash").click();
  const guest = await page.evaluate(() => JSON.parse(localStorage.getItem("crayday.session")));
  await setDrawingOutcome(guest.access, "real");

  await getButton(page, "Draw").click();

  await waitForEntryDetail(page);
  await expect(page.getByText("Saved to Photos")).toBeVisible();
  const [entry] = await listEntries(guest);
  expect(await hasSavedWatermark(page, await downloadImage(guest, entry.image_url))).toBe(true);
  await getButton(page, "Back").click();
  await expect(page.getByText("0 free left")).toBeVisible();
});

test("acceptance 3: a Basic user's photo from yesterday is refused", async ({ page }) => {
  const user = await createSubscriber();
  await openApp(page, { user, path: PHOTO_PATH });

  await pickYesterdaysPhoto(page);

  await expect(page.getByText("Pick a photo from today.")).toBeVisible();
  expect(await getRemainingEntryCount(user)).toBe(4);
});

test("acceptance 3: a guest without library access cannot pick an old photo", async ({ page }) => {
  const user = await createGuest();
  const storage = createLibraryStorage({ access: "denied" });
  await openApp(page, { user, path: PHOTO_PATH, storage });

  await pickYesterdaysPhoto(page);

  await expect(page.getByText("Pick a photo from today.")).toBeVisible();
  expect(await getRemainingEntryCount(user)).toBe(1);
});

test("acceptance 7: a card without a title shows today's date", async ({ page }) => {
  await openApp(page, { user: await createSubscriber(), path: PHOTO_PATH });
  await prepareDraft(page);
  await expect(page.getByRole("textbox", { name: "Title" })).not.toBeFocused();

  await getButton(page, "Draw").click();

  await waitForEntryDetail(page);
  await expect(page.getByRole("img", { name: /^Drawing, / })).toContainText(
    formatLongDate(getToday())
  );
});

test("acceptance 8: with three custom styles used, Create is disabled", async ({ page }) => {
  const user = await createSubscriber({ plan: "premium" });
  await setUsage(user.access, { customUsed: 3 });
  await openApp(page, { user, path: PHOTO_PATH });
  await chooseFirstPhoto(page);

  await page.getByRole("radio", { name: "Custom", exact: true }).click();

  await expect(page.getByText("0 left this month", { exact: true })).toBeVisible();
  await expect(getButton(page, "Create")).toBeDisabled();
});

test("a custom style is shown as understood, then drawn and charged", async ({ page }) => {
  const user = await createSubscriber({ plan: "premium" });
  await openApp(page, { user, path: PHOTO_PATH });
  await chooseFirstPhoto(page);
  await page.getByRole("radio", { name: "Custom", exact: true }).click();
  await getButton(page, "Create").click();

  await page.getByRole("textbox").fill("Blue crayon, no outlines");
  await expect(page.getByRole("status").filter({ hasText: "Understood" })).toContainText(/crayon/i);
  await getButton(page, "Create").click();
  await getButton(page, "Draw").click();

  await waitForEntryDetail(page);
  expect((await callApi(user, "GET", "/me")).remaining_custom_style_count).toBe(2);
});

test("limited access lists the shared photo of today", async ({ page }) => {
  const storage = createLibraryStorage({ access: "limited", todayPhotoCount: 1 });
  await openApp(page, { path: PHOTO_PATH, storage });

  await chooseFirstPhoto(page);

  await expect(getButton(page, "Use Soft Wash")).toBeVisible();
});

test("limited access with no photo of today offers the picker and the camera", async ({ page }) => {
  const storage = createLibraryStorage({ access: "limited", todayPhotoCount: 0 });
  await openApp(page, { path: PHOTO_PATH, storage });
  await expect(page.getByText("No photos from today")).toBeVisible();
  await expect(getButton(page, "Choose from library")).toBeVisible();

  await getButton(page, "Take a photo").click();

  await expect(getButton(page, "Use Soft Wash")).toBeVisible();
  expect(await page.evaluate(() => window.savedImages.length)).toBe(1);
});

test("a truncated upload is explained and uses no quota", async ({ page }) => {
  const user = await createSubscriber();
  await openApp(page, { user, path: PHOTO_PATH });
  await prepareDraft(page);
  await page.evaluate(() => {
    const key = "crayday.dev.draftPhoto";
    localStorage.setItem(key, localStorage.getItem(key).slice(0, 20_023));
  });

  await getButton(page, "Draw").click();

  await expect(page.getByText("That photo can't be opened. Pick another one.")).toBeVisible();
  expect(await getRemainingEntryCount(user)).toBe(4);
});

test("a draft that met a full queue is drawn after a restart", async ({ page }) => {
  const user = await createSubscriber();
  await openApp(page, { user, path: PHOTO_PATH });
  await prepareDraft(page);
  await page.getByRole("textbox", { name: "Title" }).fill("Walk home");
  await failRequests(page, "**/api/v1/entries", { code: "queue_full" });
  await getButton(page, "Draw").click();
  await expect(page.getByText(/Lots of people are drawing/)).toBeVisible();
  await page.unroute("**/api/v1/entries");

  await page.goto("/");
  await page.getByRole("button", { name: "Finish your drawing" }).click();
  await getButton(page, "Draw").click();

  await waitForEntryDetail(page);
  expect((await listEntries(user)).map((entry) => entry.title)).toEqual(["Walk home"]);
});

test("a second entry of the day asks first", async ({ page }) => {
  const user = await createSubscriber();
  await createEntries(user.access, [{ date: getToday() }]);
  await setUsage(user.access, { entriesUsed: 1 });
  await openApp(page, { user, path: PHOTO_PATH });
  await prepareDraft(page);

  await getButton(page, "Draw").click();

  await expect(
    page.getByText("You already drew today. Another one uses 1 of your 3 left.")
  ).toBeVisible();
  await getButton(page, "Draw another").click();
  await waitForEntryDetail(page);
});

test("a failed drawing uses no quota and succeeds on retry", async ({ page }) => {
  const user = await createSubscriber({ outcome: "failure" });
  await openApp(page, { user, path: PHOTO_PATH });
  await prepareDraft(page);
  await getButton(page, "Draw").click();
  await expect(page.getByText("Couldn't draw — try again")).toBeVisible();
  expect(await getRemainingEntryCount(user)).toBe(4);

  await setDrawingOutcome(user.access, "success");
  await getButton(page, "Try again").click();

  await waitForEntryDetail(page);
  await expect.poll(() => listSavedAlbums(page)).toEqual(["Crayday"]);
});

test("a refused photo can only be replaced", async ({ page }) => {
  const user = await createSubscriber({ outcome: "unsafe" });
  await openApp(page, { user, path: PHOTO_PATH });
  await prepareDraft(page);
  await getButton(page, "Draw").click();
  await expect(page.getByText("This photo can't be drawn.")).toBeVisible();

  await getButton(page, "Pick another photo").click();

  await expect(page.getByRole("heading", { name: "Today's photos" })).toBeVisible();
  expect(await listEntries(user)).toEqual([]);
});
