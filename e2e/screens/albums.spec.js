import {
  addCards,
  addComment,
  addEntries,
  addMember,
  chooseInModal,
  createAlbum,
  createInvite,
  createSharedAlbum,
  createTitledEntries,
  getCardTile
} from "../support/albums";
import { API_URL, callApi, createAccount, createGuest } from "../support/api";
import { getButton } from "../support/entries";
import { expect, openApp, setServerReachable, test } from "../support/fixtures";
import { captureScreen } from "../support/screens";
import { captureFallbacks, captureModal, captureWhenVisible } from "./capture";

const TITLES = [
  "One stick, two dogs",
  "Window watch",
  "Coffee, finally",
  "Quiet lake",
  "",
  "By the sea",
  "Garden day",
  "Pizza night",
  "Hello, you",
  "First snow"
];
const LONGEST_ALBUM_NAME = "Grandma's ninetieth birthday 🎂";
const LONGEST_DISPLAY_NAME = "Maximiliana Wolkenstein-Okafor";
const LONGEST_COMMENT = "This one belongs on the fridge, right next to the last one. ".repeat(5);

async function createFamily() {
  const [{ owner, member, album }, sam] = await Promise.all([
    createSharedAlbum(),
    createAccount({ displayName: "Sam" })
  ]);
  await addMember(owner, album, sam);
  const cards = await addCards(owner, album, TITLES);
  await addComment(member, cards[0], "They never let go of that stick");
  await addComment(sam, cards[0], "Print this one for the fridge, please!");
  return { owner, member, album, cards };
}

test("Albums: loading, error, empty and its sheets", async ({ page }) => {
  const user = await createAccount();
  await captureFallbacks(page, {
    name: "albums",
    pattern: /\/api\/v1\/albums\?/,
    openScreen: () => openApp(page, { user, path: "/albums" })
  });
  await captureWhenVisible(page, "albums-empty", "Make an album to collect your cards.");

  await getButton(page, "Enter a code").click();
  await page.getByLabel("Invite code").fill("zzzz 2222");
  await getButton(page, "Continue").click();
  await expect(page.getByText("This invite no longer works.")).toBeVisible();
  await captureModal(page, "albums-code-refused", "Enter a code");

  await getButton(page, "New album").click();
  await captureWhenVisible(page, "albums-new", "Only you see it");
  await page.getByLabel("Album name").fill(LONGEST_ALBUM_NAME);
  await getButton(page, "Create album").click();
  await captureWhenVisible(page, "album-empty", "No cards here yet");
  await captureFallbacks(page, {
    name: "album-add-cards",
    pattern: /\/available-entries/,
    openScreen: () => getButton(page, "Add cards").click()
  });
  await captureWhenVisible(page, "album-add-cards-empty", "No cards to add");
  await setServerReachable(page, false);
  await captureWhenVisible(page, "album-add-cards-offline", "Offline.");
});

test("Albums: the owner's screens", async ({ page }) => {
  const { owner, member, cards } = await createFamily();
  const trip = await createAlbum(owner, LONGEST_ALBUM_NAME);
  await addMember(owner, trip, member);
  await addEntries(owner, trip, cards.slice(5));
  await addEntries(owner, await createAlbum(owner, "Little walks"), cards.slice(3, 4));
  await addEntries(owner, await createAlbum(owner, "Just for me"), cards.slice(2, 9));
  await createTitledEntries(owner, ["Market morning", "Rainy tram", "Late swim", "Blue hour"]);
  await openApp(page, { user: owner, path: "/albums" });
  await captureWhenVisible(page, "albums-full", "Little walks");

  await page.getByRole("button", { name: "Family, shared" }).click();
  await expect(getCardTile(page, TITLES[0])).toBeVisible();
  await captureScreen(page, "album-full");
  await getButton(page, "Album options").click();
  await captureWhenVisible(page, "album-menu", "Choose cover");
  await getButton(page, "Delete album").click();
  await captureModal(page, "album-delete", "Delete “Family”?");
  await getButton(page, "Album options").click();
  await getButton(page, "Choose cover").click();
  await page.getByRole("radio", { name: TITLES[1] }).click();
  await captureScreen(page, "album-cover");
  await getButton(page, "Close").click();
  await getButton(page, "Add cards").click();
  await page.getByRole("checkbox", { name: "Rainy tram" }).click();
  await captureScreen(page, "album-add-cards");
  await getButton(page, "Close").click();

  await getCardTile(page, TITLES[0]).click();
  await captureWhenVisible(page, "card-comments", "Print this one");
  await setServerReachable(page, false);
  await captureWhenVisible(page, "card-offline", "Offline.");
  await getButton(page, "Back").click();
  await captureWhenVisible(page, "album-offline", "Offline.");
  await getButton(page, "Back").click();
  await captureWhenVisible(page, "albums-offline", "Offline.");
});

test("Members and invites", async ({ page }) => {
  const { owner, album } = await createSharedAlbum();
  await addMember(owner, album, await createAccount({ displayName: LONGEST_DISPLAY_NAME }));
  await captureFallbacks(page, {
    name: "album",
    pattern: /\/cards$/,
    openScreen: () => openApp(page, { user: owner, path: `/albums/${album.id}` })
  });
  await page.getByRole("button", { name: "Members:" }).click();
  await captureWhenVisible(page, "members", "3 of 20 people");
  await getButton(page, "Options for Jo").click();
  await getButton(page, "Remove from album").click();
  await captureModal(page, "members-remove", "Remove Jo?");

  await captureFallbacks(page, {
    name: "invites",
    pattern: /\/api\/v1\/.*\/invites$/,
    openScreen: () => page.getByRole("button", { name: "Invites" }).click()
  });
  await captureWhenVisible(page, "invites-empty", "No open invites");
  await createInvite(owner, album);
  await getButton(page, "Invite someone").click();
  await captureWhenVisible(page, "invites-open", "Not used yet");
  await setServerReachable(page, false);
  await captureWhenVisible(page, "invites-offline", "Offline.");
  await getButton(page, "Back").click();
  await captureWhenVisible(page, "members-offline", "Offline.");
});

test("A member's card, reports and blocks", async ({ page }) => {
  const { owner, member, album } = await createSharedAlbum();
  const author = await createAccount({ displayName: LONGEST_DISPLAY_NAME });
  await addMember(owner, album, author);
  const [card] = await addCards(author, album, ["The longest title that a card can carry!"]);
  await captureFallbacks(page, {
    name: "card",
    pattern: /\/comments$/,
    openScreen: () => openApp(page, { user: member, path: card.path })
  });
  await captureWhenVisible(page, "card-empty", "No comments yet");
  await addComment(author, card, LONGEST_COMMENT);
  await page.getByRole("textbox", { name: "Comment" }).fill(`${LONGEST_COMMENT} Really.`);
  await captureWhenVisible(page, "card-longest-text", `${LONGEST_DISPLAY_NAME}now`);

  await getButton(page, "Card options").click();
  await captureWhenVisible(page, "card-menu", "Report card");
  await getButton(page, "Report card").click();
  await page.getByRole("radio", { name: "Spam" }).click();
  await captureModal(page, "card-report", "Report this card");
  await getButton(page, "Card options").click();
  await getButton(page, `Block ${LONGEST_DISPLAY_NAME}`).click();
  await captureWhenVisible(page, "card-block", "You won't see their cards");
  await chooseInModal(page, `Block ${LONGEST_DISPLAY_NAME}?`, "Block");
  await captureWhenVisible(page, "album-as-member", "3 people");
});

test("Blocked people", async ({ page }) => {
  const { owner, member } = await createSharedAlbum();
  await callApi(owner, "PUT", `/blocks/${member.userId}`);
  await captureFallbacks(page, {
    name: "blocked",
    pattern: /\/api\/v1\/blocks$/,
    openScreen: () => openApp(page, { user: owner, path: "/settings/blocked" })
  });
  await captureWhenVisible(page, "blocked-full", "Unblock");
  await setServerReachable(page, false);
  await captureWhenVisible(page, "blocked-offline", "Offline.");
  await setServerReachable(page, true);
  await getButton(page, "Unblock Jo").click();
  await captureWhenVisible(page, "blocked-empty", "You haven't blocked anyone");
});

test("Add to album", async ({ page }) => {
  const { owner, card } = await createSharedAlbum();
  await createAlbum(owner, LONGEST_ALBUM_NAME);
  await openApp(page, { user: owner, path: `/entries/${card.id}` });
  await getButton(page, "Add to album").click();
  await captureWhenVisible(page, "add-to-album", "Added");
  await setServerReachable(page, false);
  await captureWhenVisible(page, "add-to-album-offline", "You can add this card");
});

test("A guest's screens", async ({ page }) => {
  const guest = await createGuest();
  const [entry] = await createTitledEntries(guest, ["Walk home"]);
  await openApp(page, { user: guest, path: `/entries/${entry.id}` });
  await getButton(page, "Add to album").click();
  await captureModal(page, "add-to-album-guest", "Add to album");
  await getButton(page, "Back").click();
  await page.getByRole("tab", { name: "Albums" }).click();
  await captureWhenVisible(page, "albums-guest", "Albums come with a free account");
  await getButton(page, "Enter a code").click();
  await page.getByLabel("Invite code").fill("ABCD2345");
  await getButton(page, "Continue").click();
  await captureWhenVisible(page, "invite-guest", "You're invited to an album");
  await page.goto("/settings/blocked");
  await captureWhenVisible(page, "blocked-guest", "Sign in to see who");
});

test("Accepting an invite", async ({ page }) => {
  const [owner, user] = await Promise.all([createAccount(), createAccount()]);
  const album = await createAlbum(owner, "Summer trip");
  const { code } = await createInvite(owner, album);
  await captureFallbacks(page, {
    name: "invite",
    pattern: /\/api\/v1\/invites\//,
    openScreen: () => openApp(page, { user, path: `/invite/${code}` })
  });
  await captureWhenVisible(page, "invite-offer", "Mina invited you to");
  await setServerReachable(page, false);
  await captureWhenVisible(page, "invite-offline", "Offline.");
  await setServerReachable(page, true);
  await expect(getButton(page, "Accept invite")).toBeEnabled();
  await callApi(owner, "DELETE", `/albums/${album.id}/invites/${code}`);
  await getButton(page, "Accept invite").click();
  await captureWhenVisible(page, "invite-unavailable", "This invite no longer works.");
});

test("The invite's landing page", async ({ page }) => {
  await page.goto(new URL("/invite/ABCD2345", API_URL).href);
  await captureWhenVisible(page, "invite-landing-page", "ABCD 2345");
});
