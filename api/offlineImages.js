import { isAxiosError } from "axios";
import { getOfflineImageKey, useOfflineImageStore } from "../stores/offlineImageStore";
import { albumKeys } from "./albumCache";
import { apiClient, getServerUrl } from "./client";
import { entryKeys } from "./entryCache";
import { selectAllResults } from "./pagination";
import { keepFirstPages } from "./queryPersistence";

/** Returns the thumbnails of the pages that the stored cache keeps: Home's first, then albums'. */
export function listOfflineImagePaths(queryClient) {
  const listStoredCards = (queryKey) => {
    const data = queryClient.getQueryData(queryKey);
    return data ? selectAllResults(keepFirstPages(data)) : [];
  };
  const albums = queryClient.getQueryData(albumKeys.list) ?? [];
  const cards = [
    ...listStoredCards(entryKeys.list({})),
    ...albums.flatMap((album) => album.preview_cards),
    ...albums.flatMap((album) => listStoredCards(albumKeys.cards(album.id)))
  ];
  return [...new Set(cards.map((card) => card.thumbnail_url).filter(Boolean))];
}

function updateUris(getNewUris) {
  useOfflineImageStore.setState(({ urisByKey }) => ({ urisByKey: getNewUris(urisByKey) }));
}

/** Deletes every stored image that `paths` does not name. */
export async function pruneOfflineImages(offlineImages, paths) {
  const keptKeys = new Set(paths.map(getOfflineImageKey));
  const storedUris = Object.entries(useOfflineImageStore.getState().urisByKey);
  const removedKeys = storedUris.map(([key]) => key).filter((key) => !keptKeys.has(key));

  updateUris(() => Object.fromEntries(storedUris.filter(([key]) => keptKeys.has(key))));
  await Promise.all(removedKeys.map((key) => offlineImages.remove(key)));
}

/** Downloads the images of `paths` that are not stored, one at a time, until `signal` aborts. */
export async function downloadOfflineImages(offlineImages, paths, signal) {
  for (const path of paths) {
    const key = getOfflineImageKey(path);
    if (signal.aborted) return;
    if (key in useOfflineImageStore.getState().urisByKey) continue;

    try {
      const config = { responseType: "arraybuffer", signal };
      const response = await apiClient.get(getServerUrl(path), config);
      const uri = await offlineImages.save(key, new Uint8Array(response.data));
      updateUris((urisByKey) => ({ ...urisByKey, [key]: uri }));
    } catch (error) {
      // A failed request skips one image, which the next run requests again.
      if (!isAxiosError(error)) throw error;
    }
  }
}
