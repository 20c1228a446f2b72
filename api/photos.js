import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { useServices } from "../contexts/ServicesContext";

const libraryKey = ["photoLibrary"];

const isReadable = (access) => access === "full" || access === "limited";

/**
 * The library's `access` level and its `photos` of the ISO date `date`. It is read again when the
 * library changes and when the app returns to the foreground, such as from Settings.
 */
export function useLibraryQuery(date) {
  const { photoLibrary } = useServices();
  const queryClient = useQueryClient();

  const query = useQuery({
    queryKey: [...libraryKey, date],
    queryFn: async () => {
      let access = await photoLibrary.getPermission();
      if (access === "undetermined") access = await photoLibrary.requestPermission();
      return { access, photos: isReadable(access) ? await photoLibrary.listPhotos(date) : [] };
    },
    networkMode: "always",
    retry: false,
    staleTime: 0,
    gcTime: 0,
    meta: { isTransient: true }
  });

  // Without access, the library's change observer crashes Android 9 and older.
  const canSubscribe = isReadable(query.data?.access);
  useEffect(() => {
    if (!canSubscribe) return undefined;
    return photoLibrary.subscribe(() => queryClient.invalidateQueries({ queryKey: libraryKey }));
  }, [photoLibrary, queryClient, canSubscribe]);

  return query;
}
