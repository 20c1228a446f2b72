import { randomUUID } from "node:crypto";
import { callApi, createAccount } from "./api";
import { createEntries } from "./devApi";
import { getButton } from "./entries";
import { openApp } from "./fixtures";

export function createAlbum(owner, name = "Family") {
  return callApi(owner, "POST", "/albums", { id: randomUUID(), name });
}

export function createInvite(owner, album) {
  return callApi(owner, "POST", `/albums/${album.id}/invites`);
}

export async function addMember(owner, album, user) {
  const invite = await createInvite(owner, album);
  await callApi(user, "POST", `/invites/${invite.code}/accept`);
  return invite;
}

/** Creates one entry for each of `titles`, on consecutive days back from January 9, 2027. */
export function createTitledEntries(user, titles) {
  const entries = titles.map((title, index) => ({
    title,
    date: new Date(Date.UTC(2027, 0, 9 - index)).toISOString().slice(0, 10)
  }));
  return createEntries(user.access, entries);
}

export function addEntries(user, album, entries) {
  const body = { entry_ids: entries.map(({ id }) => id) };
  return callApi(user, "POST", `/albums/${album.id}/cards/batch`, body);
}

/** Returns the new cards' entries, each with the `path` of its card in the app and in the API. */
export async function addCards(user, album, titles) {
  const entries = await createTitledEntries(user, titles);
  await addEntries(user, album, entries);
  return entries.map((entry) => ({ ...entry, path: `/albums/${album.id}/cards/${entry.id}` }));
}

export function addComment(user, card, text) {
  return callApi(user, "POST", `${card.path}/comments`, { id: randomUUID(), text });
}

/** Creates Mina's album "Family" with her card "Walk home", and Jo as its member. */
export async function createSharedAlbum() {
  const [owner, member] = await Promise.all([
    createAccount({ displayName: "Mina" }),
    createAccount({ displayName: "Jo" })
  ]);
  const album = await createAlbum(owner);
  const [card] = await addCards(owner, album, ["Walk home"]);
  const invite = await addMember(owner, album, member);
  return { owner, member, album, card, invite };
}

/** Opens the app and resolves once its socket is subscribed, so that later changes are events. */
export async function openLiveApp(page, options) {
  const readyFrame = new Promise((resolve) => {
    page.on("websocket", (socket) =>
      socket.on("framereceived", ({ payload }) => payload.includes('"ready"') && resolve())
    );
  });
  await openApp(page, options);
  await readyFrame;
}

/** Taps the button `name` of the sheet or dialog whose title is `title`. */
export function chooseInModal(page, title, name) {
  return getButton(page.getByRole("dialog", { name: title }), name).click();
}

export function getCardTile(page, title) {
  return page.getByRole("button", { name: new RegExp(`^${title}, .*, by `) });
}
