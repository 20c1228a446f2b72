import Check from "lucide-react-native/icons/check";
import Pencil from "lucide-react-native/icons/pencil";
import { View } from "react-native";
import { styled } from "styled-components/native";
import { STAGE_DISPLAYS } from "../../constants/drawingMessages";
import { shadows, spacing } from "../../constants/theme";
import Card from "../Card/Card";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import IconButton from "../common/IconButton";
import ProgressBar from "../common/ProgressBar";
import TileStatus from "./TileStatus";
import VersionHistory from "./VersionHistory";

const MIN_DETAILS_WIDTH = 280;

/** The card of `entry` showing `version`, above the version history. */
export default function EntryCard({ entry, version, width, onShowVersion, onEditTitle }) {
  const { label, progress } = STAGE_DISPLAYS[entry.stage];
  const isSaved = entry.saved_to_library && version.index === entry.current_version;
  const card = { ...entry, image_url: version.image_url, thumbnail_url: version.thumbnail_url };

  return (
    <Container>
      <View>
        <Card card={card} width={width} isFullSize>
          {entry.active_job_id && (
            <TileStatus pose="drawing" label={label} width={width}>
              <ProgressBar label="Redrawing" progress={progress} />
            </TileStatus>
          )}
        </Card>
        <EditButton
          icon={Pencil}
          label="Edit title"
          background="accentSoft"
          color="onAccentSoft"
          onPress={onEditTitle}
          style={{ boxShadow: shadows.card }}
        />
      </View>
      <Details style={{ width: Math.max(width, MIN_DETAILS_WIDTH) }}>
        <VersionHistory
          versions={entry.versions}
          shownIndex={version.index}
          onShow={onShowVersion}
        />
        {isSaved && (
          <SavedLabel>
            <Icon source={Check} size={16} color="success" />
            <AppText variant="captionStrong" color="success">
              Saved to Photos
            </AppText>
          </SavedLabel>
        )}
      </Details>
    </Container>
  );
}

const Container = styled.View`
  align-items: center;
  gap: ${spacing.lg}px;
`;

const EditButton = styled(IconButton)`
  position: absolute;
  right: -${spacing.xl}px;
  bottom: -${spacing.sm}px;
`;

const Details = styled.View`
  flex-flow: row wrap;
  align-items: center;
  justify-content: space-between;
`;

const SavedLabel = styled.View`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.xs}px;
`;
