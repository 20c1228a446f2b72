import { styled } from "styled-components/native";
import { spacing } from "../../constants/theme";
import Notice from "../common/Notice";
import OfflineBanner from "../common/OfflineBanner";
import DraftBanner from "../NewEntry/DraftBanner";

const NOTICE_STYLE = { marginTop: spacing.lg };

/** The messages above Home's content, with `errorMessage` and its retry if there is one. */
export default function HomeNotices({ errorMessage, onRetry }) {
  return (
    <Container>
      <OfflineBanner style={NOTICE_STYLE} />
      {errorMessage && (
        <Notice
          tone="error"
          message={errorMessage}
          actionLabel="Try again"
          onAction={onRetry}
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
