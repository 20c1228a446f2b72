import { randomUUID } from "node:crypto";
import {
  createEntitlement,
  createUsedAccount,
  createUsedGuest,
  getVisibleText,
  pressButton,
  setStoreEntitlement,
  setStoreOutcome,
  submitSignIn
} from "./support/accounts";
import { callApi, createAccount } from "./support/api";
import { setUsage } from "./support/devApi";
import { expect, failRequests, openApp, setAppState, test } from "./support/fixtures";

async function getPlan(user) {
  return (await callApi(user, "GET", "/me")).plan;
}

function recordEntitlement(user, { receipt }) {
  return callApi(user, "POST", "/me/entitlement", { receipt });
}

async function returnToForeground(page) {
  await setAppState(page, "background");
  await setAppState(page, "active");
}

/** Taps + once the counter shows that the allowance has loaded. */
async function startEntry(page, counterText) {
  await expect(getVisibleText(page, counterText)).toBeVisible();
  await pressButton(page, "New entry");
}

test("acceptance 2: + asks a guest who has drawn to sign up, and Plans opens after sign-in", async ({
  page
}) => {
  const account = await createAccount();
  await openApp(page, { user: await createUsedGuest("First day") });

  await startEntry(page, "0 free left");
  await expect(page.getByRole("heading", { name: "Sign up to keep drawing" })).toBeVisible();
  await pressButton(page, "I already have an account");
  await submitSignIn(page, account);

  await expect(page.getByRole("button", { name: "Get Premium", exact: true })).toBeVisible();
  await pressButton(page, "Close");
  await expect(getVisibleText(page, "First day")).toBeVisible();
});

test("acceptance 4: + offers Premium to a Basic user with 4 entries, and draws nothing", async ({
  page
}) => {
  const user = await createUsedAccount({ plan: "basic", entriesUsed: 4 });
  await openApp(page, { user });

  await startEntry(page, "0 of 4 left this month");

  await expect(page.getByRole("heading", { name: "That's all 4 for this month" })).toBeVisible();
  await expect(page.getByRole("button", { name: "See Premium" })).toBeVisible();
  expect((await callApi(user, "GET", "/entries")).results).toHaveLength(4);
});

test("an upgrade keeps the month's count", async ({ page }) => {
  await openApp(page, { user: await createUsedAccount({ plan: "basic", entriesUsed: 4 }) });
  await startEntry(page, "0 of 4 left this month");

  await pressButton(page, "See Premium");
  await pressButton(page, "Switch to Premium");

  await expect(getVisibleText(page, "26 of 30 left this month")).toBeVisible();
});

test("a downgrade waits for the end of the paid month", async ({ page }) => {
  const user = await createAccount();
  const storage = {
    "fakeBilling.entitlement": JSON.stringify(createEntitlement({ plan: "premium" }))
  };
  await openApp(page, { user, path: "/plans", storage });

  await page.getByRole("radio", { name: /Basic/ }).click();
  await pressButton(page, "Switch to Basic");

  await expect(page.getByText("Basic starts when your current month ends.")).toBeVisible();
  expect(await getPlan(user)).toBe("premium");
});

test("a failed or cancelled purchase grants nothing, and a later one succeeds", async ({
  page
}) => {
  const user = await createAccount();
  const failureNotice = page.getByText("The store couldn't finish that.");
  await openApp(page, { user, path: "/plans", storage: { "fakeBilling.outcome": "failed" } });
  await page.getByRole("radio", { name: /Basic/ }).click();

  await pressButton(page, "Get Basic");
  await expect(failureNotice).toBeVisible();

  await setStoreOutcome(page, "cancelled");
  await pressButton(page, "Get Basic");
  await expect(failureNotice).toBeHidden();
  expect(await getPlan(user)).toBe("none");

  await setStoreOutcome(page, "success");
  await pressButton(page, "Get Basic");
  await expect(getVisibleText(page, "4 of 4 left this month")).toBeVisible();
});

test("Restore recovers a purchase that the server did not record", async ({ page }) => {
  await failRequests(page, "**/me/entitlement");
  await openApp(page, { user: await createAccount(), path: "/plans" });
  await pressButton(page, "Get Premium");
  await expect(page.getByText("Your purchase is safe")).toBeVisible();
  await page.unroute("**/me/entitlement");

  await pressButton(page, "Restore");

  await expect(getVisibleText(page, "30 of 30 left this month")).toBeVisible();
});

test("Restore refuses a subscription of another account", async ({ page }) => {
  const entitlement = createEntitlement({ plan: "premium" });
  await recordEntitlement(await createAccount(), entitlement);
  await openApp(page, { user: await createAccount(), path: "/plans" });
  await setStoreEntitlement(page, entitlement);

  await pressButton(page, "Restore");

  await expect(page.getByText("belongs to another Crayday account")).toBeVisible();
});

test("a renewal is recorded on return to the foreground", async ({ page }) => {
  const user = await createAccount();
  const subscription = { plan: "basic", transactionId: randomUUID() };
  await recordEntitlement(user, createEntitlement({ ...subscription, startDay: -29, endDay: 1 }));
  await setUsage(user.access, { entriesUsed: 4 });
  await openApp(page, { user });
  await expect(getVisibleText(page, "0 of 4 left this month")).toBeVisible();

  await setStoreEntitlement(page, createEntitlement(subscription));
  await returnToForeground(page);

  await expect(getVisibleText(page, "4 of 4 left this month")).toBeVisible();
});

test("after a lapse, + offers the plans again", async ({ page }) => {
  const user = await createUsedAccount();
  const subscription = { plan: "premium", transactionId: randomUUID(), startDay: -30 };
  await recordEntitlement(user, createEntitlement({ ...subscription, endDay: 1 }));
  await recordEntitlement(user, createEntitlement({ ...subscription, endDay: -1 }));
  await openApp(page, { user });

  await startEntry(page, "0 free left");

  await expect(page.getByRole("heading", { name: "Pick a plan to keep drawing" })).toBeVisible();
});
