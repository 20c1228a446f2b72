import { renderHook, waitFor } from "@testing-library/react-native";
import { Image } from "expo-image";
import { albumKeys, removeAlbum, storeAlbum } from "../../api/albumCache";
import { useAlbumsQuery } from "../../api/albums";
import { startSession } from "../../stores/sessionStore";
import { createTestQueryClient, createWrapper } from "../support/providers";
import { createTokens, mockServer } from "../support/server";

jest.mock("expo-image", () => ({
  Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() }
}));

const family = { id: "family" };
const trip = { id: "trip" };
let queryClient;

function renderAlbumsQuery() {
  return renderHook(() => useAlbumsQuery(), { wrapper: createWrapper({ queryClient }) }).result;
}

beforeEach(() => {
  startSession(createTokens("mina"));
  queryClient = createTestQueryClient();
  queryClient.setQueryData(albumKeys.list, [family, trip]);
  queryClient.setQueryData(albumKeys.cards(family.id), "family cards");
  queryClient.setQueryData(albumKeys.cards(trip.id), "trip cards");
});

test("removeAlbum deletes that album's cached content and no other's", async () => {
  await removeAlbum(queryClient, family.id);

  expect(queryClient.getQueriesData({ queryKey: albumKeys.all })).toEqual([
    [albumKeys.list, [trip]],
    [albumKeys.cards(trip.id), "trip cards"]
  ]);
  expect(Image.clearDiskCache).toHaveBeenCalled();
});

test("an album that is missing from a fetched list loses its cached content", async () => {
  mockServer(() => ({ data: { results: [trip], next: null } }));

  const result = renderAlbumsQuery();

  await waitFor(() => expect(result.current.data).toEqual([trip]));
  expect(queryClient.getQueryData(albumKeys.cards(family.id))).toBeUndefined();
});

test("the list holds the albums of every page", async () => {
  mockServer(({ params }) => ({
    data: params.cursor
      ? { results: [family], next: null }
      : { results: [trip], next: "https://crayday.test/api/v1/albums?cursor=page2" }
  }));

  const result = renderAlbumsQuery();

  await waitFor(() => expect(result.current.data).toEqual([trip, family]));
});

test("a list fetch that started earlier does not undo a stored album", async () => {
  const newAlbum = { id: "new" };
  let resolveFetch;
  const earlierFetch = queryClient.prefetchQuery({
    queryKey: albumKeys.list,
    queryFn: () => new Promise((resolve) => (resolveFetch = resolve))
  });

  await storeAlbum(queryClient, newAlbum);
  resolveFetch([family, trip]);
  await earlierFetch;

  expect(queryClient.getQueryData(albumKeys.list)).toEqual([newAlbum, family, trip]);
});

test("a guest requests no albums", () => {
  startSession(createTokens("guest"), { isGuest: true });

  expect(renderAlbumsQuery().current.fetchStatus).toBe("idle");
});
