import { randomUUID } from "node:crypto";
import {
  createEmail,
  createUsedGuest,
  fillFields,
  getField,
  getVisibleText,
  openTab,
  pressButton,
  readResetCode,
  signOut,
  submitSignIn
} from "./support/accounts";
import { callApi, createAccount } from "./support/api";
import { createEntries, createExpiredAccessToken } from "./support/devApi";
import { createSubscriber, getToday, prepareDraft, waitForEntryDetail } from "./support/entries";
import { expect, openApp, setServerReachable, test, waitForStoredCache } from "./support/fixtures";

const NEW_PASSWORD = "amber-river-77";

function signInByApi({ email, password }) {
  return callApi(null, "POST", "/auth/sign-in", { email, password });
}

async function signUpFromAccountTab(page, email = createEmail()) {
  await pressButton(page, "Sign up");
  await fillFields(page, { Name: "Mina", Email: email, Password: NEW_PASSWORD });
  await pressButton(page, "Create account");
}

test("a guest's entry follows sign-up", async ({ page }) => {
  const email = createEmail();
  await openApp(page, { user: await createUsedGuest("First day"), path: "/account" });

  await signUpFromAccountTab(page, email);
  await expect(page.getByRole("button", { name: `Mina, ${email}` })).toBeVisible();

  const otherPhone = await signInByApi({ email, password: NEW_PASSWORD });
  const { results } = await callApi(otherPhone, "GET", "/entries");
  expect(results.map(({ title }) => title)).toEqual(["First day"]);
});

test("the device's free drawing stays used after sign-out", async ({ page }) => {
  await openApp(page, { user: await createUsedGuest("First day"), path: "/account" });
  await signUpFromAccountTab(page);

  await signOut(page);

  await expect(getVisibleText(page, "0 free left")).toBeVisible();
});

test("a refused sign-up shows the error at its field and keeps what was typed", async ({
  page
}) => {
  const { email } = await createAccount();
  await openApp(page, { path: "/account" });

  await signUpFromAccountTab(page, email.toUpperCase());

  await expect(page.getByText("There's already an account with this email.")).toBeVisible();
  await expect(getField(page, "Email")).toBeFocused();
  await expect(getField(page, "Password")).toHaveValue(NEW_PASSWORD);
});

test("a mailed code resets the password and signs in", async ({ page }) => {
  const { email } = await createAccount();
  await openApp(page, { path: "/account" });
  await pressButton(page, "Sign in");
  await submitSignIn(page, { email, password: "forgotten" });
  await expect(page.getByText("That email and password don't match.")).toBeVisible();

  await pressButton(page, "Forgot your password?");
  await pressButton(page, "Send code");
  await fillFields(page, { Code: ` ${await readResetCode(email)} `, "New password": NEW_PASSWORD });
  await pressButton(page, "Save and sign in");

  await expect(page.getByRole("button", { name: `Mina, ${email}` })).toBeVisible();
});

test("the name can be changed", async ({ page }) => {
  await openApp(page, { user: await createAccount(), path: "/settings/profile" });

  await pressButton(page, /^Name/);
  await fillFields(page, { Name: "민지 🐶" });
  await pressButton(page, "Save");

  await expect(page.getByRole("button", { name: "Name 민지 🐶" })).toBeVisible();
});

test("a changed email and password sign in", async ({ page }) => {
  const user = await createAccount();
  const email = createEmail();
  await openApp(page, { user, path: "/settings/profile" });

  await pressButton(page, /^Email/);
  await fillFields(page, { "New email": email, Password: user.password });
  await pressButton(page, "Save");
  await pressButton(page, "Change password");
  await fillFields(page, { "Current password": user.password, "New password": NEW_PASSWORD });
  await pressButton(page, "Save");

  await expect(page.getByText("Password changed")).toBeVisible();
  await expect(signInByApi({ email, password: NEW_PASSWORD })).resolves.toHaveProperty("access");
});

test("after sign-out, nothing of the first account is shown or sent", async ({ page }) => {
  const [first, second] = await Promise.all([createAccount(), createAccount()]);
  const [entry] = await createEntries(first.access, [{ date: getToday(), title: "Secret day" }]);
  await createEntries(second.access, [{ date: getToday(), title: "Second diary" }]);
  const queue = { state: { titles: { [entry.id]: "Secret edit" } }, version: 0 };
  await page.route(`**/entries/${entry.id}`, (route) => route.abort());
  await openApp(page, { user: first, storage: { "crayday.titleQueue": JSON.stringify(queue) } });
  await waitForStoredCache(page, "Secret day");

  await openTab(page, "Account");
  await signOut(page, "Sign out anyway");
  const requestUrls = [];
  page.on("request", (request) => requestUrls.push(request.url()));
  await pressButton(page, "Sign in");
  await submitSignIn(page, second);
  await openTab(page, "Diary");
  await waitForStoredCache(page, "Second diary");
  await setServerReachable(page, false);
  await page.reload();

  await expect(getVisibleText(page, "Second diary")).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain("Secret");
  expect(requestUrls.filter((url) => url.includes(entry.id))).toEqual([]);
});

test("an access token that expires while a drawing is polled is refreshed once", async ({
  page
}) => {
  const user = await createSubscriber();
  const expiredToken = await createExpiredAccessToken(user.access);
  let isExpired = false;
  let refreshCount = 0;
  // From the upload on, the server receives the first access token as an expired one.
  await page.route("**/api/v1/**", (route, request) => {
    const headers = request.headers();
    if (isExpired && headers.authorization === `Bearer ${user.access}`) {
      headers.authorization = `Bearer ${expiredToken}`;
    }
    isExpired ||= request.method() === "POST" && request.url().endsWith("/entries");
    if (request.url().endsWith("/auth/refresh")) refreshCount += 1;
    return route.continue({ headers });
  });
  await openApp(page, { user, path: "/new/photo" });
  await prepareDraft(page);

  await pressButton(page, "Draw");

  await waitForEntryDetail(page);
  expect(refreshCount).toBe(1);
});

test("a revoked session returns to sign-in, and then to the diary", async ({ page }) => {
  const user = await createAccount();
  await createEntries(user.access, [{ date: getToday(), title: "Still here" }]);
  await callApi(user, "POST", "/auth/sign-out");
  await openApp(page, { user });
  await expect(page.getByText("You were signed out on this phone.")).toBeVisible();

  await submitSignIn(page, user);

  await expect(getVisibleText(page, "Still here")).toBeVisible();
});

test("a revoked session can continue as a guest", async ({ page }) => {
  const user = await createAccount();
  await callApi(user, "POST", "/auth/sign-out");
  await openApp(page, { user });

  await pressButton(page, "Close");
  await pressButton(page, "Sign out");

  await expect(getVisibleText(page, "1 free left")).toBeVisible();
});

test("deleting an account names its shared album, then leaves an empty guest", async ({ page }) => {
  const [user, member] = await Promise.all([createAccount({ plan: "basic" }), createAccount()]);
  await createEntries(user.access, [{ date: getToday(), title: "Last day" }]);
  const album = await callApi(user, "POST", "/albums", { id: randomUUID(), name: "Family" });
  const { code } = await callApi(user, "POST", `/albums/${album.id}/invites`);
  await callApi(member, "POST", `/invites/${code}/accept`);
  await openApp(page, { user, path: "/account" });

  await pressButton(page, "Delete account");
  await expect(page.getByText("lose “Family” too")).toBeVisible();
  await fillFields(page, { "Your password": user.password });
  await pressButton(page, "Delete everything");

  await expect(getVisibleText(page, "No days yet")).toBeVisible();
  await expect(signInByApi(user)).rejects.toThrow("invalid_credentials");
});
