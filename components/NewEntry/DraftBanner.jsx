import { Image } from "expo-image";
import { router } from "expo-router";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { styled } from "styled-components/native";
import { getColor, radii, sizes, spacing } from "../../constants/theme";
import { useServices } from "../../contexts/ServicesContext";
import { useIsOffline } from "../../stores/connectivityStore";
import { discardDraft, useDraftStore } from "../../stores/draftStore";
import { formatMonthAndDay } from "../../utils/dates";
import { isEntryDateAccepted } from "../../utils/entryDate";
import AppText from "../common/AppText";
import IconButton from "../common/IconButton";
import Touchable from "../common/Touchable";
import ConfirmDialog from "../Modal/ConfirmDialog";

const PHOTO_STYLE = { width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: 10 };

/** Offers the unfinished draft for as long as the server accepts its date. */
export default function DraftBanner({ style }) {
  const { draftPhoto } = useServices();
  const draft = useDraftStore((state) => state.draft);
  const isOffline = useIsOffline();
  const [isConfirming, setIsConfirming] = useState(false);

  if (!draft || !isEntryDateAccepted(draft.date)) return null;

  function confirmDiscard() {
    setIsConfirming(false);
    discardDraft();
  }

  return (
    <Container style={style}>
      <Content onPress={() => router.push(draft.style ? "/new/title" : "/new/style")}>
        <Image source={draftPhoto.getUri(draft.photoKey)} alt="" style={PHOTO_STYLE} />
        <Lines>
          <AppText variant="label">{isOffline ? "Draft kept" : "Finish your drawing"}</AppText>
          <AppText variant="caption" numberOfLines={1}>
            {draft.title.trim() || `Your photo from ${formatMonthAndDay(draft.date)}`}
          </AppText>
        </Lines>
      </Content>
      <IconButton icon={X} label="Discard draft" onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        isVisible={isConfirming}
        title="Discard this draft?"
        message="Its style and title go, and so does the photo unless it's in your library."
        confirmLabel="Discard"
        isDestructive
        onConfirm={confirmDiscard}
        onCancel={() => setIsConfirming(false)}
      />
    </Container>
  );
}

const Container = styled.View`
  flex-direction: row;
  align-items: center;
  padding-right: ${spacing.xs}px;
  border-radius: ${radii.field}px;
  background-color: ${getColor("accentSoft")};
`;

const Content = styled(Touchable)`
  flex: 1;
  flex-direction: row;
  align-items: center;
  gap: ${spacing.md}px;
  padding: ${spacing.sm}px;
`;

const Lines = styled.View`
  flex: 1;
`;
