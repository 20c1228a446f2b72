import { completeDraft, setDraftPhoto, updateDraft, useDraftStore } from "../../stores/draftStore";
import { isEntryDateAccepted } from "../../utils/entryDate";

jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));

const PHOTO = { date: "2027-01-11", photoKey: "key", sourceUri: "ph://1" };
const getDraft = () => useDraftStore.getState().draft;

test("another photo of the same day keeps the title under a new entry id", () => {
  setDraftPhoto(PHOTO);
  updateDraft({ title: "Lake" });
  const { entryId } = getDraft();

  setDraftPhoto({ ...PHOTO, sourceUri: "ph://2" });

  expect(getDraft().title).toBe("Lake");
  expect(getDraft().entryId).not.toBe(entryId);
});

test("a photo of a later day starts without a title", () => {
  setDraftPhoto(PHOTO);
  updateDraft({ title: "Lake" });

  setDraftPhoto({ ...PHOTO, date: "2027-01-12" });

  expect(getDraft().title).toBe("");
});

test("a slow upload does not end a draft that was started meanwhile", () => {
  setDraftPhoto(PHOTO);
  const uploadingDraft = getDraft();
  setDraftPhoto({ ...PHOTO, sourceUri: "ph://2" });

  completeDraft(uploadingDraft);

  expect(getDraft().sourceUri).toBe("ph://2");
});

test.each([
  ["2027-01-12T12:59Z", true],
  ["2027-01-12T13:00Z", false]
])("at %s, the date 2027-01-11 is accepted=%s", (time, expected) => {
  jest.useFakeTimers({ now: Date.parse(time) });

  expect(isEntryDateAccepted("2027-01-11")).toBe(expected);
});
