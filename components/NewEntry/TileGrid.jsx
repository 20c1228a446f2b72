import { FlatList } from "react-native";
import { spacing } from "../../constants/theme";
import { useColumnWidth } from "../../hooks/useColumnWidth";

export const COLUMN_COUNT = 3;
const TILE_GAP = 10;

const CONTENT_STYLE = {
  gap: TILE_GAP,
  paddingHorizontal: spacing.screen,
  paddingVertical: spacing.sm
};

/** Three columns of `renderTile(item, width, index)`. Other props go to FlatList. */
export default function TileGrid({ renderTile, ...listProps }) {
  const width = useColumnWidth(COLUMN_COUNT, TILE_GAP);
  return (
    <FlatList
      numColumns={COLUMN_COUNT}
      initialNumToRender={5}
      windowSize={5}
      columnWrapperStyle={{ gap: TILE_GAP }}
      contentContainerStyle={CONTENT_STYLE}
      renderItem={({ item, index }) => renderTile(item, width, index)}
      {...listProps}
    />
  );
}
