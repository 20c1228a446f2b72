import { createPersistedStore } from "./createPersistedStore";

/** @typedef {"savedToAlbum" | "savedWithoutAlbum" | "denied" | "failed"} SaveOutcome */

export const useSavingStore = createPersistedStore({
  name: "saving",
  scope: "user",
  initialState: {
    /** For each entry that this device sent to be drawn, the index of the version to save. */
    awaitedVersionIndexes: {},
    /** @type {{ imageUrl: string, outcome: SaveOutcome } | null} */
    lastSave: null
  }
});

export function startAwaitingVersion(entryId, versionIndex) {
  useSavingStore.setState(({ awaitedVersionIndexes }) => ({
    awaitedVersionIndexes: { ...awaitedVersionIndexes, [entryId]: versionIndex }
  }));
}

/** Ends the wait for `versionIndex`, unless the wait for a later version has replaced it. */
export function stopAwaitingVersion(entryId, versionIndex) {
  const { [entryId]: awaitedIndex, ...others } = useSavingStore.getState().awaitedVersionIndexes;
  if (awaitedIndex === versionIndex) useSavingStore.setState({ awaitedVersionIndexes: others });
}

/** @param {SaveOutcome} outcome */
export function recordSaveOutcome(entry, outcome) {
  useSavingStore.setState({ lastSave: { imageUrl: entry.image_url, outcome } });
}

/** @returns {SaveOutcome | null} The last save's outcome, if this drawing missed the album. */
export function useSaveProblem(entry) {
  const lastSave = useSavingStore((state) => state.lastSave);
  const isProblem = lastSave?.imageUrl === entry.image_url && lastSave.outcome !== "savedToAlbum";
  return isProblem ? lastSave.outcome : null;
}
