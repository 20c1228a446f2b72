import { notifyManager, useQueryClient } from "@tanstack/react-query";
import { useCallback, useEffect, useState, useSyncExternalStore } from "react";
import {
  downloadOfflineImages,
  listOfflineImagePaths,
  pruneOfflineImages
} from "../api/offlineImages";
import { useServices } from "../contexts/ServicesContext";
import { useIsOffline } from "../stores/connectivityStore";
import { useOfflineImageStore } from "../stores/offlineImageStore";
import { reportError } from "../utils/monitoring";

/** Returns the paths as JSON, which stays equal while they do. */
function useOfflineImagePathsJson() {
  const queryClient = useQueryClient();
  const subscribeToCache = useCallback(
    (onChange) => queryClient.getQueryCache().subscribe(notifyManager.batchCalls(onChange)),
    [queryClient]
  );
  return useSyncExternalStore(subscribeToCache, () =>
    JSON.stringify(listOfflineImagePaths(queryClient))
  );
}

/**
 * Keeps on the device exactly the thumbnails that the stored cache names. A deleted entry, a lost
 * album and a sign-out all leave the cache, so their images go too.
 */
export function useOfflineImages() {
  const { offlineImages } = useServices();
  const pathsJson = useOfflineImagePathsJson();
  const isOffline = useIsOffline();
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    offlineImages.listUris().then((urisByKey) => {
      useOfflineImageStore.setState({ urisByKey });
      setIsRestored(true);
    }, reportError);
  }, [offlineImages]);

  useEffect(() => {
    if (!isRestored) return undefined;
    const paths = JSON.parse(pathsJson);
    const controller = new AbortController();

    pruneOfflineImages(offlineImages, paths)
      .then(() => !isOffline && downloadOfflineImages(offlineImages, paths, controller.signal))
      .catch(reportError);
    return () => controller.abort();
  }, [offlineImages, pathsJson, isOffline, isRestored]);
}
