import {
  addCards,
  addComment,
  addMember,
  createSharedAlbum,
  getCardTile,
  openLiveApp
} from "./support/albums";
import { callApi, createAccount } from "./support/api";
import { getButton } from "./support/entries";
import { expect, openApp, setAppState, test, waitForStoredCache } from "./support/fixtures";

function readLocalStorage(page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}

test("a new card, member and comment appear on an open screen", async ({ page }) => {
  const { owner, member, album } = await createSharedAlbum();
  await openLiveApp(page, { user: member, path: `/albums/${album.id}` });
  await expect(getCardTile(page, "Walk home")).toBeVisible();

  const [card] = await addCards(owner, album, ["Pizza night"]);
  await expect(getCardTile(page, "Pizza night")).toBeVisible();

  await addMember(owner, album, await createAccount({ displayName: "Sam" }));
  await expect(getButton(page, "Members: 3 people, 2 cards")).toBeVisible();

  await getCardTile(page, "Pizza night").click();
  await expect(page.getByText("No comments yet")).toBeVisible();
  await addComment(owner, card, "Extra cheese");
  await expect(page.getByText("Extra cheese")).toBeInViewport();
});

test("an album shows a dot from a new comment until it is opened", async ({ page }) => {
  const { owner, member, card } = await createSharedAlbum();
  await openLiveApp(page, { user: member, path: "/albums" });
  await expect(getButton(page, "Family, shared, 2 people, 1 card")).toBeVisible();

  await addComment(owner, card, "Look!");

  await expect(page.getByRole("tab", { name: "Albums, something new" })).toBeVisible();
  await getButton(page, "Family, shared, 2 people, 1 card, something new").click();
  await expect(getCardTile(page, "Walk home")).toHaveAccessibleName(/1 comment, something new$/);
  await getButton(page, "Back").click();
  await expect(getButton(page, "Family, shared, 2 people, 1 card")).toBeVisible();
});

test("a dropped socket reconnects and catches up on what it missed", async ({ page }) => {
  const { owner, member, album } = await createSharedAlbum();
  const sockets = [];
  let isSocketBlocked = false;
  await page.routeWebSocket("**/api/v1/live", (socket) => {
    if (isSocketBlocked) return socket.close();
    socket.connectToServer();
    return sockets.push(socket);
  });
  await openApp(page, { user: member, path: `/albums/${album.id}` });
  await expect(getCardTile(page, "Walk home")).toBeVisible();
  await expect.poll(() => sockets.length).toBe(1);

  isSocketBlocked = true;
  await sockets[0].close();
  await addCards(owner, album, ["While away"]);
  isSocketBlocked = false;

  await expect(getCardTile(page, "While away")).toBeVisible();
  await addCards(owner, album, ["Back again"]);
  await expect(getCardTile(page, "Back again")).toBeVisible();
});

test("a removed member loses the open card and its cached copy at once", async ({
  page,
  secondPage
}) => {
  const { owner, member, album, card } = await createSharedAlbum();
  await addComment(owner, card, "Just for us");
  await openLiveApp(secondPage, { user: member, path: `/albums/${album.id}` });
  await getCardTile(secondPage, "Walk home").click();
  await waitForStoredCache(secondPage, "Just for us");

  await openApp(page, { user: owner, path: `/albums/${album.id}/members` });
  await getButton(page, "Options for Jo").click();
  await getButton(page, "Remove from album").click();
  await getButton(page, "Remove").click();

  await expect(secondPage.getByText("“Family” is no longer in your albums.")).toBeVisible();
  await expect(secondPage.getByText("Make an album to collect your cards.")).toBeVisible();
  await expect.poll(() => readLocalStorage(secondPage)).not.toMatch(/Walk home|Just for us/);
});

test("a member removed while the app was in the background loses the album on return", async ({
  page
}) => {
  const { owner, member, album } = await createSharedAlbum();
  await openLiveApp(page, { user: member, path: `/albums/${album.id}` });
  await waitForStoredCache(page, "last_comment_at");
  await setAppState(page, "background");

  await callApi(owner, "DELETE", `/albums/${album.id}/members/${member.userId}`);
  await setAppState(page, "active");

  await expect(page.getByText("Make an album to collect your cards.")).toBeVisible();
  await expect.poll(() => readLocalStorage(page)).not.toContain("Walk home");
});
