import { act, renderHook, waitFor } from "@testing-library/react-native";
import { File, Paths } from "expo-file-system";
import { albumKeys } from "../../api/albumCache";
import { dropOlderDiaryPages } from "../../api/diary";
import { entryKeys } from "../../api/entryCache";
import { listOfflineImagePaths } from "../../api/offlineImages";
import { useOfflineImages } from "../../hooks/useOfflineImages";
import { offlineImages } from "../../services/offlineImages";
import { useConnectivityStore } from "../../stores/connectivityStore";
import { useOfflineImageStore } from "../../stores/offlineImageStore";
import { startSession } from "../../stores/sessionStore";
import { createTestQueryClient, createWrapper } from "../support/providers";
import { createTokens, mockServer } from "../support/server";

const IMAGE_BYTES = new Uint8Array([1, 2, 3]);
const DIARY_KEY = entryKeys.list({});

let queryClient;
let requests;

/** Returns infinite query data with one card per page. */
function createPages(...paths) {
  return {
    pages: paths.map((path) => ({ results: [{ thumbnail_url: path }] })),
    pageParams: paths
  };
}

function renderOfflineImages() {
  return renderHook(useOfflineImages, {
    wrapper: createWrapper({ services: { offlineImages }, queryClient })
  });
}

function waitForStoredKeys(expectedKeys) {
  return waitFor(async () => {
    expect(Object.keys(useOfflineImageStore.getState().urisByKey)).toEqual(expectedKeys);
    expect(Object.keys(await offlineImages.listUris())).toEqual(expectedKeys);
  });
}

beforeEach(async () => {
  await Promise.all(Object.keys(await offlineImages.listUris()).map(offlineImages.remove));
  useOfflineImageStore.setState({ urisByKey: {} });
  useConnectivityStore.setState({ isOffline: false });
  startSession(createTokens("user"));
  queryClient = createTestQueryClient();
  requests = mockServer(({ url }) =>
    url === "/deleted" ? { status: 404 } : { data: IMAGE_BYTES.buffer }
  );
});

test("an image is stored in the document directory, which the system does not evict", async () => {
  const uri = await offlineImages.save("key", IMAGE_BYTES);

  expect(uri.startsWith(Paths.document.uri)).toBe(true);
  expect(await new File(uri).bytes()).toEqual(IMAGE_BYTES);
});

test("the thumbnails of Home and of albums are stored", async () => {
  queryClient.setQueryData(DIARY_KEY, createPages("/entry"));
  queryClient.setQueryData(albumKeys.list, [
    { id: "album", preview_cards: [{ thumbnail_url: "/cover" }] }
  ]);
  queryClient.setQueryData(albumKeys.cards("album"), createPages("/card"));

  renderOfflineImages();

  await waitForStoredKeys(["_entry", "_cover", "_card"]);
});

test("only the four pages that the stored cache keeps are listed", () => {
  queryClient.setQueryData(DIARY_KEY, createPages("/1", "/2", "/3", "/4", "/5"));

  expect(listOfflineImagePaths(queryClient)).toEqual(["/1", "/2", "/3", "/4"]);
});

test("an image that is already stored is not requested again", async () => {
  await offlineImages.save("_stored", IMAGE_BYTES);
  queryClient.setQueryData(DIARY_KEY, createPages("/stored", "/new"));

  renderOfflineImages();
  await waitForStoredKeys(["_stored", "_new"]);

  expect(requests.map((request) => request.url)).toEqual(["/new"]);
});

test("a failed request does not stop the other images", async () => {
  queryClient.setQueryData(DIARY_KEY, createPages("/deleted", "/entry"));

  renderOfflineImages();

  await waitForStoredKeys(["_entry"]);
});

test("missing images are stored after reconnecting", async () => {
  useConnectivityStore.setState({ isOffline: true });
  queryClient.setQueryData(DIARY_KEY, createPages("/entry"));
  renderOfflineImages();

  await act(async () => useConnectivityStore.setState({ isOffline: false }));

  await waitForStoredKeys(["_entry"]);
});

test("emptying the cache, as a sign-out does, deletes every image", async () => {
  queryClient.setQueryData(DIARY_KEY, createPages("/entry"));
  renderOfflineImages();
  await waitForStoredKeys(["_entry"]);

  act(() => queryClient.removeQueries());

  await waitForStoredKeys([]);
});

test("dropping older pages keeps those that are available offline", () => {
  queryClient.setQueryData(DIARY_KEY, createPages("/1", "/2", "/3", "/4", "/5", "/6"));

  dropOlderDiaryPages(queryClient);

  expect(queryClient.getQueryData(DIARY_KEY)).toEqual(createPages("/1", "/2", "/3", "/4"));
});
