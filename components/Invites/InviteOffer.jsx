import { router } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { styled } from "styled-components/native";
import { getErrorCode, getErrorMessage } from "../../api/errors";
import { useAcceptInviteMutation, useInvitePreviewQuery } from "../../api/invites";
import { ALBUM_ERROR_MESSAGES } from "../../constants/albums";
import { radii, spacing } from "../../constants/theme";
import { useIsOffline } from "../../stores/connectivityStore";
import { formatPeopleCount } from "../../utils/albums";
import { goBack } from "../../utils/navigation";
import Button from "../common/Button";
import Notice from "../common/Notice";
import OfflineBanner from "../common/OfflineBanner";
import QueryFallback from "../common/QueryFallback";
import Skeleton from "../common/Skeleton";
import InviteLayout from "./InviteLayout";
import InviteRefusal, { isRefusalCode } from "./InviteRefusal";
import InviteSummary from "./InviteSummary";

/** Shows the album with Albums under it, whichever screens were open before the invite. */
function openAlbum(album) {
  router.dismissTo("/albums");
  router.push(`/albums/${album.id}`);
}

/** The Accept screen of a signed-in user. For a member of the album, it opens the album. */
export default function InviteOffer({ code }) {
  const query = useInvitePreviewQuery(code);
  const preview = query.data;
  const acceptance = useAcceptInviteMutation();
  const isOffline = useIsOffline();
  const acceptInvite = () => acceptance.mutate(code, { onSuccess: openAlbum });

  const isMember = preview?.is_member === true;
  const openJoinedAlbum = useEffectEvent(() => acceptance.isIdle && acceptInvite());
  useEffect(() => {
    if (isMember) openJoinedAlbum();
  }, [isMember]);

  const errorCode = getErrorCode(acceptance.error ?? query.error);
  if (isRefusalCode(errorCode)) return <InviteRefusal errorCode={errorCode} />;

  if (!preview || (isMember && !acceptance.isError)) {
    const skeleton = (
      <SkeletonLayout>
        <Skeleton width={170} height={210} radius={radii.panel} />
        <Skeleton width="60%" height={32} />
        <Skeleton width="85%" height={18} />
      </SkeletonLayout>
    );
    return (
      <InviteLayout>
        <QueryFallback query={query} skeleton={skeleton} />
      </InviteLayout>
    );
  }

  const footer = (
    <>
      <OfflineBanner message="You can join when you're back." />
      {acceptance.error && !isOffline && (
        <Notice tone="error" message={getErrorMessage(acceptance.error, ALBUM_ERROR_MESSAGES)} />
      )}
      <Button
        label="Accept invite"
        isLoading={acceptance.isPending}
        isDisabled={isOffline}
        onPress={acceptInvite}
      />
      <Button label="Not now" variant="text" onPress={() => goBack()} />
    </>
  );
  return (
    <InviteLayout footer={footer}>
      <InviteSummary
        introduction={`${preview.inviter_name} invited you to`}
        title={preview.album_name}
        message={`${formatPeopleCount(preview.member_count)} so far. Members see your name, your comments and only the cards you add.`}
      />
    </InviteLayout>
  );
}

const SkeletonLayout = styled.View`
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: ${spacing.lg}px;
`;
