import { createDiary, listDailyEntries, setDate, TODAY } from "./support/diary";
import { expect, openApp, test } from "./support/fixtures";
import { readPdfText, savePdf } from "./support/pdf";

test.use({ timezoneId: "UTC" });

const getMonthGrid = (page) => page.getByRole("group", { name: "Days of the month" });
const getMonthButton = (page) => page.getByRole("button", { name: /jump to a month$/ });

async function openCalendar(page, entries, today = TODAY) {
  const user = await createDiary(entries);
  await setDate(page, today);
  await openApp(page, { user });
  await page.getByRole("button", { name: /open calendar$/ }).click();
}

async function swipeMonthGrid(page, distance) {
  const { x, y, width, height } = await getMonthGrid(page).boundingBox();
  const start = { x: x + width / 2, y: y + height / 2 };
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x + distance, start.y, { steps: 6 });
  await page.mouse.up();
}

test("a day with two drawings lists both", async ({ page }) => {
  await openCalendar(page, [
    { date: "2027-01-05", title: "Morning" },
    { date: "2027-01-05", title: "Evening" },
    { date: "2027-01-06", title: "Next day" }
  ]);

  await page.getByRole("button", { name: "Tuesday, January 5, 2 entries" }).click();

  await expect(page.getByRole("button", { name: /, 2027$/ })).toHaveCount(2);
});

test("swiping moves between months", async ({ page }) => {
  await openCalendar(page, listDailyEntries(1));

  await swipeMonthGrid(page, 140);
  await expect(getMonthButton(page)).toHaveText("December 2026");

  await getMonthGrid(page).hover();
  await swipeMonthGrid(page, -140);
  await expect(getMonthButton(page)).toHaveText("January 2027");
});

test("the month picker jumps to a month of another year", async ({ page }) => {
  await openCalendar(page, [{ date: "2025-03-02" }]);

  await getMonthButton(page).click();
  await page.getByRole("button", { name: "Previous year" }).click();
  await page.getByRole("button", { name: "Previous year" }).click();
  await page.getByRole("radio", { name: "March 2025, 1 card" }).click();

  await expect(page.getByRole("button", { name: "Sunday, March 2, 1 entry" })).toBeVisible();
});

test("the strip moves to the new day at midnight", async ({ page }) => {
  await page.clock.install({ time: `${TODAY}T23:58:00Z` });
  await openApp(page);
  await expect(page.getByLabel(/^Today, Monday, January 11/)).toBeVisible();

  await page.clock.fastForward("04:00");

  await expect(page.getByLabel(/^Today, Tuesday, January 12/)).toBeVisible();
});

for (const { locale, weekdays } of [
  { locale: "en-US", weekdays: /^SunMon/ },
  { locale: "en-GB", weekdays: /^MonTue/ }
]) {
  test.describe(`on a device set to ${locale}`, () => {
    test.use({ locale });

    test("the week starts on the device's first day", async ({ page }) => {
      await openCalendar(page, []);

      await expect(getMonthGrid(page)).toHaveText(weekdays);
    });
  });
}

test.describe("in Europe/Berlin", () => {
  test.use({ timezoneId: "Europe/Berlin" });

  test("October 2027, with its 25-hour day, has 31 distinct days", async ({ page }) => {
    await openCalendar(page, [], "2027-10-31");

    await expect(getMonthGrid(page).getByRole("img")).toHaveText(
      Array.from({ length: 31 }, (_, index) => String(index + 1))
    );
  });
});

for (const timezoneId of ["Pacific/Auckland", "America/Los_Angeles"]) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test("an entry keeps its date in the calendar, on the card and in the PDF", async ({
      page
    }) => {
      await openCalendar(page, [{ date: "2027-01-11", title: "Quiet lake" }]);

      await page.getByRole("button", { name: /Monday, January 11, 1 entry$/ }).click();
      await expect(page.getByRole("img", { name: "Quiet lake, January 11, 2027" })).toBeVisible();
      await page.getByRole("button", { name: "Print", exact: true }).click();
      await expect(page.getByText("1 card on 1 page")).toBeVisible();

      expect(readPdfText(await savePdf(page))).toContain("Jan 11, 2027");
    });
  });
}
