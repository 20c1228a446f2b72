import { Image } from "expo-image";

export const albumKeys = {
  all: ["albums"],
  list: ["albums", "list"],
  /** Starts with the list's key, so that whatever invalidates the list invalidates it too. */
  holdingEntry: (entryId) => ["albums", "list", entryId],
  album: (albumId) => ["albums", albumId],
  cards: (albumId) => ["albums", albumId, "cards"],
  invites: (albumId) => ["albums", albumId, "invites"],
  card: (albumId, entryId) => ["albums", albumId, "card", entryId],
  comments: (albumId, entryId) => ["albums", albumId, "comments", entryId]
};

export function invalidateAlbum(queryClient, albumId) {
  return Promise.all([
    queryClient.invalidateQueries({ queryKey: albumKeys.list }),
    queryClient.invalidateQueries({ queryKey: albumKeys.album(albumId) })
  ]);
}

/** Applies a confirmed change to the list. A fetch that started before it would undo it. */
async function updateAlbumList(queryClient, updateAlbums) {
  await queryClient.cancelQueries({ queryKey: albumKeys.list, exact: true });
  queryClient.setQueryData(albumKeys.list, (albums) => albums && updateAlbums(albums));
  queryClient.invalidateQueries({ queryKey: albumKeys.list });
}

/** Replaces `album` in the cached list, or adds it at the start. */
export function storeAlbum(queryClient, album) {
  return updateAlbumList(queryClient, (albums) =>
    albums.some(({ id }) => id === album.id)
      ? albums.map((cachedAlbum) => (cachedAlbum.id === album.id ? album : cachedAlbum))
      : [album, ...albums]
  );
}

/** Deletes the cached cards, comments and images of an album that the user no longer belongs to. */
export function removeAlbumContent(queryClient, albumId) {
  queryClient.removeQueries({ queryKey: albumKeys.album(albumId) });
  // expo-image cannot evict one key. Pinned offline copies keep the other cards on the phone.
  Image.clearMemoryCache();
  Image.clearDiskCache();
}

export async function removeAlbum(queryClient, albumId) {
  await updateAlbumList(queryClient, (albums) => albums.filter(({ id }) => id !== albumId));
  removeAlbumContent(queryClient, albumId);
}
