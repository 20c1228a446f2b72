import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { albumKeys, invalidateAlbum, removeAlbum } from "../api/albumCache";
import { entryKeys } from "../api/entryCache";
import { openLiveConnection } from "../api/liveConnection";
import { useIsOffline } from "../stores/connectivityStore";
import { useSessionStore } from "../stores/sessionStore";
import { useAppStateListener } from "./useAppStateListener";

const EVENT_HANDLERS = {
  // The server keeps no events for a device while it is disconnected.
  ready: (queryClient) => queryClient.invalidateQueries({ queryKey: albumKeys.all }),
  album_changed: invalidateAlbum,
  album_removed: removeAlbum,
  entry_changed: (queryClient) => queryClient.invalidateQueries({ queryKey: entryKeys.all })
};

/** Refreshes what the server reports as changed, while an account is online in the foreground. */
export function useLiveUpdates() {
  const queryClient = useQueryClient();
  const accountId = useSessionStore(({ session, isSignInRequired }) =>
    session && !session.isGuest && !isSignInRequired ? session.userId : null
  );
  const isOffline = useIsOffline();
  const [isInBackground, setIsInBackground] = useState(false);
  useAppStateListener("background", () => setIsInBackground(true));
  useAppStateListener("active", () => setIsInBackground(false));

  useEffect(() => {
    if (!accountId || isOffline || isInBackground) return undefined;
    return openLiveConnection(({ type, id }) => EVENT_HANDLERS[type]?.(queryClient, id));
  }, [queryClient, accountId, isOffline, isInBackground]);
}
