import { act, renderHook } from "@testing-library/react-native";
import { getPendingResultAsync } from "expo-image-picker";
import { useDraftSupport } from "../../hooks/useDraftSupport";
import { camera } from "../../services/camera";
import { setDraftPhoto, useDraftStore } from "../../stores/draftStore";
import { endSession, startSession } from "../../stores/sessionStore";
import { getTodayIsoDate } from "../../utils/dates";
import { createWrapper } from "../support/providers";
import { createTokens, mockServer } from "../support/server";

jest.mock("expo-image-picker", () => ({ getPendingResultAsync: jest.fn() }));

const draftPhoto = { save: async () => "photo-key", clear: jest.fn() };

async function launchApp({ pendingPhotoDate } = {}) {
  const asset = { uri: "file:///capture.jpg", exif: { DateTimeOriginal: pendingPhotoDate } };
  getPendingResultAsync.mockResolvedValue(pendingPhotoDate ? { assets: [asset] } : null);
  renderHook(useDraftSupport, { wrapper: createWrapper({ services: { camera, draftPhoto } }) });
  await act(() => new Promise((resolve) => setImmediate(resolve)));
}

beforeEach(() => {
  mockServer(() => ({ data: [] }));
  endSession();
  startSession(createTokens("mina"));
  draftPhoto.clear.mockClear();
});

test("a capture during which Android ended the app becomes the draft", async () => {
  await launchApp({ pendingPhotoDate: getTodayIsoDate() });

  expect(useDraftStore.getState().draft.sourceUri).toBe("file:///capture.jpg");
});

test("a missed pick of an old photo makes no draft", async () => {
  await launchApp({ pendingPhotoDate: "2020:05:01 10:00:00" });

  expect(useDraftStore.getState().draft).toBeNull();
});

test("signing out deletes the draft's photo", async () => {
  setDraftPhoto({ date: "2027-01-11", photoKey: "photo-key", sourceUri: "ph://1" });
  await launchApp();

  endSession();

  expect(draftPhoto.clear).toHaveBeenCalledTimes(1);
});
