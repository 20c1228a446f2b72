import { styled } from "styled-components/native";
import { DRAWING_ASPECT_RATIO } from "../../constants/card";
import { getColor, radii, spacing } from "../../constants/theme";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import Touchable from "../common/Touchable";

/** A tile of the photo grid that opens another source, such as the camera. */
export default function SourceTile({ icon, label, width, onPress }) {
  return (
    <Tile style={{ width, minHeight: width / DRAWING_ASPECT_RATIO }} onPress={onPress}>
      <Icon source={icon} size={28} color="textMuted" />
      <AppText variant="captionStrong" color="textMuted" align="center">
        {label}
      </AppText>
    </Tile>
  );
}

const Tile = styled(Touchable)`
  align-items: center;
  justify-content: center;
  gap: ${spacing.sm}px;
  border-radius: ${radii.tile}px;
  background-color: ${getColor("surfaceMuted")};
`;
