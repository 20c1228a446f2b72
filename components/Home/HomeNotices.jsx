import { styled } from "styled-components/native";
import { spacing } from "../../constants/theme";
import { useIsOffline } from "../../stores/connectivityStore";
import Notice from "../common/Notice";
import OfflineBanner from "../common/OfflineBanner";
import DraftBanner from "../NewEntry/DraftBanner";

const NOTICE_STYLE = { marginTop: spacing.lg };

/** The messages above Home's content. `query` is the diary's list. */
export default function HomeNotices({ query }) {
  const isOffline = useIsOffline();
  return (
    <Container>
      <OfflineBanner style={NOTICE_STYLE} />
      {(query.isLoadingError || query.isRefetchError) && !isOffline && (
        <Notice
          tone="error"
          message={`Couldn't ${query.data ? "refresh" : "load"} your diary.`}
          actionLabel="Try again"
          onAction={() => query.refetch()}
          style={NOTICE_STYLE}
        />
      )}
      <DraftBanner style={NOTICE_STYLE} />
    </Container>
  );
}

const Container = styled.View`
  padding: 0 ${spacing.screen}px;
`;
