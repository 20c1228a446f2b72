import { styled } from "styled-components/native";
import { getColor, radii, shadows, spacing } from "../../constants/theme";
import { formatAge } from "../../utils/albums";
import AppText from "../common/AppText";
import Avatar from "../common/Avatar";
import Touchable from "../common/Touchable";

/** @param {{ comment: import("../../api/comments").Comment, onPress: () => void }} props */
export default function CommentBubble({ comment, onPress }) {
  const authorName = comment.author.display_name;
  const age = formatAge(comment.created_at);

  return (
    <Row>
      <Avatar name={authorName} />
      <Bubble
        aria-label={`${authorName}, ${age}: ${comment.text}`}
        accessibilityHint="Shows options for this comment"
        style={{ boxShadow: shadows.panel }}
        onPress={onPress}
        onLongPress={onPress}
      >
        <Byline>
          <AppText variant="captionStrong" numberOfLines={1} style={{ flexShrink: 1 }}>
            {authorName}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {age}
          </AppText>
        </Byline>
        <AppText>{comment.text}</AppText>
      </Bubble>
    </Row>
  );
}

const Row = styled.View`
  flex-direction: row;
  gap: ${spacing.sm}px;
`;

const Bubble = styled(Touchable)`
  flex-shrink: 1;
  padding: ${spacing.sm}px 14px 10px;
  border-radius: ${radii.button}px;
  background-color: ${getColor("surface")};
`;

const Byline = styled.View`
  flex-direction: row;
  gap: 6px;
`;
