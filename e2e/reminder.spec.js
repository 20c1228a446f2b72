import { createAccount } from "./support/api";
import { createEntries, setUsage } from "./support/devApi";
import { expect, openApp, test } from "./support/fixtures";

test.use({ timezoneId: "UTC" });

const TODAY = new Date().toISOString().slice(0, 10);
const TOMORROW = new Date(Date.now() + 86_400_000).toISOString().slice(0, 10);

/** Returns the scheduled instants, or null before the app has written a schedule. */
function getSchedule(page) {
  return page.evaluate(() => JSON.parse(localStorage.getItem("crayday.dev.reminders")));
}

const getFirstReminder = async (page) => (await getSchedule(page))?.[0];

test.beforeEach(({ page }) => page.clock.install({ time: new Date(`${TODAY}T06:00:00Z`) }));

test("turning the reminder on schedules the chosen time", async ({ page }) => {
  await openApp(page, { path: "/settings/reminder" });

  await page.getByRole("switch", { name: "Remind me" }).click();
  await page.getByLabel("Reminder time").fill("19:15");

  await expect.poll(() => getFirstReminder(page)).toBe(`${TODAY}T19:15:00.000Z`);
});

test("turning the reminder off cancels the schedule", async ({ page }) => {
  await openApp(page, { path: "/settings/reminder", device: { isReminderEnabled: true } });
  await expect.poll(() => getFirstReminder(page)).toBeDefined();

  await page.getByRole("switch", { name: "Remind me" }).click();

  await expect.poll(() => getSchedule(page)).toEqual([]);
});

test("a day that is already drawn gets no reminder", async ({ page }) => {
  const user = await createAccount({ plan: "basic" });
  await createEntries(user.access, [{ date: TODAY }]);

  await openApp(page, { user, device: { isReminderEnabled: true } });

  await expect.poll(() => getFirstReminder(page)).toBe(`${TOMORROW}T20:30:00.000Z`);
});

test("there is no reminder once the free drawing is used", async ({ page }) => {
  const user = await createAccount();
  await setUsage(user.access, { freeDrawingUsed: true });

  await openApp(page, { user, device: { isReminderEnabled: true } });

  await expect.poll(() => getSchedule(page)).toEqual([]);
});
