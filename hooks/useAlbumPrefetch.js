import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { createCardListOptions } from "../api/albumCards";
import { useAlbumsQuery } from "../api/albums";

const PREFETCHED_ALBUM_COUNT = 12;

/** Caches the first cards of the newest albums, so that they open at once and offline. */
export function useAlbumPrefetch() {
  const queryClient = useQueryClient();
  const { data: albums } = useAlbumsQuery();

  useEffect(() => {
    for (const { id } of albums?.slice(0, PREFETCHED_ALBUM_COUNT) ?? []) {
      // With this staleTime, only a list that is missing or was invalidated is requested.
      queryClient.prefetchInfiniteQuery({ ...createCardListOptions(id), staleTime: Infinity });
    }
  }, [albums, queryClient]);
}
