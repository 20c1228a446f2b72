import { randomUUID } from "node:crypto";
import { createAccount, createGuest } from "./api";
import { createEntries, getLastMail, setUsage } from "./devApi";
import { getToday } from "./entries";
import { expect } from "./fixtures";

const DAY_SECONDS = 24 * 60 * 60;

export function createEmail() {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

/** Screens below the top of the stack stay in the document, so only visible matches count. */
export function getVisibleText(page, text) {
  return page.getByText(text).filter({ visible: true });
}

export function pressButton(page, name) {
  return page.getByRole("button", { name, exact: typeof name === "string" }).click();
}

export function getField(page, name) {
  return page.getByRole("textbox", { name, exact: true });
}

/** @param {Record<string, string>} valuesByLabel */
export async function fillFields(page, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await getField(page, label).fill(value);
  }
}

export async function submitSignIn(page, { email, password }) {
  await fillFields(page, { Email: email, Password: password });
  await pressButton(page, "Sign in");
}

export async function signOut(page, confirmLabel = "Sign out") {
  await pressButton(page, "Sign out");
  await page.getByRole("dialog").getByRole("button", { name: confirmLabel }).click();
  await expect(page.getByRole("heading", { name: "Guest" })).toBeVisible();
}

export function openTab(page, name) {
  return page.getByRole("tab", { name }).click();
}

export async function readResetCode(email) {
  await expect.poll(() => getLastMail(email)).not.toBeNull();
  return (await getLastMail(email)).body.match(/\d{6}/)[0];
}

/** Returns a guest whose free drawing is today's entry `title`. */
export async function createUsedGuest(title) {
  const guest = await createGuest();
  await createEntries(guest.access, [{ date: getToday(), title }]);
  await setUsage(guest.access, { freeDrawingUsed: true });
  return guest;
}

/** Returns an account that has used its free drawing and `entriesUsed` entries of `plan`, with a few cards. */
export async function createUsedAccount({ plan, entriesUsed } = {}) {
  const account = await createAccount({ plan });
  await createEntries(
    account.access,
    Array(Math.min(entriesUsed ?? 1, 4)).fill({ date: getToday() })
  );
  await setUsage(account.access, { entriesUsed, freeDrawingUsed: true });
  return account;
}

/** Returns an entitlement of the fake store, for a period in days relative to now. */
export function createEntitlement({
  plan,
  transactionId = randomUUID(),
  startDay = 0,
  endDay = 30
}) {
  const [start, end] = [startDay, endDay].map(
    (day) => Math.floor(Date.now() / 1000) + day * DAY_SECONDS
  );
  return {
    plan,
    periodStart: new Date(start * 1000).toISOString(),
    periodEnd: new Date(end * 1000).toISOString(),
    receipt: `fake:${plan}:${transactionId}:${start}:${end}`
  };
}

export function setStoreEntitlement(page, entitlement) {
  return page.evaluate(
    (json) => localStorage.setItem("fakeBilling.entitlement", json),
    JSON.stringify(entitlement)
  );
}

/** @param {"success" | "cancelled" | "failed" | "unavailable"} outcome */
export function setStoreOutcome(page, outcome) {
  return page.evaluate((value) => localStorage.setItem("fakeBilling.outcome", value), outcome);
}
