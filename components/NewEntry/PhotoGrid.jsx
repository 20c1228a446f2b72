import Camera from "lucide-react-native/icons/camera";
import { styled } from "styled-components/native";
import { spacing } from "../../constants/theme";
import { formatDayHeading } from "../../utils/dates";
import { formatCount } from "../../utils/text";
import AppText from "../common/AppText";
import Button from "../common/Button";
import ImageTile from "./ImageTile";
import SourceTile from "./SourceTile";
import TileGrid from "./TileGrid";

const CAMERA_ITEM = { uri: "camera" };

/** The `photos` of the ISO date `date`, after a tile for the camera. */
export default function PhotoGrid({ date, photos, selectedUri, onSelect, onCamera, onPicker }) {
  const renderTile = (photo, width, index) =>
    photo === CAMERA_ITEM ? (
      <SourceTile icon={Camera} label="Camera" width={width} onPress={onCamera} />
    ) : (
      <ImageTile
        uri={photo.uri}
        width={width}
        aria-label={`Photo ${index} of ${photos.length}`}
        isSelected={photo.uri === selectedUri}
        onPress={() => onSelect(photo.uri)}
      />
    );

  return (
    <TileGrid
      data={[CAMERA_ITEM, ...photos]}
      keyExtractor={(photo) => photo.uri}
      renderTile={renderTile}
      ListFooterComponent={
        <Footer>
          <AppText color="textMuted" align="center">
            {formatCount(photos.length, "photo")} from {formatDayHeading(date)}
          </AppText>
          <Button label="Choose from library" variant="text" onPress={onPicker} />
        </Footer>
      }
    />
  );
}

const Footer = styled.View`
  padding-top: ${spacing.sm}px;
`;
