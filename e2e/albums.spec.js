import {
  addCards,
  addComment,
  chooseInModal,
  createAlbum,
  createSharedAlbum,
  createTitledEntries,
  getCardTile
} from "./support/albums";
import { callApi, createAccount } from "./support/api";
import { getButton } from "./support/entries";
import {
  expect,
  failRequests,
  openApp,
  setServerReachable,
  test,
  waitForStoredCache
} from "./support/fixtures";

const KEYBOARD_VIEWPORT = { width: 320, height: 308 };

test("a new album is private and takes cards from the diary", async ({ page }) => {
  const user = await createAccount();
  await createTitledEntries(user, ["Walk home", "Pizza night", "Garden day"]);
  await openApp(page, { user, path: "/albums" });
  await expect(page.getByText("Make an album to collect your cards.")).toBeVisible();

  await getButton(page, "New album").click();
  await page.getByLabel("Album name").fill("Little walks");
  await getButton(page, "Create album").click();
  await getButton(page, "Add cards").click();
  await page.getByRole("checkbox", { name: "Walk home" }).click();
  await page.getByRole("checkbox", { name: "Garden day" }).click();
  await getButton(page, "Add 2 cards").click();

  await expect(getCardTile(page, "Garden day")).toBeVisible();
  await getButton(page, "Back").click();
  await expect(getButton(page, "Little walks, private, 2 cards")).toBeVisible();
});

test("an entry is added to an existing album and to a new one", async ({ page }) => {
  const user = await createAccount();
  await createAlbum(user);
  const [entry] = await createTitledEntries(user, ["Walk home"]);
  await openApp(page, { user, path: `/entries/${entry.id}` });

  await getButton(page, "Add to album").click();
  await getButton(page, "Add to Family, private, 0 cards").click();
  await getButton(page, "New album").click();
  await page.getByLabel("Album name").fill("Walks");
  await getButton(page, "Create and add").click();

  await expect(page.getByText("Added", { exact: true })).toHaveCount(2);
});

test("the owner renames an album", async ({ page }) => {
  const user = await createAccount();
  const album = await createAlbum(user);
  await openApp(page, { user, path: `/albums/${album.id}` });

  await getButton(page, "Album options").click();
  await getButton(page, "Rename").click();
  await page.getByLabel("Album name").fill("산책 🐶 <b>&");
  await getButton(page, "Save").click();

  await expect(page.getByRole("heading", { name: "산책 🐶 <b>&" })).toBeVisible();
});

test("the owner chooses an album's cover", async ({ page }) => {
  const user = await createAccount();
  const album = await createAlbum(user);
  const [, olderCard] = await addCards(user, album, ["Walk home", "Pizza night"]);
  await openApp(page, { user, path: `/albums/${album.id}` });

  await getButton(page, "Album options").click();
  await getButton(page, "Choose cover").click();
  await page.getByRole("radio", { name: "Pizza night" }).click();
  await getButton(page, "Use as cover").click();

  await expect(page.getByText("Cover changed")).toBeVisible();
  expect((await callApi(user, "GET", `/albums/${album.id}`)).cover_entry_id).toBe(olderCard.id);
});

for (const [role, action] of [
  ["owner", "Delete album"],
  ["member", "Leave album"]
]) {
  test(`${action} returns the ${role} to a list without the album`, async ({ page }) => {
    const scene = await createSharedAlbum();
    await openApp(page, { user: scene[role], path: `/albums/${scene.album.id}` });

    await getButton(page, "Album options").click();
    await chooseInModal(page, /^Family$/, action);
    await chooseInModal(page, "“Family”?", action);

    await expect(page.getByText("Make an album to collect your cards.")).toBeVisible();
  });
}

test("the owner removes a member's commented card, and the member keeps the entry", async ({
  page
}) => {
  const { owner, member, album } = await createSharedAlbum();
  const [card] = await addCards(member, album, ["Pizza night"]);
  await addComment(member, card, "Extra cheese");
  await openApp(page, { user: owner, path: `/albums/${album.id}` });

  await getCardTile(page, "Pizza night").click();
  await getButton(page, "Card options").click();
  await getButton(page, "Remove from album").click();
  await getButton(page, "Remove card").click();

  await expect(getCardTile(page, "Walk home")).toBeVisible();
  await expect(getCardTile(page, "Pizza night")).toBeHidden();
  await expect(callApi(member, "GET", `${card.path}/comments`)).rejects.toThrow("404");
  expect((await callApi(member, "GET", `/entries/${card.id}`)).title).toBe("Pizza night");
});

test("a member writes a comment and deletes it", async ({ page }) => {
  const { member, card } = await createSharedAlbum();
  await openApp(page, { user: member, path: card.path });

  await page.getByRole("textbox", { name: "Comment" }).fill("Print this one! <b>&");
  await getButton(page, "Send comment").click();
  await page.getByRole("button", { name: /^Jo, .*Print this one! <b>&$/ }).click();
  await chooseInModal(page, "Your comment", "Delete comment");
  await chooseInModal(page, "Delete this comment?", "Delete comment");

  await expect(page.getByText("No comments yet")).toBeVisible();
});

test("a comment that fails to send survives a restart", async ({ page }) => {
  const { member, card } = await createSharedAlbum();
  await failRequests(page, /\/comments$/);
  await openApp(page, { user: member, path: card.path });
  await page.getByRole("textbox", { name: "Comment" }).fill("Lovely");
  await getButton(page, "Send comment").click();
  await expect(page.getByText(/^Not sent\./)).toBeVisible();

  await page.reload();

  await expect(page.getByRole("textbox", { name: "Comment" })).toHaveValue("Lovely");
});

test("a comment is reported", async ({ page }) => {
  const { owner, member, card } = await createSharedAlbum();
  await addComment(member, card, "Buy my course");
  await openApp(page, { user: owner, path: card.path });

  await page.getByRole("button", { name: "Buy my course" }).click();
  await getButton(page, "Report comment").click();
  await page.getByRole("radio", { name: "Spam" }).click();
  await getButton(page, "Send report").click();

  await expect(page.getByText("Thanks. We'll look into it.")).toBeVisible();
});

test("blocking hides a person's cards until they are unblocked", async ({ page }) => {
  const { member, album } = await createSharedAlbum();
  await openApp(page, { user: member, path: `/albums/${album.id}` });

  await getCardTile(page, "Walk home").click();
  await getButton(page, "Card options").click();
  await getButton(page, "Block Mina").click();
  await getButton(page, "Block").click();
  await expect(page.getByText("No cards here yet")).toBeVisible();

  await getButton(page, "Back").click();
  await page.getByRole("tab", { name: "Account" }).click();
  await getButton(page, "Blocked people").click();
  await getButton(page, "Unblock Mina").click();
  await getButton(page, "Back").click();
  await page.getByRole("tab", { name: "Albums" }).click();
  await expect(getButton(page, "Family, shared, 2 people, 1 card")).toBeVisible();
});

test("an album that was never opened is readable after an offline restart", async ({ page }) => {
  const { owner } = await createSharedAlbum();
  await openApp(page, { user: owner });
  await waitForStoredCache(page, "last_comment_at");
  await setServerReachable(page, false);

  await page.reload();
  await page.getByRole("tab", { name: "Albums" }).click();
  await page.getByRole("button", { name: "Family, shared" }).click();

  await expect(getButton(page, "Invite")).toBeDisabled();
  await getCardTile(page, "Walk home").click();
  await expect(page.getByText("Added by you")).toBeVisible();
  await page.getByRole("textbox", { name: "Comment" }).fill("Lovely");
  await expect(getButton(page, "Send comment")).toBeDisabled();
});

test.describe("in the space that a keyboard leaves on a small phone", () => {
  test.use({ viewport: KEYBOARD_VIEWPORT });

  test("the album name and its button stay visible", async ({ page }) => {
    await openApp(page, { user: await createAccount(), path: "/albums" });

    await getButton(page, "New album").click();
    await page.getByLabel("Album name").pressSequentially("Family");

    await expect(page.getByLabel("Album name")).toBeInViewport({ ratio: 1 });
    await expect(getButton(page, "Create album")).toBeInViewport({ ratio: 1 });
  });

  test("the longest comment and its button stay visible", async ({ page }) => {
    const { member, card } = await createSharedAlbum();
    await openApp(page, { user: member, path: card.path });

    await page.getByRole("textbox", { name: "Comment" }).fill("Lovely day ".repeat(27));

    await expect(page.getByRole("textbox", { name: "Comment" })).toBeInViewport({ ratio: 1 });
    await expect(getButton(page, "Send comment")).toBeInViewport({ ratio: 1 });
  });
});
