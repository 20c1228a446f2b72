import { useAlbumNameForm } from "../../hooks/useAlbumNameForm";
import { useIsOffline } from "../../stores/connectivityStore";
import Button from "../common/Button";
import OfflineBanner from "../common/OfflineBanner";
import Sheet from "../Modal/Sheet";
import AlbumNameField from "./AlbumNameField";

/** Names a new album or, given its current `name`, renames one. Closing keeps the typed text. */
export default function AlbumNameSheet({ isVisible, name, onSubmit, onClose }) {
  const form = useAlbumNameForm({ name, onSubmit });
  const isOffline = useIsOffline();

  return (
    <Sheet
      isVisible={isVisible}
      title={name ? "Rename album" : "New album"}
      onClose={onClose}
      footer={
        <Button
          label={name ? "Save" : "Create album"}
          isLoading={form.isSubmitting}
          isDisabled={isOffline}
          onPress={form.submit}
        />
      }
    >
      <AlbumNameField form={form} hint={!name && "Only you see it until you invite someone."} />
      <OfflineBanner message="You can save this when you're back." />
    </Sheet>
  );
}
