import { randomUUID } from "node:crypto";
import {
  createEntitlement,
  createUsedAccount,
  createUsedGuest,
  fillFields,
  getVisibleText,
  openTab,
  pressButton,
  setStoreEntitlement,
  setStoreOutcome,
  submitSignIn
} from "../support/accounts";
import { callApi, createAccount } from "../support/api";
import { createEntries } from "../support/devApi";
import { getToday } from "../support/entries";
import {
  expect,
  failRequests,
  holdRequests,
  openApp,
  setAppState,
  setServerReachable,
  test
} from "../support/fixtures";
import { captureFallbacks, captureLoading, captureWhenVisible, UNRETRIED_FAILURE } from "./capture";

async function openQuota(page, user) {
  await openApp(page, { user });
  await expect(getVisibleText(page, /^0 .*left/)).toBeVisible();
  await pressButton(page, "New entry");
}

test("a guest's account, the sign-up gate and the sign-in forms", async ({ page }) => {
  await openQuota(page, await createUsedGuest("First day"));
  await captureWhenVisible(page, "accounts-quota-guest", "Sign up to keep drawing");
  await pressButton(page, "Sign up");
  await captureWhenVisible(page, "accounts-sign-up", "Make it your diary");
  await fillFields(page, { Email: "mina@", Password: "short" });
  await pressButton(page, "Create account");
  await captureWhenVisible(page, "accounts-sign-up-invalid", "Enter a name.");

  await pressButton(page, "Sign in");
  await captureWhenVisible(page, "accounts-sign-in", "Welcome back");
  await submitSignIn(page, { email: "nobody@example.com", password: "incorrect" });
  await captureWhenVisible(page, "accounts-sign-in-refused", "don't match");
  await pressButton(page, "Forgot your password?");
  await captureWhenVisible(page, "accounts-reset-email", "Send code");
  await pressButton(page, "Send code");
  await fillFields(page, { Code: "123456", "New password": "amber-river-77" });
  await pressButton(page, "Save and sign in");
  await captureWhenVisible(page, "accounts-reset-code-refused", "wrong or has expired");
  await pressButton(page, "Back");
  await pressButton(page, "Back");
  await setServerReachable(page, false);
  await captureWhenVisible(page, "accounts-sign-in-offline", "Connect to continue.");
  await setServerReachable(page, true);

  await pressButton(page, "Close");
  await openTab(page, "Account");
  await captureWhenVisible(page, "accounts-account-guest", "Not signed in");
  await pressButton(page, "Delete my data");
  await captureWhenVisible(page, "accounts-delete-guest", "can't be undone");
  await pressButton(page, "Delete everything");
  await captureWhenVisible(page, "accounts-delete-guest-dialog", "Delete your diary?");
  await pressButton(page, "Delete");
  await expect(getVisibleText(page, "No days yet")).toBeVisible();
  await openTab(page, "Account");
  await pressButton(page, "Export my diary");
  await captureWhenVisible(page, "accounts-export-empty", "Nothing to export yet");
});

test("plans, for a member without one", async ({ page }) => {
  await openQuota(page, await createUsedAccount());
  await captureWhenVisible(page, "accounts-quota-no-plan", "Pick a plan to keep drawing");
  await pressButton(page, "See plans");
  await captureWhenVisible(page, "accounts-plans", "Get Premium");
  await pressButton(page, "Restore");
  await captureWhenVisible(page, "accounts-plans-nothing-to-restore", "no subscription to restore");
  await setStoreOutcome(page, "failed");
  await pressButton(page, "Get Premium");
  await captureWhenVisible(page, "accounts-plans-failed", "couldn't finish");
  await pressButton(page, "Close");

  await openTab(page, "Account");
  await captureWhenVisible(page, "accounts-account-no-plan", "See plans");

  await setStoreOutcome(page, "unavailable");
  await page.goto("/plans");
  await captureWhenVisible(page, "accounts-plans-unavailable", "aren't available yet");
});

test("plans while they load and fail", async ({ page }) => {
  await captureFallbacks(page, {
    name: "accounts-plans",
    pattern: "**/api/v1/me",
    openScreen: () => openApp(page, { path: "/plans" })
  });
  await captureWhenVisible(page, "accounts-plans-guest", "Sign up to get Premium");
});

test("a Basic user at the limit, with the longest name", async ({ page }) => {
  const user = await createUsedAccount({ plan: "basic", entriesUsed: 4 });
  await callApi(user, "PATCH", "/me", { display_name: "W".repeat(30) });
  const email = `${"long.address.".repeat(4)}${user.email}`;
  await callApi(user, "PUT", "/me/email", { email, password: user.password });
  await openQuota(page, user);
  await captureWhenVisible(page, "accounts-quota-basic", "Keep going with Premium");
  await pressButton(page, "See Premium");
  await captureWhenVisible(page, "accounts-plans-subscribed", "Your plan");
  await setServerReachable(page, false);
  await captureWhenVisible(page, "accounts-plans-offline", "Connect to buy a plan.");
  await pressButton(page, "Close");
  await openTab(page, "Account");
  await captureWhenVisible(page, "accounts-account-offline-longest", "0 of 4 diaries left");
  await pressButton(page, /edit profile/);
  await captureWhenVisible(page, "accounts-profile-longest", "Change password");
});

test("a Premium user at the limit, then renewed", async ({ page }) => {
  await openQuota(page, await createUsedAccount({ plan: "premium", entriesUsed: 30 }));
  await captureWhenVisible(page, "accounts-quota-premium", "That's all 30 for this month");
  await setStoreEntitlement(page, createEntitlement({ plan: "premium", endDay: 31 }));
  await setAppState(page, "background");
  await setAppState(page, "active");
  await captureWhenVisible(page, "accounts-quota-renewed", "You have 30 of 30 left this month.");
});

test("signing out with an unsent edit", async ({ page }) => {
  const entryId = randomUUID();
  const queue = { state: { titles: { [entryId]: "Walk home" } }, version: 0 };
  const storage = { "crayday.titleQueue": JSON.stringify(queue) };
  await holdRequests(page, `**/entries/${entryId}`);
  await openApp(page, { user: await createAccount(), path: "/account", storage });
  await pressButton(page, "Sign out");
  await captureWhenVisible(page, "accounts-sign-out-unsent", "1 unsent title edit");
});

test("a subscriber's account, profile and deletion", async ({ page }) => {
  const user = await createUsedAccount({ plan: "premium", entriesUsed: 6 });
  const album = await callApi(user, "POST", "/albums", { id: randomUUID(), name: "Family" });
  const { code } = await callApi(user, "POST", `/albums/${album.id}/invites`);
  await callApi(await createAccount(), "POST", `/invites/${code}/accept`);
  await openApp(page, { user, path: "/account", device: { isReminderEnabled: true } });
  await captureWhenVisible(page, "accounts-account", "24 of 30 diaries");
  await pressButton(page, "Sign out");
  await captureWhenVisible(page, "accounts-sign-out", "Sign out?");
  await pressButton(page, "Cancel");
  await pressButton(page, "Delete account");
  await captureWhenVisible(page, "accounts-delete", "“Family”");
  await pressButton(page, "Back");

  await pressButton(page, /edit profile/);
  await pressButton(page, /^Name/);
  await captureWhenVisible(page, "accounts-change-name", "Change name");
  await pressButton(page, "Back");
  await pressButton(page, /^Email/);
  await captureWhenVisible(page, "accounts-change-email", "Change email");
  await pressButton(page, "Back");
  await pressButton(page, "Change password");
  await fillFields(page, { "Current password": "incorrect", "New password": "amber-river-77" });
  await pressButton(page, "Save");
  await captureWhenVisible(page, "accounts-change-password-refused", "isn't your current password");
});

test("the account and its quota while they load, fail and are revoked", async ({ page }) => {
  const user = await createAccount();
  await holdRequests(page, "**/api/v1/me");
  await openApp(page, { user, path: "/account" });
  await captureWhenVisible(page, "accounts-account-loading", "Daily reminder");

  await page.goto("/quota");
  await captureLoading(page, "accounts-quota-loading");

  await failRequests(page, "**/api/v1/me", UNRETRIED_FAILURE);
  await page.reload();
  await captureWhenVisible(page, "accounts-quota-error", "Couldn't load this");
  await pressButton(page, "Close");
  await openTab(page, "Account");
  await captureWhenVisible(page, "accounts-account-error", "Couldn't load your account.");

  await callApi(user, "POST", "/auth/sign-out");
  await pressButton(page, "Export my diary");
  await captureWhenVisible(page, "accounts-sign-in-revoked", "You were signed out");
});

test("export", async ({ page }) => {
  const user = await createAccount();
  await createEntries(user.access, Array(12).fill({ date: getToday() }));
  await captureFallbacks(page, {
    name: "accounts-export",
    pattern: "**/me/export/summary",
    openScreen: () => openApp(page, { user, path: "/settings/export" })
  });
  await captureWhenVisible(page, "accounts-export", "12 entries");

  await holdRequests(page, "**/me/export");
  await pressButton(page, "Export");
  await captureWhenVisible(page, "accounts-export-progress", "Keep this screen open.");
  await pressButton(page, "Cancel");
  await failRequests(page, "**/me/export");
  await pressButton(page, "Export");
  await captureWhenVisible(page, "accounts-export-failed", "didn't finish");
  await setServerReachable(page, false);
  await captureWhenVisible(page, "accounts-export-offline", "Connect to export.");
  await page.unroute("**/me/export");
  await setServerReachable(page, true);
  await pressButton(page, "Try again");
  await captureWhenVisible(page, "accounts-export-ready", "Your diary is ready");
});
