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
  getButton,
  getCardTile
} from "../support/albums";
import { API_URL, callApi, createAccount, createGuest } from "../support/api";
import { expect, failRequests, openApp, setServerReachable, test } from "../support/fixtures";
import { captureScreen } from "../support/screens";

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
// A client error is not retried, so the error state appears without the retries' delay.
const UNRETRIED_FAILURE = { status: 400, code: "service_unavailable" };

/** Waits for `text`, then captures the screen. */
async function captureText(page, text, name) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, name);
}

/** Captures the open sheet or dialog whose title is `title`, then closes it. */
async function captureModal(page, title, name) {
  const modal = page.getByRole("dialog", { name: title });
  await expect(modal).toBeVisible();
  await captureScreen(page, name);
  await page.keyboard.press("Escape");
  await expect(modal).toBeHidden();
}

/** Captures the loading and the error state of the screen that `openScreen` opens. */
async function captureFallbacks(page, { name, pattern, openScreen }) {
  const heldRoute = new Promise((resolve) => page.route(pattern, resolve));
  await openScreen();
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await captureScreen(page, `${name}-loading`);
  await failRequests(page, pattern, UNRETRIED_FAILURE);
  await (await heldRoute).abort();
  await captureText(page, /^Couldn't load/, `${name}-error`);
  await page.unroute(pattern);
  await getButton(page, "Try again").click();
}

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
  await captureText(page, "Make an album to collect your cards.", "albums-empty");

  await getButton(page, "Enter a code").click();
  await page.getByLabel("Invite code").fill("zzzz 2222");
  await getButton(page, "Continue").click();
  await expect(page.getByText("This invite no longer works.")).toBeVisible();
  await captureModal(page, "Enter a code", "albums-code-refused");

  await getButton(page, "New album").click();
  await captureText(page, "Only you see it", "albums-new");
  await page.getByLabel("Album name").fill(LONGEST_ALBUM_NAME);
  await getButton(page, "Create album").click();
  await captureText(page, "No cards here yet", "album-empty");
  await captureFallbacks(page, {
    name: "album-add-cards",
    pattern: /\/available-entries/,
    openScreen: () => getButton(page, "Add cards").click()
  });
  await captureText(page, "No cards to add", "album-add-cards-empty");
  await setServerReachable(page, false);
  await captureText(page, "Offline.", "album-add-cards-offline");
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
  await captureText(page, "Little walks", "albums-full");

  await page.getByRole("button", { name: "Family, shared" }).click();
  await expect(getCardTile(page, TITLES[0])).toBeVisible();
  await captureScreen(page, "album-full");
  await getButton(page, "Album options").click();
  await captureText(page, "Choose cover", "album-menu");
  await getButton(page, "Delete album").click();
  await captureModal(page, "Delete “Family”?", "album-delete");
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
  await captureText(page, "Print this one", "card-comments");
  await setServerReachable(page, false);
  await captureText(page, "Offline.", "card-offline");
  await getButton(page, "Back").click();
  await captureText(page, "Offline.", "album-offline");
  await getButton(page, "Back").click();
  await captureText(page, "Offline.", "albums-offline");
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
  await captureText(page, "3 of 20 people", "members");
  await getButton(page, "Options for Jo").click();
  await getButton(page, "Remove from album").click();
  await captureModal(page, "Remove Jo?", "members-remove");

  await captureFallbacks(page, {
    name: "invites",
    pattern: /\/api\/v1\/.*\/invites$/,
    openScreen: () => page.getByRole("button", { name: "Invites" }).click()
  });
  await captureText(page, "No open invites", "invites-empty");
  await createInvite(owner, album);
  await getButton(page, "Invite someone").click();
  await captureText(page, "Not used yet", "invites-open");
  await setServerReachable(page, false);
  await captureText(page, "Offline.", "invites-offline");
  await getButton(page, "Back").click();
  await captureText(page, "Offline.", "members-offline");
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
  await captureText(page, "No comments yet", "card-empty");
  await addComment(author, card, LONGEST_COMMENT);
  await page.getByRole("textbox", { name: "Comment" }).fill(`${LONGEST_COMMENT} Really.`);
  await captureText(page, `${LONGEST_DISPLAY_NAME}now`, "card-longest-text");

  await getButton(page, "Card options").click();
  await captureText(page, "Report card", "card-menu");
  await getButton(page, "Report card").click();
  await page.getByRole("radio", { name: "Spam" }).click();
  await captureModal(page, "Report this card", "card-report");
  await getButton(page, "Card options").click();
  await getButton(page, `Block ${LONGEST_DISPLAY_NAME}`).click();
  await captureText(page, "You won't see their cards", "card-block");
  await chooseInModal(page, `Block ${LONGEST_DISPLAY_NAME}?`, "Block");
  await captureText(page, "3 people", "album-as-member");
});

test("Blocked people", async ({ page }) => {
  const { owner, member } = await createSharedAlbum();
  await callApi(owner, "PUT", `/blocks/${member.userId}`);
  await captureFallbacks(page, {
    name: "blocked",
    pattern: /\/api\/v1\/blocks$/,
    openScreen: () => openApp(page, { user: owner, path: "/settings/blocked" })
  });
  await captureText(page, "Unblock", "blocked-full");
  await setServerReachable(page, false);
  await captureText(page, "Offline.", "blocked-offline");
  await setServerReachable(page, true);
  await getButton(page, "Unblock Jo").click();
  await captureText(page, "You haven't blocked anyone", "blocked-empty");
});

test("Add to album", async ({ page }) => {
  const { owner, card } = await createSharedAlbum();
  await createAlbum(owner, LONGEST_ALBUM_NAME);
  await openApp(page, { user: owner, path: `/entries/${card.id}` });
  await getButton(page, "Add to album").click();
  await captureText(page, "Added", "add-to-album");
  await setServerReachable(page, false);
  await captureText(page, "You can add this card", "add-to-album-offline");
});

test("A guest's screens", async ({ page }) => {
  const guest = await createGuest();
  const [entry] = await createTitledEntries(guest, ["Walk home"]);
  await openApp(page, { user: guest, path: `/entries/${entry.id}` });
  await getButton(page, "Add to album").click();
  await captureModal(page, "Add to album", "add-to-album-guest");
  await getButton(page, "Back").click();
  await page.getByRole("tab", { name: "Albums" }).click();
  await captureText(page, "Albums come with a free account", "albums-guest");
  await getButton(page, "Enter a code").click();
  await page.getByLabel("Invite code").fill("ABCD2345");
  await getButton(page, "Continue").click();
  await captureText(page, "You're invited to an album", "invite-guest");
  await page.goto("/settings/blocked");
  await captureText(page, "Sign in to see who", "blocked-guest");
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
  await captureText(page, "Mina invited you to", "invite-offer");
  await setServerReachable(page, false);
  await captureText(page, "Offline.", "invite-offline");
  await setServerReachable(page, true);
  await expect(getButton(page, "Accept invite")).toBeEnabled();
  await callApi(owner, "DELETE", `/albums/${album.id}/invites/${code}`);
  await getButton(page, "Accept invite").click();
  await captureText(page, "This invite no longer works.", "invite-unavailable");
});

test("The invite's landing page", async ({ page }) => {
  await page.goto(new URL("/invite/ABCD2345", API_URL).href);
  await captureText(page, "ABCD 2345", "invite-landing-page");
});
