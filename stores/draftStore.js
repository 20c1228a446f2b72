import { randomUUID } from "expo-crypto";
import { createPersistedStore } from "./createPersistedStore";

/**
 * @typedef {object} Draft An entry that has not been uploaded yet.
 * @property {string} entryId Fixed per photo, so that every resend names the same entry.
 * @property {string} date The photo's local date.
 * @property {string} photoKey Its key in the draftPhoto service.
 * @property {string} sourceUri The photo in the library, the picker or the camera.
 * @property {{ id: string, name: string, isCustom: boolean } | null} style
 * @property {string} title
 */

export const useDraftStore = createPersistedStore({
  name: "draft",
  scope: "user",
  initialState: {
    /** @type {Draft | null} */
    draft: null,
    /** The text of the custom style editor. */
    customDescription: "",
    /** @type {{ entryId: string, sourceUri: string } | null} Shown while it is being drawn. */
    uploadedPhoto: null
  }
});

/** Gives the draft a new photo. A style and title that were already chosen today stay. */
export function setDraftPhoto({ date, photoKey, sourceUri }) {
  const { draft } = useDraftStore.getState();
  const { style = null, title = "" } = draft?.date === date ? draft : {};
  useDraftStore.setState({
    draft: { entryId: randomUUID(), date, photoKey, sourceUri, style, title }
  });
}

/** @param {Partial<Draft>} changes */
export function updateDraft(changes) {
  useDraftStore.setState(({ draft }) => ({ draft: draft && { ...draft, ...changes } }));
}

export function discardDraft() {
  useDraftStore.setState({ draft: null });
}

/** Ends the draft that the server has accepted. One that was started meanwhile stays. */
export function completeDraft({ entryId, sourceUri }) {
  useDraftStore.setState(({ draft }) => ({
    draft: draft?.entryId === entryId ? null : draft,
    uploadedPhoto: { entryId, sourceUri }
  }));
}

export function setCustomDescription(customDescription) {
  useDraftStore.setState({ customDescription });
}

/** @param {import("../api/styles").CustomStyle} customStyle */
export function selectCustomStyle({ id, description }) {
  updateDraft({ style: { id, name: description, isCustom: true } });
}
