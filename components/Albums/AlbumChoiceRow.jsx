import * as Haptics from "expo-haptics";
import Check from "lucide-react-native/icons/check";
import Plus from "lucide-react-native/icons/plus";
import { ActivityIndicator } from "react-native";
import { styled, useTheme } from "styled-components/native";
import { spacing } from "../../constants/theme";
import { describeAlbum, formatPeopleCount } from "../../utils/albums";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import ListRow from "../common/ListRow";
import AlbumCover from "./AlbumCover";

const COVER_WIDTH = 44;

/** An album that a tap adds the current entry to. */
export default function AlbumChoiceRow({ album, tintIndex, isAdded, isAdding, isDisabled, onAdd }) {
  const { colors } = useTheme();
  const rowProps = {
    leading: <AlbumCover tintIndex={tintIndex} cards={album.preview_cards} width={COVER_WIDTH} />,
    label: album.name,
    description: album.shared ? `Shared · ${formatPeopleCount(album.members.length)}` : "Private"
  };

  function handlePress() {
    Haptics.selectionAsync();
    onAdd();
  }

  if (isAdded) {
    const status = (
      <Status>
        <Icon source={Check} size={18} color="success" />
        <AppText variant="label" color="success">
          Added
        </AppText>
      </Status>
    );
    return <ListRow {...rowProps} accessible trailing={status} />;
  }
  return (
    <ListRow
      {...rowProps}
      aria-label={`Add to ${describeAlbum(album)}`}
      isDisabled={isDisabled}
      trailing={
        isAdding ? (
          <ActivityIndicator color={colors.primary} aria-hidden />
        ) : (
          <Icon source={Plus} color="primary" />
        )
      }
      onPress={handlePress}
    />
  );
}

const Status = styled.View`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.xs}px;
`;
