import { useRef, useState } from "react";
import { ScrollView } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { useCommentsQuery } from "../../api/comments";
import { spacing } from "../../constants/theme";
import { useIsOffline } from "../../stores/connectivityStore";
import InlineFallback from "../Albums/InlineFallback";
import AppText from "../common/AppText";
import Button from "../common/Button";
import Notice from "../common/Notice";
import CommentBubble from "./CommentBubble";
import CommentMenu from "./CommentMenu";

const CONTENT_STYLE = {
  gap: spacing.md,
  paddingHorizontal: spacing.screen,
  paddingBottom: spacing.md
};

/** Returns the props of a ScrollView that scrolls to its end when a newer comment arrives. */
function useScrollToNewComment(comments) {
  const scrollViewRef = useRef(null);
  const latestTimeRef = useRef(null);
  const isMotionReduced = useReducedMotion();

  function handleContentSizeChange() {
    if (!comments) return;
    const latestTime = Date.parse(comments.at(-1)?.created_at) || 0;
    // The first load stays at the top, where the card is.
    if (latestTimeRef.current !== null && latestTime > latestTimeRef.current) {
      scrollViewRef.current.scrollToEnd({ animated: !isMotionReduced });
    }
    latestTimeRef.current = latestTime;
  }

  return { ref: scrollViewRef, onContentSizeChange: handleContentSizeChange };
}

/** A card's comments, oldest first, scrolling together with `children` above them. */
export default function CommentThread({ album, entryId, children }) {
  const query = useCommentsQuery({ albumId: album.id, entryId });
  const comments = query.data;
  const isOffline = useIsOffline();
  const scrollProps = useScrollToNewComment(comments);
  const [menu, setMenu] = useState(null);

  return (
    <>
      <ScrollView
        {...scrollProps}
        keyboardDismissMode="on-drag"
        contentContainerStyle={CONTENT_STYLE}
      >
        {children}
        {!comments && <InlineFallback query={query} errorMessage="Couldn't load the comments." />}
        {comments?.length === 0 && (
          <AppText variant="scriptSmall" color="textMuted" align="center">
            No comments yet
          </AppText>
        )}
        {query.isFetchNextPageError && (
          <Notice tone="error" message="Couldn't load earlier comments." />
        )}
        {query.hasNextPage && (
          <Button
            label="Show earlier comments"
            variant="text"
            isLoading={query.isFetchingNextPage}
            isDisabled={isOffline}
            onPress={() => query.fetchNextPage()}
          />
        )}
        {comments?.map((comment) => (
          <CommentBubble
            key={comment.id}
            comment={comment}
            onPress={() => setMenu({ comment, isVisible: true })}
          />
        ))}
      </ScrollView>
      {menu && (
        <CommentMenu
          key={menu.comment.id}
          album={album}
          entryId={entryId}
          comment={menu.comment}
          isVisible={menu.isVisible}
          onClose={() => setMenu({ ...menu, isVisible: false })}
        />
      )}
    </>
  );
}
