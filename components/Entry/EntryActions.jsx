import { router } from "expo-router";
import Download from "lucide-react-native/icons/download";
import FolderPlus from "lucide-react-native/icons/folder-plus";
import Printer from "lucide-react-native/icons/printer";
import { useState } from "react";
import { styled } from "styled-components/native";
import { SAVE_MESSAGES } from "../../constants/drawingMessages";
import { spacing } from "../../constants/theme";
import { useSaveDrawingMutation } from "../../hooks/useSaveDrawingMutation";
import { useIsOffline } from "../../stores/connectivityStore";
import { showToast } from "../../stores/toastStore";
import AddToAlbumSheet from "../Albums/AddToAlbumSheet";
import ActionButton from "./ActionButton";

export default function EntryActions({ entry }) {
  const isOffline = useIsOffline();
  const saveMutation = useSaveDrawingMutation({ canPrompt: true });
  const [isAlbumSheetVisible, setIsAlbumSheetVisible] = useState(false);

  function saveDrawing() {
    saveMutation.mutate(entry, {
      onSuccess: (outcome) => {
        // Every other outcome stays on the screen as a notice.
        if (outcome === "savedToAlbum") showToast(SAVE_MESSAGES.savedToAlbum);
      }
    });
  }

  return (
    <>
      <Row>
        <ActionButton
          icon={Download}
          label="Save to photos"
          isDisabled={isOffline}
          isLoading={saveMutation.isPending}
          onPress={saveDrawing}
        />
        <ActionButton
          icon={FolderPlus}
          label="Add to album"
          isDisabled={isOffline}
          onPress={() => setIsAlbumSheetVisible(true)}
        />
        <ActionButton
          icon={Printer}
          label="Print"
          isDisabled={isOffline}
          onPress={() => router.push(`/print?entryId=${entry.id}`)}
        />
      </Row>
      <AddToAlbumSheet
        entryId={entry.id}
        isVisible={isAlbumSheetVisible}
        onClose={() => setIsAlbumSheetVisible(false)}
      />
    </>
  );
}

const Row = styled.View`
  flex-direction: row;
  margin: ${spacing.xs}px -${spacing.md}px ${spacing.md}px;
`;
