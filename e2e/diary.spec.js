import { randomUUID } from "node:crypto";
import { callApi } from "./support/api";
import { addDays, createDiary, listDailyEntries, setDate, TODAY } from "./support/diary";
import { prepareDraft } from "./support/entries";
import {
  expect,
  holdRequests,
  openApp,
  setServerReachable,
  test,
  waitForStoredCache
} from "./support/fixtures";

test.use({ timezoneId: "UTC" });
test.beforeEach(({ page }) => setDate(page));

const getTiles = (page) => page.getByRole("button", { name: /, \w+ \d+, \d{4}$/ });

function waitForPinnedImages(page, imageCount) {
  const countImages = () =>
    page.evaluate(async () => (await (await caches.open("offline-images")).keys()).length);
  return expect.poll(countImages).toBe(imageCount);
}

function expectLoadedImage(container) {
  const getWidth = () =>
    container
      .locator("img")
      .first()
      .evaluate((image) => image.naturalWidth);
  return expect.poll(getWidth).toBeGreaterThan(0);
}

test("scrolling loads older pages and renders only nearby cards", async ({ page }) => {
  const entries = [...listDailyEntries(99), { date: "2025-05-05", title: "The first day" }];
  await openApp(page, { user: await createDiary(entries) });

  await expect(async () => {
    await page.getByTestId("diary-list").evaluate((list) => list.scrollBy(0, 3000));
    await expect(page.getByText("The first day")).toBeInViewport({ timeout: 200 });
  }).toPass();

  expect(await getTiles(page).count()).toBeLessThanOrEqual(20);
});

test("Home shows from the cache before any request returns", async ({ page }) => {
  await openApp(page, { user: await createDiary(listDailyEntries(2)) });
  await waitForStoredCache(page, "Window watch");
  await holdRequests(page, "**/api/v1/**");

  await page.reload();

  await expect(getTiles(page)).toHaveText([/One stick, two dogs/, /Window watch/]);
});

test("acceptance 10: offline, Home loads from the cache and Draw is disabled", async ({ page }) => {
  await openApp(page, { user: await createDiary(listDailyEntries(2)) });
  await waitForStoredCache(page, "Window watch");
  await waitForStoredCache(page, "Soft Wash");
  await setServerReachable(page, false);

  await page.reload();
  await expect(getTiles(page)).toHaveCount(2);
  await expect(page.getByRole("status")).toContainText("Offline");

  await page.getByRole("button", { name: "New entry" }).click();
  await prepareDraft(page);
  await expect(page.getByRole("button", { name: "Draw", exact: true })).toBeDisabled();
  await expect(page.getByRole("status").filter({ visible: true })).toContainText("Offline");
});

test("offline after three days, Home and albums show their images", async ({ page }) => {
  const user = await createDiary(listDailyEntries(1));
  const album = await callApi(user, "POST", "/albums", { id: randomUUID(), name: "Family" });
  await callApi(user, "POST", `/albums/${album.id}/cards`, { entry_id: user.entries[0].id });
  await openApp(page, { user });
  await waitForStoredCache(page, `["albums","${album.id}","cards"]`);
  await waitForPinnedImages(page, 2);
  await setServerReachable(page, false);
  await setDate(page, addDays(TODAY, 3));

  await page.reload();
  await expectLoadedImage(getTiles(page));

  await page.getByRole("tab", { name: "Albums" }).click();
  await page.getByRole("button", { name: /^Family/ }).click();
  await expectLoadedImage(page.getByRole("button", { name: /^One stick, two dogs/ }));
});

test("a card from a year ago today shows as a memory and opens", async ({ page }) => {
  const user = await createDiary([{ date: "2026-01-11", title: "By the sea" }]);
  await openApp(page, { user });

  await page.getByRole("button", { name: /^One year ago today: By the sea/ }).click();

  await expect(page).toHaveURL(`/entries/${user.entries[0].id}`);
});

test.describe("search", () => {
  test.beforeEach(async ({ page }) => {
    const styles = await callApi(null, "GET", "/styles");
    const crayonStyleId = styles.find((style) => style.family === "crayon").id;
    const user = await createDiary([
      { date: TODAY, title: "Café Ångström", styleId: "soft_wash" },
      { date: TODAY, title: "한강 산책", styleId: crayonStyleId }
    ]);
    await openApp(page, { user, path: "/search" });
  });

  test("finds titles in any script, ignoring case and accents", async ({ page }) => {
    await page.getByLabel("Search titles").fill("CAFE ang");
    await expect(getTiles(page)).toHaveText([/Café Ångström/]);

    await page.getByLabel("Search titles").fill("산책");
    await expect(getTiles(page)).toHaveText([/한강 산책/]);
  });

  test("finds the cards of a style family", async ({ page }) => {
    await page.getByRole("radio", { name: "Crayon" }).click();

    await expect(getTiles(page)).toHaveText([/한강 산책/]);
  });
});
