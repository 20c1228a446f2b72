import { FlashList } from "@shopify/flash-list";
import { useScrollToTop } from "expo-router";
import { useRef } from "react";
import { styled } from "styled-components/native";
import { useAlbumsQuery } from "../../api/albums";
import { radii, sizes, spacing } from "../../constants/theme";
import { useColumnWidth } from "../../hooks/useColumnWidth";
import QueryFallback from "../common/QueryFallback";
import ScrollingState from "../common/ScrollingState";
import Skeleton from "../common/Skeleton";
import StateView from "../common/StateView";
import { COVER_ASPECT_RATIO, getTintIndex } from "./AlbumCover";
import AlbumTile from "./AlbumTile";

const COLUMN_COUNT = 2;
const COLUMN_GAP = spacing.lg;
const SKELETON_TILE_COUNT = 4;
const LIST_PADDING = spacing.screen - COLUMN_GAP / 2;

function AlbumListSkeleton({ tileWidth }) {
  return (
    <SkeletonGrid>
      {Array.from({ length: SKELETON_TILE_COUNT }, (_, index) => (
        <Cell key={index} style={{ gap: spacing.sm, alignItems: "flex-start" }}>
          <Skeleton
            width={tileWidth}
            height={tileWidth / COVER_ASPECT_RATIO}
            radius={radii.panel}
          />
          <Skeleton width={tileWidth * 0.6} height={16} />
          <Skeleton width={tileWidth * 0.4} height={12} />
        </Cell>
      ))}
    </SkeletonGrid>
  );
}

export default function AlbumList() {
  const query = useAlbumsQuery();
  const albums = query.data;
  const tileWidth = useColumnWidth(COLUMN_COUNT, COLUMN_GAP);
  const listRef = useRef(null);
  useScrollToTop(listRef);

  if (!albums?.length) {
    return (
      <ScrollingState bottomPadding={sizes.floatingButtonClearance}>
        {albums ? (
          <StateView
            title="Make an album to collect your cards."
            message="It stays private until you invite someone."
          />
        ) : (
          <QueryFallback query={query} skeleton={<AlbumListSkeleton tileWidth={tileWidth} />} />
        )}
      </ScrollingState>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={albums}
      numColumns={COLUMN_COUNT}
      keyExtractor={(album) => album.id}
      renderItem={({ item: album, index }) => (
        <Cell>
          <AlbumTile album={album} tintIndex={getTintIndex(albums, index)} width={tileWidth} />
        </Cell>
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        paddingHorizontal: LIST_PADDING,
        paddingBottom: sizes.floatingButtonClearance
      }}
    />
  );
}

const Cell = styled.View`
  align-items: center;
  padding: ${spacing.xs}px ${COLUMN_GAP / 2}px ${spacing.lg}px;
`;

const SkeletonGrid = styled.View`
  flex-flow: row wrap;
  padding: 0 ${LIST_PADDING}px;
`;
