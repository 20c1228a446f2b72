import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";
import { useMarkAlbumSeenMutation } from "../api/albums";
import { useIsOffline } from "../stores/connectivityStore";

/** Marks `album` as seen while its screen shows, and tracks which cards have unread comments. */
export function useUnseenActivity(album) {
  const { mutate: markSeen } = useMarkAlbumSeenMutation(album.id);
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const [previousVisitTime] = useState(() => Date.parse(album.seen_at));
  const [openedEntryIds, setOpenedEntryIds] = useState([]);

  useEffect(() => {
    if (album.has_unseen && isFocused && !isOffline) markSeen();
    // A change of seen_at with has_unseen still true means that more arrived in between.
  }, [album.has_unseen, album.seen_at, isFocused, isOffline, markSeen]);

  return {
    hasUnreadComments: (card) =>
      Date.parse(card.last_comment_at) > previousVisitTime &&
      !openedEntryIds.includes(card.entry_id),
    markCardRead: (card) => setOpenedEntryIds((entryIds) => [...entryIds, card.entry_id])
  };
}
