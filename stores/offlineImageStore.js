import { create } from "zustand";

/** Local URIs of the pinned images, by the key that `getOfflineImageKey` returns. */
export const useOfflineImageStore = create(() => ({ urisByKey: {} }));

/** @param {string} imagePath Server-relative image URL. The result is a valid file name. */
export function getOfflineImageKey(imagePath) {
  return imagePath.replace(/[^\w-]/g, "_");
}

/**
 * @param {string | null | undefined} imagePath Server-relative image URL.
 * @returns {string | undefined} The URI of the pinned copy, if there is one.
 */
export function useOfflineImageUri(imagePath) {
  return useOfflineImageStore((state) =>
    imagePath ? state.urisByKey[getOfflineImageKey(imagePath)] : undefined
  );
}
