import { act, renderHook, waitFor } from "@testing-library/react-native";
import { launchCameraAsync, requestCameraPermissionsAsync } from "expo-image-picker";
import { usePhotoChoice } from "../../hooks/usePhotoChoice";
import { camera } from "../../services/camera";
import { discardDraft, useDraftStore } from "../../stores/draftStore";
import { createWrapper } from "../support/providers";

jest.mock("expo-router", () => ({ router: { navigate: jest.fn() } }));
jest.mock("expo-image-picker", () => ({
  launchCameraAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn()
}));

const CAPTURE_URI = "file:///cache/capture.jpg";
const getDraft = () => useDraftStore.getState().draft;

/** Runs the action `actionName` to its end, and returns the problem that it left. */
async function choosePhoto(actionName, photoLibrary) {
  const services = { camera, photoLibrary, draftPhoto: { save: async () => "photo-key" } };
  const { result } = renderHook(usePhotoChoice, { wrapper: createWrapper({ services }) });
  act(() => result.current[actionName]());
  await waitFor(() => expect(result.current.problem).not.toBeUndefined());
  return result.current.problem;
}

beforeEach(() => {
  discardDraft();
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  launchCameraAsync.mockResolvedValue({ canceled: false, assets: [{ uri: CAPTURE_URI }] });
});

test("a capture is saved to the library", async () => {
  const savePhoto = jest.fn(async () => {});

  await choosePhoto("takePhoto", { canSave: async () => true, savePhoto });

  expect(savePhoto).toHaveBeenCalledWith(CAPTURE_URI);
});

test.each([
  ["is not permitted", { canSave: async () => false }],
  ["fails", { canSave: async () => true, savePhoto: () => Promise.reject(new Error()) }]
])("a capture is kept as the draft when saving it %s", async (_, photoLibrary) => {
  await choosePhoto("takePhoto", photoLibrary);

  expect(getDraft()).toMatchObject({ sourceUri: CAPTURE_URI, photoKey: "photo-key" });
});

test("a cancelled capture makes no draft", async () => {
  launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  await choosePhoto("takePhoto", {});

  expect(getDraft()).toBeNull();
});

test("a denied camera is reported", async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await choosePhoto("takePhoto", {})).toBe("cameraDenied");
});

test("a picked photo without a date is refused", async () => {
  const pickPhoto = async () => ({ uri: "file:///picked.jpg", date: null });

  expect(await choosePhoto("pickPhoto", { pickPhoto })).toBe("notToday");
});
