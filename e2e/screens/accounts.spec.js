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
  submitSignIn,
  TODAY
} from "../support/accounts";
import { callApi, createAccount } from "../support/api";
import { createEntries } from "../support/devApi";
import {
  expect,
  failRequests,
  holdRequests,
  openApp,
  setAppState,
  setServerReachable,
  test
} from "../support/fixtures";
import { captureScreen } from "../support/screens";

/** Captures the screen as `accounts-NAME` once it shows `text`. */
async function captureWithText(page, text, name) {
  await expect(getVisibleText(page, text).first()).toBeVisible();
  await captureScreen(page, `accounts-${name}`);
}

async function openQuota(page, user) {
  await openApp(page, { user });
  await expect(getVisibleText(page, /^0 .*left/)).toBeVisible();
  await pressButton(page, "New entry");
}

test("a guest's account, the sign-up gate and the sign-in forms", async ({ page }) => {
  await openQuota(page, await createUsedGuest("First day"));
  await captureWithText(page, "Sign up to keep drawing", "quota-guest");
  await pressButton(page, "Sign up");
  await captureWithText(page, "Make it your diary", "sign-up");
  await fillFields(page, { Email: "mina@", Password: "short" });
  await pressButton(page, "Create account");
  await captureWithText(page, "Enter a name.", "sign-up-invalid");

  await pressButton(page, "Sign in");
  await captureWithText(page, "Welcome back", "sign-in");
  await submitSignIn(page, { email: "nobody@example.com", password: "incorrect" });
  await captureWithText(page, "don't match", "sign-in-refused");
  await pressButton(page, "Forgot your password?");
  await captureWithText(page, "Send code", "reset-email");
  await pressButton(page, "Send code");
  await fillFields(page, { Code: "123456", "New password": "amber-river-77" });
  await pressButton(page, "Save and sign in");
  await captureWithText(page, "wrong or has expired", "reset-code-refused");
  await pressButton(page, "Back");
  await pressButton(page, "Back");
  await setServerReachable(page, false);
  await captureWithText(page, "Connect to continue.", "sign-in-offline");
  await setServerReachable(page, true);

  await pressButton(page, "Close");
  await openTab(page, "Account");
  await captureWithText(page, "Not signed in", "account-guest");
  await pressButton(page, "Delete my data");
  await captureWithText(page, "can't be undone", "delete-guest");
  await pressButton(page, "Delete everything");
  await captureWithText(page, "Delete your diary?", "delete-guest-dialog");
  await pressButton(page, "Delete");
  await expect(getVisibleText(page, "No days yet")).toBeVisible();
  await openTab(page, "Account");
  await pressButton(page, "Export my diary");
  await captureWithText(page, "Nothing to export yet", "export-empty");
});

test("plans, for a member without one", async ({ page }) => {
  await openQuota(page, await createUsedAccount());
  await captureWithText(page, "Pick a plan to keep drawing", "quota-no-plan");
  await pressButton(page, "See plans");
  await captureWithText(page, "Get Premium", "plans");
  await pressButton(page, "Restore");
  await captureWithText(page, "no subscription to restore", "plans-nothing-to-restore");
  await setStoreOutcome(page, "failed");
  await pressButton(page, "Get Premium");
  await captureWithText(page, "couldn't finish", "plans-failed");
  await pressButton(page, "Close");

  await openTab(page, "Account");
  await captureWithText(page, "See plans", "account-no-plan");

  await setStoreOutcome(page, "unavailable");
  await page.goto("/plans");
  await captureWithText(page, "aren't available yet", "plans-unavailable");
});

test("a Basic user at the limit, with the longest name", async ({ page }) => {
  const user = await createUsedAccount({ plan: "basic", entriesUsed: 4 });
  await callApi(user, "PATCH", "/me", { display_name: "W".repeat(30) });
  const email = `${"long.address.".repeat(4)}${user.email}`;
  await callApi(user, "PUT", "/me/email", { email, password: user.password });
  await openQuota(page, user);
  await captureWithText(page, "Keep going with Premium", "quota-basic");
  await pressButton(page, "See Premium");
  await captureWithText(page, "Your plan", "plans-subscribed");
  await setServerReachable(page, false);
  await captureWithText(page, "Connect to buy a plan.", "plans-offline");
  await pressButton(page, "Close");
  await openTab(page, "Account");
  await captureWithText(page, "0 of 4 diaries left", "account-offline-longest");
  await pressButton(page, /edit profile/);
  await captureWithText(page, "Change password", "profile-longest");
});

test("a Premium user at the limit, then renewed", async ({ page }) => {
  await openQuota(page, await createUsedAccount({ plan: "premium", entriesUsed: 30 }));
  await captureWithText(page, "That's all 30 for this month", "quota-premium");
  await setStoreEntitlement(page, createEntitlement({ plan: "premium", endDay: 31 }));
  await setAppState(page, "background");
  await setAppState(page, "active");
  await captureWithText(page, "You have 30 of 30 left this month.", "quota-renewed");
});

test("a subscriber's account, profile and deletion", async ({ page }) => {
  const user = await createUsedAccount({ plan: "premium", entriesUsed: 6 });
  const album = await callApi(user, "POST", "/albums", { id: randomUUID(), name: "Family" });
  const { code } = await callApi(user, "POST", `/albums/${album.id}/invites`);
  await callApi(await createAccount(), "POST", `/invites/${code}/accept`);
  await openApp(page, { user, path: "/account", device: { isReminderEnabled: true } });
  await captureWithText(page, "24 of 30 diaries", "account");
  await pressButton(page, "Sign out");
  await captureWithText(page, "Sign out?", "sign-out");
  await pressButton(page, "Cancel");
  await pressButton(page, "Delete account");
  await captureWithText(page, "“Family”", "delete");
  await pressButton(page, "Back");

  await pressButton(page, /edit profile/);
  await pressButton(page, /^Name/);
  await captureWithText(page, "Change name", "change-name");
  await pressButton(page, "Back");
  await pressButton(page, /^Email/);
  await captureWithText(page, "Change email", "change-email");
  await pressButton(page, "Back");
  await pressButton(page, "Change password");
  await fillFields(page, { "Current password": "incorrect", "New password": "amber-river-77" });
  await pressButton(page, "Save");
  await captureWithText(page, "isn't your current password", "change-password-refused");
});

test("the account while it loads, fails and is revoked", async ({ page }) => {
  const user = await createAccount();
  await holdRequests(page, "**/api/v1/me");
  await openApp(page, { user, path: "/account" });
  await captureWithText(page, "Daily reminder", "account-loading");

  await failRequests(page, "**/api/v1/me", { status: 400, code: "bad_request" });
  await page.reload();
  await captureWithText(page, "Couldn't load your account.", "account-error");

  await callApi(user, "POST", "/auth/sign-out");
  await pressButton(page, "Export my diary");
  await captureWithText(page, "You were signed out", "sign-in-revoked");
});

test("export", async ({ page }) => {
  const user = await createAccount();
  await createEntries(user.access, Array(12).fill({ date: TODAY }));
  await holdRequests(page, "**/me/export/summary");
  await openApp(page, { user, path: "/settings/export" });
  await captureWithText(page, "Export my diary", "export-loading");
  await page.unroute("**/me/export/summary");
  await page.reload();
  await captureWithText(page, "12 entries", "export");

  await holdRequests(page, "**/me/export");
  await pressButton(page, "Export");
  await captureWithText(page, "Keep this screen open.", "export-progress");
  await pressButton(page, "Cancel");
  await failRequests(page, "**/me/export");
  await pressButton(page, "Export");
  await captureWithText(page, "didn't finish", "export-failed");
  await setServerReachable(page, false);
  await captureWithText(page, "Connect to export.", "export-offline");
  await page.unroute("**/me/export");
  await setServerReachable(page, true);
  await pressButton(page, "Try again");
  await captureWithText(page, "Your diary is ready", "export-ready");
});
