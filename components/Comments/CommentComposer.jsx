import ArrowUp from "lucide-react-native/icons/arrow-up";
import { useState } from "react";
import { useWindowDimensions } from "react-native";
import { styled, useTheme } from "styled-components/native";
import { useCreateCommentMutation } from "../../api/comments";
import { getErrorMessage } from "../../api/errors";
import { TEXT_LIMITS } from "../../constants/limits";
import {
  fonts,
  getColor,
  MAX_FONT_SCALE,
  radii,
  spacing,
  textVariants
} from "../../constants/theme";
import {
  removeSentDraft,
  setCommentDraft,
  useCommentDraftStore
} from "../../stores/commentDraftStore";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useIsOffline } from "../../stores/connectivityStore";
import { countCharacters } from "../../utils/text";
import AppText from "../common/AppText";
import IconButton from "../common/IconButton";
import OfflineBanner from "../common/OfflineBanner";

const MAX_LENGTH = TEXT_LIMITS.comment.max;
const MIN_LENGTH_FOR_COUNTER = MAX_LENGTH - 50;
const INPUT_PADDING = 6;
const SINGLE_LINE_HEIGHT = 47;

export default function CommentComposer({ albumId, entryId }) {
  const { colors, isDark } = useTheme();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const isOffline = useIsOffline();
  const [isFocused, setIsFocused] = useState(false);
  const cardKey = `${albumId}/${entryId}`;
  const creation = useCreateCommentMutation({
    albumId,
    entryId,
    onSent: (draftId) => removeSentDraft(cardKey, draftId)
  });
  const draft = useCommentDraftStore((state) => state.draftsByCard[cardKey]);
  const characterCount = countCharacters(draft?.text ?? "");
  const isOverLimit = characterCount > MAX_LENGTH;
  const idleBorderColor = isFocused ? colors.primary : colors.border;
  // A multiline input grows with its text, but does not shrink by itself when it is cleared.
  const emptyHeight = textVariants.body.lineHeight * fontScale + 2 * INPUT_PADDING;
  const errorMessage =
    creation.error && !isOffline && `Not sent. ${getErrorMessage(creation.error)}`;
  useAnnouncement(errorMessage);

  return (
    <>
      <OfflineBanner message="Comments are back when you are." />
      {errorMessage && (
        <AppText variant="caption" color="danger" role="alert">
          {errorMessage}
        </AppText>
      )}
      {characterCount >= MIN_LENGTH_FOR_COUNTER && (
        <AppText variant="caption" color={isOverLimit ? "danger" : "textMuted"} aria-live="polite">
          {characterCount}/{MAX_LENGTH}
          {isOverLimit && ` · Use ${MAX_LENGTH} characters or fewer.`}
        </AppText>
      )}
      <Row>
        <Box $borderColor={isOverLimit ? colors.danger : idleBorderColor}>
          <Input
            aria-label="Comment"
            placeholder="Write a comment"
            placeholderTextColor={colors.textMuted}
            selectionColor={colors.accent}
            keyboardAppearance={isDark ? "dark" : "light"}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            multiline
            value={draft?.text ?? ""}
            onChangeText={(text) => setCommentDraft(cardKey, text)}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={!draft && { height: emptyHeight }}
          />
        </Box>
        <SendButton
          icon={ArrowUp}
          label="Send comment"
          color="onPrimary"
          background="primary"
          isDisabled={isOffline || characterCount === 0 || isOverLimit || creation.isPending}
          onPress={() => creation.mutate(draft)}
        />
      </Row>
    </>
  );
}

const Row = styled.View`
  flex-direction: row;
  align-items: flex-end;
  gap: ${spacing.sm}px;
`;

const Box = styled.View`
  flex: 1;
  padding: 5px 0;
  border: 1.5px solid ${({ $borderColor }) => $borderColor};
  border-radius: ${radii.panel}px;
  background-color: ${getColor("surface")};
`;

// The box's border shows the focus, so the input draws no outline of its own.
const Input = styled.TextInput`
  max-height: 100px;
  padding: ${INPUT_PADDING}px ${spacing.lg}px;
  outline-style: solid;
  outline-width: 0;
  color: ${getColor("text")};
  font-family: ${fonts.regular};
  font-size: ${textVariants.body.fontSize}px;
  line-height: ${textVariants.body.lineHeight}px;
`;

const SendButton = styled(IconButton)`
  width: ${SINGLE_LINE_HEIGHT}px;
  height: ${SINGLE_LINE_HEIGHT}px;
`;
