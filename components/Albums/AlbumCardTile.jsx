import MessageCircle from "lucide-react-native/icons/message-circle";
import { styled } from "styled-components/native";
import { radii, spacing } from "../../constants/theme";
import { describeCard } from "../../utils/cardCaption";
import { formatCount } from "../../utils/text";
import Card from "../Card/Card";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import Touchable from "../common/Touchable";

/** @param {import("../../api/albumCards").AlbumCard} props.card */
export default function AlbumCardTile({ card, width, hasUnreadComments, onPress }) {
  const hasComments = card.comment_count > 0;
  const badgeColor = hasUnreadComments ? "onPrimary" : "text";
  const labelParts = [
    describeCard(card),
    `by ${card.author.display_name}`,
    hasComments && formatCount(card.comment_count, "comment"),
    hasUnreadComments && "something new"
  ];

  return (
    <Touchable aria-label={labelParts.filter(Boolean).join(", ")} onPress={onPress}>
      <Card aria-hidden card={card} width={width}>
        {hasComments && (
          <Badge $background={hasUnreadComments ? "primary" : "surface"}>
            <Icon source={MessageCircle} size={12} color={badgeColor} strokeWidth={2.4} />
            <AppText variant="captionStrong" color={badgeColor} maxFontSizeMultiplier={1.3}>
              {card.comment_count}
            </AppText>
          </Badge>
        )}
      </Card>
    </Touchable>
  );
}

const Badge = styled.View`
  position: absolute;
  right: ${spacing.xs}px;
  bottom: ${spacing.xs}px;
  flex-direction: row;
  align-items: center;
  gap: 3px;
  padding: 1px 6px;
  border-radius: ${radii.pill}px;
  background-color: ${({ theme, $background }) => theme.colors[$background]};
`;
