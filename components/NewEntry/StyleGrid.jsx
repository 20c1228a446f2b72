import { getServerUrl } from "../../api/client";
import { spacing } from "../../constants/theme";
import AppText from "../common/AppText";
import ImageTile from "./ImageTile";
import TileGrid from "./TileGrid";

/** @param {{ styles: import("../../api/styles").Style[] }} props */
export default function StyleGrid({ styles, selectedId, onSelect }) {
  const renderTile = (style, width) => (
    <ImageTile
      uri={getServerUrl(style.sample_url)}
      width={width}
      accessibilityHint={style.description}
      isSelected={style.id === selectedId}
      onPress={() => onSelect(style)}
    >
      <AppText
        variant="captionStrong"
        color={style.id === selectedId ? "primary" : "text"}
        align="center"
        style={{ marginTop: spacing.sm }}
      >
        {style.name}
      </AppText>
    </ImageTile>
  );

  return <TileGrid data={styles} renderTile={renderTile} />;
}
