import { styled } from "styled-components/native";
import { DRAWING_ASPECT_RATIO } from "../../constants/card";
import { paperColors, sizes, spacing } from "../../constants/theme";
import AppText from "../common/AppText";
import PrivateImage from "../common/PrivateImage";
import Touchable from "../common/Touchable";

const THUMBNAIL_WIDTH = 36;
const THUMBNAIL_STYLE = {
  width: THUMBNAIL_WIDTH,
  height: THUMBNAIL_WIDTH / DRAWING_ASPECT_RATIO,
  borderRadius: 6,
  backgroundColor: paperColors.blank
};

/** Thumbnails of all `versions`. The one with `shownIndex` is on the card. */
export default function VersionHistory({ versions, shownIndex, onShow }) {
  return (
    <Row role="radiogroup" aria-label="Versions">
      {versions.map(({ index, thumbnail_url: thumbnailUrl }) => (
        <Thumbnail
          key={index}
          role="radio"
          aria-label={`Version ${index + 1}`}
          aria-checked={index === shownIndex}
          onPress={() => onShow(index)}
        >
          <PrivateImage path={thumbnailUrl} style={THUMBNAIL_STYLE} />
        </Thumbnail>
      ))}
      {versions.length === 1 && (
        <AppText variant="caption" color="textMuted" style={{ marginLeft: spacing.xs }}>
          Version 1
        </AppText>
      )}
    </Row>
  );
}

const Row = styled.View`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.xs}px;
`;

const Thumbnail = styled(Touchable)`
  width: ${sizes.touchTarget}px;
  padding: 2px;
  border: 2px solid
    ${({ theme, "aria-checked": isShown }) => (isShown ? theme.colors.primary : "transparent")};
  border-radius: 10px;
`;
