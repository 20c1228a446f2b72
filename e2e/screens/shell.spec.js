import { expect, openApp, test } from "../support/fixtures";
import { captureScreen } from "../support/screens";

test("splash", async ({ page }) => {
  await openApp(page, { storage: { "crayday.dev.isStartupPaused": "true" } });
  await expect(page.getByRole("progressbar", { name: "Opening Crayday" })).toBeVisible();
  await captureScreen(page, "splash");
});

test("crash", async ({ page }) => {
  await openApp(page, { storage: { "crayday.session": "not JSON" } });
  await expect(page.getByText("Something went wrong")).toBeVisible();
  await captureScreen(page, "crash");
});

test("onboarding", async ({ page }) => {
  await page.goto("/");
  await expect(page.getByRole("heading", { name: "One photo a day" })).toBeVisible();
  await captureScreen(page, "onboarding-1");

  await page.getByRole("button", { name: "Next" }).click();
  await expect(page.getByRole("heading", { name: "53 styles" })).toBeInViewport({ ratio: 1 });
  await captureScreen(page, "onboarding-2");

  await page.getByRole("button", { name: "Skip" }).click();
  await expect(page.getByRole("button", { name: "Make today's drawing" })).toBeVisible();
  await captureScreen(page, "onboarding-3");
});

test("unknown link", async ({ page }) => {
  await openApp(page, { path: "/unknown" });
  await expect(page.getByText("This link leads nowhere")).toBeVisible();
  await captureScreen(page, "not-found");
});

test("reminder", async ({ page }) => {
  await openApp(page, { path: "/settings/reminder" });
  const toggle = page.getByRole("switch", { name: "Remind me" });
  await toggle.click();
  await expect(page.getByLabel("Reminder time")).toBeVisible();
  await captureScreen(page, "reminder-on");

  await toggle.click();
  await page.evaluate(() => localStorage.setItem("crayday.dev.notifications", "denied"));
  await toggle.click();
  await expect(page.getByText("Notifications are turned off for Crayday.")).toBeVisible();
  await captureScreen(page, "reminder-denied");
});

test("app lock without a passcode", async ({ page }) => {
  await openApp(page, { path: "/settings/lock", storage: { "crayday.dev.hasPasscode": "false" } });
  await page.getByRole("switch", { name: "Lock my diary" }).click();
  await expect(page.getByText("Set a passcode on this phone first")).toBeVisible();
  await captureScreen(page, "lock-no-passcode");
});

test("locked", async ({ page }) => {
  await openApp(page, { device: { isLockEnabled: true } });
  await expect(page.getByText("Your diary is locked")).toBeVisible();
  await captureScreen(page, "lock-locked");
});
