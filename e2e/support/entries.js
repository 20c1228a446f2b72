import { API_URL, callApi, createAccount } from "./api";
import { createEntries, setDrawingOutcome } from "./devApi";
import { expect, openApp } from "./fixtures";

export const getButton = (page, name) => page.getByRole("button", { name, exact: true });

/** Returns the `storage` option of `openApp` that sets up dev/browserPhotoLibrary.js. */
export function createLibraryStorage(settings) {
  return { "crayday.dev.photoLibrary": JSON.stringify(settings) };
}

/** Returns the current ISO date in `timeZone`, or in the test's own time zone. */
export function getToday(timeZone) {
  return new Date().toLocaleDateString("en-CA", { timeZone });
}

export function formatLongDate(isoDate) {
  return new Date(isoDate).toLocaleDateString("en-US", { dateStyle: "long", timeZone: "UTC" });
}

/** Creates a subscriber whose jobs go to the fake drawing backend. */
export async function createSubscriber({ plan = "basic", outcome = "success" } = {}) {
  const user = await createAccount({ plan });
  await setDrawingOutcome(user.access, outcome);
  return user;
}

/** Gives `user` a ready entry of today and opens it. Returns the entry's id. */
export async function openNewEntry(page, user, { access = "full", ...entry } = {}) {
  const [{ id }] = await createEntries(user.access, [{ date: getToday(), ...entry }]);
  await openApp(page, { user, path: `/entries/${id}`, storage: createLibraryStorage({ access }) });
  return id;
}

export async function chooseFirstPhoto(page) {
  await page.getByRole("radio", { name: /^Photo 1 of/ }).click();
  await getButton(page, "Choose a style").click();
}

/** Goes from the photo grid to the title screen, with the first photo and the first style. */
export async function prepareDraft(page) {
  await chooseFirstPhoto(page);
  await getButton(page, "Use Soft Wash").click();
}

export async function waitForEntryDetail(page) {
  // The real engine shares the processors with the other tests' browsers.
  await expect(getButton(page, "Save to photos")).toBeVisible({ timeout: 90_000 });
}

export async function renameEntry(page, title) {
  await getButton(page, "Edit title").click();
  await page.getByRole("textbox", { name: "Title" }).fill(title);
  await getButton(page, "Save title").click();
}

export async function listEntries(user) {
  return (await callApi(user, "GET", "/entries")).results;
}

/** Returns the bytes behind a server-relative image path. */
export async function downloadImage(user, path) {
  const headers = { Authorization: `Bearer ${user.access}` };
  return Buffer.from(await (await fetch(new URL(path, API_URL), { headers })).arrayBuffer());
}

/** Returns the album of each drawing that the app saved since the page loaded, or null. */
export function listSavedAlbums(page) {
  return page.evaluate(() =>
    window.savedImages.filter((image) => image.bytes).map((image) => image.album)
  );
}

/** Whether the first saved image differs clearly from the drawing in its bottom right quarter. */
export function hasSavedWatermark(page, drawingBytes) {
  return page.evaluate(async (drawingBase64) => {
    const readCorner = async (blob) => {
      const image = await createImageBitmap(blob);
      const [width, height] = [image.width / 2, image.height / 2];
      const context = new OffscreenCanvas(width, height).getContext("2d");
      context.drawImage(image, -width, -height);
      return context.getImageData(0, 0, width, height).data;
    };
    const saved = await readCorner(new Blob([window.savedImages[0].bytes]));
    const drawing = await readCorner(await (await fetch(`data:;base64,${drawingBase64}`)).blob());
    return saved.filter((value, index) => Math.abs(value - drawing[index]) > 40).length > 1000;
  }, drawingBytes.toString("base64"));
}

/** Lets the first POST to `pattern` reach the server, and drops its reply. */
export async function dropFirstReply(page, pattern) {
  let isDropped = false;
  await page.route(pattern, async (route) => {
    if (isDropped || route.request().method() !== "POST") return route.fallback();
    isDropped = true;
    await route.fetch();
    return route.abort("connectionreset");
  });
}
