import * as Sentry from "@sentry/react-native";
import { act, renderHook, waitFor } from "@testing-library/react-native";
import { entryKeys } from "../../api/entryCache";
import { useAutomaticSave } from "../../hooks/useAutomaticSave";
import { startAwaitingVersion, useSavingStore } from "../../stores/savingStore";
import { endSession, startSession } from "../../stores/sessionStore";
import { createTestQueryClient, createWrapper } from "../support/providers";
import { createTokens, mockServer } from "../support/server";

const READY_ENTRY = { id: "e1", image_url: "/v0", active_job_id: null, versions: [{ index: 0 }] };
const REDRAWN_ENTRY = { ...READY_ENTRY, versions: [{ index: 0 }, { index: 1 }] };

const photoLibrary = { canSave: jest.fn(), saveDrawing: jest.fn() };

function renderAutomaticSave(queryClient = createTestQueryClient()) {
  renderHook(useAutomaticSave, {
    wrapper: createWrapper({ services: { photoLibrary }, queryClient })
  });
  return queryClient;
}

function waitUntilSettled() {
  return waitFor(() => expect(useSavingStore.getState().awaitedVersionIndexes).toEqual({}), {
    timeout: 10_000
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  endSession();
  startSession(createTokens("mina"));
  photoLibrary.canSave.mockResolvedValue(true);
  photoLibrary.saveDrawing.mockResolvedValue({ isInAlbum: true });
});

test("an awaited drawing is saved once, when its job ends", async () => {
  const replies = [{ ...READY_ENTRY, active_job_id: "j1", versions: [] }];
  mockServer(() => ({ data: replies.shift() ?? READY_ENTRY }));
  startAwaitingVersion("e1", 0);

  renderAutomaticSave();

  await waitUntilSettled();
  expect(photoLibrary.saveDrawing).toHaveBeenCalledTimes(1);
});

test("a cached entry from before the redraw does not end the wait", async () => {
  mockServer(() => ({ data: REDRAWN_ENTRY }));
  const queryClient = createTestQueryClient();
  queryClient.setQueryData(entryKeys.detail("e1"), READY_ENTRY);
  startAwaitingVersion("e1", 1);

  renderAutomaticSave(queryClient);

  await waitUntilSettled();
  expect(photoLibrary.saveDrawing).toHaveBeenCalledTimes(1);
});

test("a failed redraw is reported and saves nothing", async () => {
  mockServer(() => ({ data: { ...READY_ENTRY, error_code: "drawing_timeout" } }));
  startAwaitingVersion("e1", 1);

  renderAutomaticSave();

  await waitUntilSettled();
  expect(Sentry.captureMessage.mock.calls).toEqual([
    [expect.stringContaining("drawing_timeout"), "error"]
  ]);
  expect(photoLibrary.saveDrawing).not.toHaveBeenCalled();
});

test("without permission the outcome is recorded, and nothing is saved", async () => {
  mockServer(() => ({ data: READY_ENTRY }));
  photoLibrary.canSave.mockResolvedValue(false);
  startAwaitingVersion("e1", 0);

  renderAutomaticSave();

  await waitUntilSettled();
  expect(useSavingStore.getState().lastSave.outcome).toBe("denied");
  expect(photoLibrary.saveDrawing).not.toHaveBeenCalled();
});

test("a failed download is repeated when the entry is fetched again", async () => {
  const exportStatuses = [503, 200];
  mockServer(({ url }) =>
    url.endsWith("/export") ? { status: exportStatuses.shift() } : { data: READY_ENTRY }
  );
  startAwaitingVersion("e1", 0);
  const queryClient = renderAutomaticSave();
  await waitFor(() => expect(useSavingStore.getState().lastSave?.outcome).toBe("failed"));

  await act(() => queryClient.invalidateQueries());

  await waitUntilSettled();
  expect(photoLibrary.saveDrawing).toHaveBeenCalledTimes(1);
});

test("a deleted entry ends the wait", async () => {
  mockServer(() => ({ status: 404, data: { code: "not_found" } }));
  startAwaitingVersion("e1", 0);

  renderAutomaticSave();

  await waitUntilSettled();
  expect(photoLibrary.saveDrawing).not.toHaveBeenCalled();
});
