import { randomUUID } from "expo-crypto";
import { createPersistedStore } from "./createPersistedStore";

/** Unsent comments as `{ id, text }`, by card. They survive leaving the screen and a restart. */
export const useCommentDraftStore = createPersistedStore({
  name: "commentDrafts",
  scope: "user",
  initialState: { draftsByCard: {} }
});

/** An edit gets a new id, so the server skips a resent draft only when its text is unchanged. */
export function setCommentDraft(cardKey, text) {
  useCommentDraftStore.setState(({ draftsByCard }) => {
    const { [cardKey]: previousDraft, ...otherDrafts } = draftsByCard;
    return {
      draftsByCard: text ? { ...otherDrafts, [cardKey]: { id: randomUUID(), text } } : otherDrafts
    };
  });
}

/** Removes the draft `draftId`, unless the user has edited it since it was sent. */
export function removeSentDraft(cardKey, draftId) {
  if (useCommentDraftStore.getState().draftsByCard[cardKey]?.id === draftId) {
    setCommentDraft(cardKey, "");
  }
}
