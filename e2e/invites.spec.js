import { randomUUID } from "node:crypto";
import {
  addCards,
  createAlbum,
  createInvite,
  createSharedAlbum,
  getCardTile,
  openLiveApp
} from "./support/albums";
import { createAccount } from "./support/api";
import { getButton } from "./support/entries";
import { expect, openApp, test } from "./support/fixtures";

async function createInvitation() {
  const owner = await createAccount();
  const album = await createAlbum(owner);
  await addCards(owner, album, ["Walk home"]);
  return { owner, album, invite: await createInvite(owner, album) };
}

async function getSharedInvitePath(page) {
  const message = await page.waitForFunction(() => window.sharedTexts?.at(-1));
  return (await message.jsonValue()).match(/\/invite\/\w{8}/)[0];
}

test("acceptance 9: a private album is shared once a second user accepts an invite", async ({
  page,
  secondPage
}) => {
  const owner = await createAccount();
  await addCards(owner, await createAlbum(owner), ["Walk home", "Pizza night"]);
  await openLiveApp(page, { user: owner, path: "/albums" });
  await getButton(page, "Family, private, 2 cards").click();
  await getButton(page, "Invite").click();
  const invitePath = await getSharedInvitePath(page);
  await expect(page.getByText("Each invite lets one person into “Family”")).toBeVisible();
  await getButton(page, "Back").click();
  await getButton(page, "Back").click();
  await expect(page.locator(".lucide-lock")).toBeVisible();

  await openApp(secondPage, { user: await createAccount({ displayName: "Jo" }), path: invitePath });
  await getButton(secondPage, "Accept invite").click();

  await expect(getCardTile(secondPage, "Walk home")).toBeVisible();
  const drawing = getCardTile(secondPage, "Pizza night").locator("img").last();
  await expect(drawing).not.toHaveJSProperty("naturalWidth", 0);
  const sharedTile = page.getByRole("button", { name: "Family, shared, 2 people" });
  await expect(sharedTile.locator(".lucide-users")).toBeVisible();
});

test("an invite opened on a cold start survives sign-up, and Back shows Albums", async ({
  page
}) => {
  const { invite } = await createInvitation();
  await openApp(page, { path: `/invite/${invite.code}`, device: { hasSeenOnboarding: false } });

  await getButton(page, "Create an account").click();
  await page.getByRole("textbox", { name: "Name" }).fill("Jo");
  await page.getByRole("textbox", { name: "Email" }).fill(`${randomUUID()}@example.com`);
  await page.getByLabel("Password", { exact: true }).fill(randomUUID());
  await getButton(page, "Create account").click();
  await getButton(page, "Accept invite").click();
  await expect(getCardTile(page, "Walk home")).toBeVisible();
  await getButton(page, "Back").click();

  await expect(page.getByRole("heading", { name: "Albums" })).toBeVisible();
  await expect(getButton(page, "Family, shared, 2 people, 1 card")).toBeVisible();
});

test("an invite survives signing in to an existing account", async ({ page }) => {
  const { invite } = await createInvitation();
  const user = await createAccount({ displayName: "Jo" });
  await openApp(page, { path: `/invite/${invite.code}` });

  await getButton(page, "I already have an account").click();
  await page.getByRole("textbox", { name: "Email" }).fill(user.email);
  await page.getByLabel("Password", { exact: true }).fill(user.password);
  await getButton(page, "Sign in").click();
  await getButton(page, "Accept invite").click();

  await expect(getCardTile(page, "Walk home")).toBeVisible();
});

test("a member who opens the link that they already accepted gets the album", async ({ page }) => {
  const { member, invite } = await createSharedAlbum();

  await openApp(page, { user: member, path: `/invite/${invite.code}` });

  await expect(getCardTile(page, "Walk home")).toBeVisible();
});

test("a code is accepted in lower case and with spaces", async ({ page }) => {
  const { invite } = await createInvitation();
  await openApp(page, { user: await createAccount(), path: "/albums" });

  await getButton(page, "Enter a code").click();
  await page.getByLabel("Invite code").fill([...invite.code.toLowerCase()].join(" "));
  await getButton(page, "Continue").click();
  await getButton(page, "Accept invite").click();

  await expect(getCardTile(page, "Walk home")).toBeVisible();
});

test("a revoked invite no longer works", async ({ page, secondPage }) => {
  const { owner, album, invite } = await createInvitation();
  await openApp(page, { user: owner, path: `/albums/${album.id}/invites` });
  await page.getByRole("button", { name: "Revoke" }).click();
  await getButton(page, "Revoke invite").click();
  await expect(page.getByText("No open invites")).toBeVisible();

  await openApp(secondPage, { user: await createAccount(), path: `/invite/${invite.code}` });

  await expect(secondPage.getByText("This invite no longer works.")).toBeVisible();
});
