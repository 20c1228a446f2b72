import { useState } from "react";
import { useLibraryQuery } from "../../api/photos";
import { NOT_TODAY_MESSAGE } from "../../constants/drawingMessages";
import { spacing } from "../../constants/theme";
import { useServices } from "../../contexts/ServicesContext";
import { usePhotoChoice } from "../../hooks/usePhotoChoice";
import { useToday } from "../../hooks/useToday";
import Button from "../common/Button";
import LoadingView from "../common/LoadingView";
import Notice from "../common/Notice";
import Screen from "../common/Screen";
import NoPhotosView from "./NoPhotosView";
import PhotoGrid from "./PhotoGrid";
import StepHeader from "./StepHeader";
import TileGridSkeleton from "./TileGridSkeleton";

const NOTICE_STYLE = { marginHorizontal: spacing.screen, marginVertical: spacing.xs };
const PROBLEM_MESSAGES = {
  notToday: NOT_TODAY_MESSAGE,
  cameraDenied: "Crayday can't use the camera.",
  unreadable: "Couldn't open that photo. If it's in the cloud, check your connection."
};

export default function PhotoScreen() {
  const { photoLibrary, systemSettings } = useServices();
  const today = useToday();
  const query = useLibraryQuery(today);
  const { access, photos = [] } = query.data ?? {};
  const [selectedUri, setSelectedUri] = useState(null);
  const selectedPhoto = photos.find((photo) => photo.uri === selectedUri);
  const choice = usePhotoChoice();

  async function selectMorePhotos() {
    await photoLibrary.selectMorePhotos();
    query.refetch();
  }

  return (
    <Screen
      isScrollable={false}
      header={<StepHeader title="Today's photos" stepIndex={0} />}
      footer={
        photos.length > 0 && (
          <Button
            label="Choose a style"
            isDisabled={!selectedPhoto}
            isLoading={choice.isPending}
            onPress={() => choice.acceptPhoto(selectedPhoto)}
          />
        )
      }
    >
      {choice.problem && (
        <Notice
          tone="error"
          message={PROBLEM_MESSAGES[choice.problem]}
          actionLabel={choice.problem === "cameraDenied" ? "Open Settings" : undefined}
          onAction={() => systemSettings.open()}
          style={NOTICE_STYLE}
        />
      )}
      {access === "limited" && !choice.problem && (
        <Notice
          message="Crayday sees only the photos you shared."
          actionLabel="Share more"
          onAction={selectMorePhotos}
          style={NOTICE_STYLE}
        />
      )}
      {query.isError && !choice.problem && (
        <Notice
          tone="error"
          message="Couldn't read your photos."
          actionLabel="Try again"
          onAction={() => query.refetch()}
          style={NOTICE_STYLE}
        />
      )}
      {query.isPending && (
        <LoadingView style={{ flex: 1 }}>
          <TileGridSkeleton />
        </LoadingView>
      )}
      {photos.length > 0 && (
        <PhotoGrid
          date={today}
          photos={photos}
          selectedUri={selectedUri}
          onSelect={setSelectedUri}
          onCamera={choice.takePhoto}
          onPicker={choice.pickPhoto}
        />
      )}
      {!query.isPending && photos.length === 0 && (
        <NoPhotosView
          isDenied={access === "denied" || access === "undetermined"}
          onCamera={choice.takePhoto}
          onPicker={choice.pickPhoto}
        />
      )}
    </Screen>
  );
}
