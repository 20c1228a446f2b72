import { pressButton } from "../support/accounts";
import { chooseCards, createDiary, listDailyEntries, setDate, TODAY } from "../support/diary";
import {
  expect,
  failRequests,
  holdRequests,
  openApp,
  setServerReachable,
  test
} from "../support/fixtures";
import { captureScreen } from "../support/screens";
import { captureFallbacks, captureLoading, captureWhenVisible } from "./capture";

const LONGEST_TITLE = "Wednesday marmalade with Grandma Wilhelm";
const LIST_URL = /\/api\/v1\/entries(\?|$)/;
const CALENDAR_URL = /\/api\/v1\/calendar\//;
const EXPORT_URL = /\/export\?size=print/;

test.use({ timezoneId: "UTC" });
test.beforeEach(({ page }) => setDate(page));

/** Six weeks with gaps, a day with two entries and the longest title, and a memory. */
function createFullDiary() {
  return createDiary([
    ...listDailyEntries(42).filter((_, index) => index % 5 !== 4),
    { date: "2027-01-08", title: LONGEST_TITLE },
    { date: "2027-01-08", title: "" },
    { date: "2026-01-11", title: "By the sea" }
  ]);
}

test("Home, the calendar and the poster of a full diary", async ({ page }) => {
  await failRequests(page, /cursor=/);
  await openApp(page, { user: await createFullDiary() });
  await captureWhenVisible(page, "home-full", "One year ago today");

  await expect(async () => {
    await page.getByTestId("diary-list").evaluate((list) => list.scrollBy(0, 10_000));
    await expect(page.getByText("Couldn't load older cards.")).toBeInViewport({ timeout: 500 });
  }).toPass();
  await captureScreen(page, "home-older-error");

  await page.getByRole("button", { name: /January 8, 3 entries/ }).click();
  await captureWhenVisible(page, "day-full", page.getByRole("heading", { name: "January 8" }));
  await pressButton(page, "Back");

  await page.getByRole("button", { name: /open calendar$/ }).click();
  await pressButton(page, "Previous month");
  await captureWhenVisible(page, "calendar-full", page.getByLabel(/December 31, 1 entry/));

  await page.getByRole("button", { name: /jump to a month$/ }).click();
  await captureWhenVisible(page, "calendar-jump", "Jump to a month");
  await page.getByRole("radio", { name: /^December/ }).click();

  await pressButton(page, "Print this month as a poster");
  await captureWhenVisible(page, "poster-full", "on one page");
  await pressButton(page, "Back");

  await pressButton(page, "Close calendar");
  await setServerReachable(page, false);
  await captureWhenVisible(page, "home-offline", "Offline.");
});

test("an empty diary", async ({ page }) => {
  await openApp(page);
  await captureWhenVisible(page, "home-empty", "No days yet — draw today's photo.");

  await pressButton(page, "Print cards");
  await captureWhenVisible(page, "print-empty", "No cards to print yet");
  await pressButton(page, "Back");

  await page.getByRole("button", { name: /open calendar$/ }).click();
  await captureWhenVisible(page, "calendar-empty", "No drawings this month.");

  await setServerReachable(page, false);
  await pressButton(page, "Previous month");
  await pressButton(page, "Previous month");
  await captureWhenVisible(page, "calendar-offline", "This month loads when");
});

test("a day and a month without drawings", async ({ page }) => {
  await captureFallbacks(page, {
    name: "day",
    pattern: /\/api\/v1\/entries\?.*date=/,
    openScreen: () => openApp(page, { path: "/days/2027-01-02" })
  });
  await captureWhenVisible(page, "day-empty", "Nothing was drawn on this day.");

  await captureFallbacks(page, {
    name: "poster",
    pattern: /\/api\/v1\/calendar\/.*2026-03/,
    openScreen: () => page.goto("/poster?month=2026-03")
  });
  await captureWhenVisible(page, "poster-empty", "No drawings in March 2026");
});

test("screens that were never loaded, offline", async ({ page }) => {
  await openApp(page);
  await expect(page.getByText("No days yet")).toBeVisible();
  await setServerReachable(page, false);

  await page.goto("/days/2027-01-02");
  await captureWhenVisible(page, "day-offline", "You're offline");

  await page.goto("/poster?month=2026-03");
  await captureWhenVisible(page, "poster-offline", "You're offline");
});

test("a diary that is loading", async ({ page }) => {
  await holdRequests(page, LIST_URL);
  await holdRequests(page, CALENDAR_URL);
  await openApp(page);
  await captureLoading(page, "home-loading");

  await page.getByRole("button", { name: /open calendar$/ }).click();
  await captureWhenVisible(page, "calendar-loading", "Close calendar");

  await pressButton(page, "Print cards");
  await captureLoading(page, "print-picker-loading");
});

test("a diary that fails to load", async ({ page }) => {
  await failRequests(page, LIST_URL);
  await failRequests(page, CALENDAR_URL);
  await openApp(page);
  await captureWhenVisible(page, "home-error", "Couldn't load your diary.");

  await page.getByRole("button", { name: /open calendar$/ }).click();
  await captureWhenVisible(page, "calendar-error", "Couldn't load this month.");

  await pressButton(page, "Print cards");
  await captureWhenVisible(
    page,
    "print-picker-error",
    page.getByRole("heading", { name: "Couldn't load this" })
  );

  await page.unrouteAll();
  await setServerReachable(page, false);
  await captureWhenVisible(
    page,
    "print-picker-offline",
    page.getByRole("heading", { name: "You're offline" })
  );
});

test("search", async ({ page }) => {
  await openApp(page, { user: await createFullDiary(), path: "/search" });
  await captureWhenVisible(page, "search-start", "Find a day");

  await captureFallbacks(page, {
    name: "search",
    pattern: /\/api\/v1\/entries\?.*search=/,
    openScreen: () => page.getByLabel("Search titles").fill("wa")
  });
  await captureWhenVisible(page, "search-results", "Window watch");

  await page.getByLabel("Search titles").fill("zebra");
  await captureWhenVisible(page, "search-empty", "No cards found");

  await setServerReachable(page, false);
  await page.getByLabel("Search titles").fill("lake");
  await captureWhenVisible(page, "search-offline", "You're offline");
});

test("a print sheet", async ({ page }) => {
  await openApp(page, { user: await createFullDiary(), path: "/print" });
  await chooseCards(page, 9);
  await page.getByRole("radio", { name: "A4" }).click();
  await captureWhenVisible(page, "print-preview", "9 cards on 1 page");

  await pressButton(page, "Change cards or copies");
  await page
    .getByRole("button", { name: /^More copies/ })
    .first()
    .click();
  await captureWhenVisible(page, "print-picker", "Preview 10 cards");

  await pressButton(page, "Preview 10 cards");
  await holdRequests(page, EXPORT_URL);
  await pressButton(page, "Print");
  await captureWhenVisible(page, "print-preparing", "Preparing page 1 of 2");
  await pressButton(page, "Cancel");

  await failRequests(page, EXPORT_URL);
  await pressButton(page, "Print");
  await captureWhenVisible(page, "print-error", "Couldn't make the PDF");
});

test("a print sheet without a plan", async ({ page }) => {
  const user = await createDiary([{ date: TODAY, title: LONGEST_TITLE }], {});
  await openApp(page, { user, path: `/print?entryId=${user.entries[0].id}` });
  await captureWhenVisible(page, "print-watermark", "prints carry a watermark");

  await setServerReachable(page, false);
  await captureWhenVisible(page, "print-offline", "Offline.");
});
