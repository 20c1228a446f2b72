import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { useServices } from "../contexts/ServicesContext";

const libraryKey = ["photoLibrary"];

/**
 * The library's `access` level and its `photos` of the ISO date `date`. It is read again when the
 * library changes and when the app returns to the foreground, such as from Settings.
 */
export function useLibraryQuery(date) {
  const { photoLibrary } = useServices();
  const queryClient = useQueryClient();

  useEffect(
    () => photoLibrary.subscribe(() => queryClient.invalidateQueries({ queryKey: libraryKey })),
    [photoLibrary, queryClient]
  );

  return useQuery({
    queryKey: [...libraryKey, date],
    queryFn: async () => {
      let access = await photoLibrary.getPermission();
      if (access === "undetermined") access = await photoLibrary.requestPermission();
      const isReadable = access === "full" || access === "limited";
      return { access, photos: isReadable ? await photoLibrary.listPhotos(date) : [] };
    },
    networkMode: "always",
    retry: false,
    staleTime: 0,
    gcTime: 0,
    meta: { isTransient: true }
  });
}
