import { Redirect, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useAlbumQuery } from "../../api/albums";
import { useHasAccount } from "../../hooks/useHasAccount";
import CardGridSkeleton from "../Card/CardGridSkeleton";
import QueryFallback from "../common/QueryFallback";
import Screen from "../common/Screen";
import ScrollingState from "../common/ScrollingState";
import StackHeader from "../Header/StackHeader";
import ScreenExit from "./ScreenExit";

/**
 * Renders `content` with the route's album, and leaves the screen when the user loses that album.
 *
 * @param {import("react").ComponentType<{ album: import("../../api/albums").Album }>} props.content
 */
export default function AlbumGate({ content: Content }) {
  const { albumId } = useLocalSearchParams();
  const hasAccount = useHasAccount();
  const query = useAlbumQuery(albumId);
  const album = query.data;
  const [knownName, setKnownName] = useState(null);
  if (album && album.name !== knownName) setKnownName(album.name);

  if (!hasAccount) return <Redirect href="/albums" />;
  if (album) return <Content album={album} />;
  // An album that this screen never showed may be missing only from an outdated list.
  if (album === null && (knownName || !query.isFetching)) {
    const subject = knownName ? `“${knownName}”` : "That album";
    return <ScreenExit href="/albums" message={`${subject} is no longer in your albums.`} />;
  }
  return (
    <Screen isScrollable={false} header={<StackHeader />}>
      <ScrollingState>
        <QueryFallback query={query} skeleton={<CardGridSkeleton columnCount={3} rowCount={3} />} />
      </ScrollingState>
    </Screen>
  );
}
