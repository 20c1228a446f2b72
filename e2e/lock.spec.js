import { expect, openApp, setAppState, test } from "./support/fixtures";

const getLockHeading = (page) => page.getByRole("heading", { name: "Your diary is locked" });
const acceptPrompt = (page) => page.once("dialog", (dialog) => dialog.accept());

test("a failed prompt at launch keeps the diary hidden", async ({ page }) => {
  await openApp(page, { device: { isLockEnabled: true } });

  await expect(getLockHeading(page)).toBeVisible();
  await expect(page.getByRole("tab", { name: "Diary" })).toBeHidden();
});

test("Unlock opens the diary after a successful prompt", async ({ page }) => {
  const firstPrompt = page.waitForEvent("dialog").then((dialog) => dialog.dismiss());
  await openApp(page, { device: { isLockEnabled: true } });
  await firstPrompt;

  acceptPrompt(page);
  await page.getByRole("button", { name: "Unlock" }).click();

  await expect(page.getByRole("tab", { name: "Diary" })).toBeVisible();
});

test("once the lock is turned on, leaving the app locks it", async ({ page }) => {
  await openApp(page, { path: "/settings/lock" });
  acceptPrompt(page);
  await page.getByRole("switch", { name: "Lock my diary" }).click();
  await expect(page.getByRole("switch", { name: "Lock my diary" })).toBeChecked();

  await setAppState(page, "background");

  await expect(getLockHeading(page)).toBeVisible();
});

test("removing the phone's passcode does not lock the owner out", async ({ page }) => {
  await openApp(page, {
    device: { isLockEnabled: true },
    storage: { "crayday.dev.hasPasscode": "false" }
  });

  await expect(page.getByRole("tab", { name: "Diary" })).toBeVisible();
});
