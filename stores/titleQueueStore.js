import { createPersistedStore } from "./createPersistedStore";

/** Title edits that the server has not confirmed yet, by entry id. */
export const useTitleQueueStore = createPersistedStore({
  name: "titleQueue",
  scope: "user",
  initialState: { titles: {} }
});

export function queueTitle(entryId, title) {
  useTitleQueueStore.setState(({ titles }) => ({ titles: { ...titles, [entryId]: title } }));
}

/** Removes the edit of `entryId`, unless a newer one has replaced `title` meanwhile. */
export function dequeueTitle(entryId, title) {
  const { [entryId]: queuedTitle, ...otherTitles } = useTitleQueueStore.getState().titles;
  if (queuedTitle === title) useTitleQueueStore.setState({ titles: otherTitles });
}
