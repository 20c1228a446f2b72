import {
  createSubscriber,
  formatLongDate,
  getButton,
  getToday,
  listEntries,
  prepareDraft,
  waitForEntryDetail
} from "./support/entries";
import { expect, openApp, test } from "./support/fixtures";

// The server keeps the real time, so each test moves the phone's clock within a real "today".

async function drawDraft(page, user) {
  await getButton(page, "Draw").click();
  await waitForEntryDetail(page);
  const [entry] = await listEntries(user);
  return entry;
}

test.describe("in Auckland", () => {
  test.use({ timezoneId: "Pacific/Auckland" });

  test("an entry keeps its date in Los Angeles", async ({ page, browser }) => {
    const date = getToday("Pacific/Auckland");
    const user = await createSubscriber();
    await page.clock.setSystemTime(`${date}T09:00+13:00`);
    await openApp(page, { user, path: "/new/photo" });
    await prepareDraft(page);
    const entry = await drawDraft(page, user);

    const distantPage = await browser.newPage({ timezoneId: "America/Los_Angeles" });
    await openApp(distantPage, { user, path: `/entries/${entry.id}` });

    expect(entry.date).toBe(date);
    await expect(distantPage.getByRole("img", { name: /^Drawing, / })).toContainText(
      formatLongDate(date)
    );
    await distantPage.close();
  });
});

test.describe("in Seoul", () => {
  test.use({ timezoneId: "Asia/Seoul" });

  test("a photo at 00:10 is accepted under the local date", async ({ page }) => {
    const date = getToday("Asia/Seoul");
    const user = await createSubscriber();
    await page.clock.setSystemTime(`${date}T00:10+09:00`);
    await openApp(page, { user, path: "/new/photo" });
    await prepareDraft(page);

    expect((await drawDraft(page, user)).date).toBe(date);
  });

  test("a photo picked at 23:58 is drawn at 00:02 under its own date, and the strip moves on", async ({
    page
  }) => {
    const date = getToday("Asia/Seoul");
    const pickTime = Date.parse(`${date}T23:58+09:00`);
    const user = await createSubscriber();
    await page.clock.setSystemTime(pickTime);
    await openApp(page, { user, path: "/new/photo" });
    await prepareDraft(page);

    await page.clock.setSystemTime(pickTime + 4 * 60_000);

    expect((await drawDraft(page, user)).date).toBe(date);
    await getButton(page, "Back").click();
    const days = page.getByRole("group", { name: "Last seven days" }).getByLabel(/day, /);
    await expect(days.nth(-2)).toHaveAccessibleName(/, 1 entry$/);
    await expect(days.last()).toHaveAccessibleName(/^Today, /);
  });
});
