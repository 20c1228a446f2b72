import { View } from "react-native";
import { useAlbumsQuery, useEntryAlbumIdsQuery } from "../../api/albums";
import { getErrorMessage } from "../../api/errors";
import { ALBUM_ERROR_MESSAGES } from "../../constants/albums";
import { useIsOffline } from "../../stores/connectivityStore";
import AppText from "../common/AppText";
import InlineFallback from "../common/InlineFallback";
import Notice from "../common/Notice";
import { getTintIndex } from "./AlbumCover";
import AlbumChoiceRow from "./AlbumChoiceRow";

/** The user's albums, marking those that hold `entryId`. `addition` is useAddCardsMutation's. */
export default function AlbumChoices({ entryId, addition }) {
  const isOffline = useIsOffline();
  const albumsQuery = useAlbumsQuery();
  const { data: addedAlbumIds = [] } = useEntryAlbumIdsQuery(entryId);
  const albums = albumsQuery.data;

  if (!albums) {
    return <InlineFallback query={albumsQuery} errorMessage="Couldn't load your albums." />;
  }
  if (albums.length === 0) {
    return <AppText color="textMuted">Make an album to collect your cards.</AppText>;
  }
  return (
    <View>
      {addition.error && (
        <Notice tone="error" message={getErrorMessage(addition.error, ALBUM_ERROR_MESSAGES)} />
      )}
      {albums.map((album, index) => (
        <AlbumChoiceRow
          key={album.id}
          album={album}
          tintIndex={getTintIndex(albums, index)}
          isAdded={addedAlbumIds.includes(album.id)}
          isAdding={addition.isPending && addition.variables.albumId === album.id}
          isDisabled={isOffline}
          onAdd={() => addition.mutate({ albumId: album.id, entryIds: [entryId] })}
        />
      ))}
    </View>
  );
}
