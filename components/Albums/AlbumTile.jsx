import { router } from "expo-router";
import Lock from "lucide-react-native/icons/lock";
import Users from "lucide-react-native/icons/users";
import { styled } from "styled-components/native";
import { getColor, radii, spacing } from "../../constants/theme";
import { describeAlbum, formatAlbumSize } from "../../utils/albums";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import Touchable from "../common/Touchable";
import AlbumCover from "./AlbumCover";

/** @param {import("../../api/albums").Album} props.album */
export default function AlbumTile({ album, tintIndex, width }) {
  return (
    <Touchable
      aria-label={describeAlbum(album) + (album.has_unseen ? ", something new" : "")}
      style={{ width }}
      onPress={() => router.push(`/albums/${album.id}`)}
    >
      <AlbumCover tintIndex={tintIndex} cards={album.preview_cards} width={width} />
      {album.has_unseen && <UnseenDot />}
      <Name variant="label" numberOfLines={2}>
        {album.name}
      </Name>
      <Details>
        <Icon source={album.shared ? Users : Lock} size={14} color="textMuted" />
        <AppText variant="caption" color="textMuted" style={{ flexShrink: 1 }}>
          {formatAlbumSize(album)}
        </AppText>
      </Details>
    </Touchable>
  );
}

const UnseenDot = styled.View`
  position: absolute;
  top: -2px;
  right: -2px;
  width: 22px;
  height: 22px;
  border: 4px solid ${getColor("background")};
  border-radius: ${radii.pill}px;
  background-color: ${getColor("primary")};
`;

const Name = styled(AppText)`
  margin: ${spacing.sm}px ${spacing.xs}px 2px;
`;

const Details = styled.View`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.xs}px;
  margin-left: ${spacing.xs}px;
`;
