import { useState } from "react";
import { ScrollView } from "react-native";
import { useCommentsQuery } from "../../api/comments";
import { spacing } from "../../constants/theme";
import { useThreadScrolling } from "../../hooks/useThreadScrolling";
import { useIsOffline } from "../../stores/connectivityStore";
import AppText from "../common/AppText";
import Button from "../common/Button";
import InlineFallback from "../common/InlineFallback";
import Notice from "../common/Notice";
import CommentBubble from "./CommentBubble";
import CommentMenu from "./CommentMenu";

const CONTENT_STYLE = {
  gap: spacing.md,
  paddingHorizontal: spacing.screen,
  paddingBottom: spacing.md
};

/** A card's comments, oldest first, scrolling together with `children` above them. */
export default function CommentThread({ album, entryId, children }) {
  const query = useCommentsQuery({ albumId: album.id, entryId });
  const comments = query.data;
  const isOffline = useIsOffline();
  const scrollProps = useThreadScrolling(comments);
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
