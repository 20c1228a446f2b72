import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { useAddCardsMutation } from "../../api/albumCards";
import { useCreateAlbumMutation } from "../../api/albums";
import { useAlbumNameForm } from "../../hooks/useAlbumNameForm";
import { useHasAccount } from "../../hooks/useHasAccount";
import { useIsOffline } from "../../stores/connectivityStore";
import Button from "../common/Button";
import OfflineBanner from "../common/OfflineBanner";
import Sheet from "../Modal/Sheet";
import AccountPrompt from "./AccountPrompt";
import AlbumChoices from "./AlbumChoices";
import AlbumNameField from "./AlbumNameField";

/** Adds the user's entry `entryId` to existing albums or to a new one. */
export default function AddToAlbumSheet({ entryId, isVisible, onClose }) {
  const hasAccount = useHasAccount();
  const isOffline = useIsOffline();
  const creation = useCreateAlbumMutation();
  const addition = useAddCardsMutation();
  const [isNaming, setIsNaming] = useState(false);
  const form = useAlbumNameForm({
    onSubmit: async (values) => {
      const album = await creation.mutateAsync(values);
      setIsNaming(false);
      addition.mutate({ albumId: album.id, entryIds: [entryId] });
    }
  });

  if (!hasAccount) {
    return (
      <Sheet
        isVisible={isVisible}
        title="Add to album"
        message="Albums come with a free account. This drawing comes along when you sign up."
        footer={<AccountPrompt onNavigate={onClose} />}
        onClose={onClose}
      />
    );
  }

  const namingFooter = (
    <Button
      label="Create and add"
      isLoading={form.isSubmitting}
      isDisabled={isOffline}
      onPress={form.submit}
    />
  );
  const choosingFooter = (
    <>
      <Button
        label="New album"
        icon={Plus}
        variant="secondary"
        isDisabled={isOffline}
        onPress={() => setIsNaming(true)}
      />
      <Button label="Done" variant="text" onPress={onClose} />
    </>
  );

  return (
    <Sheet
      isVisible={isVisible}
      title={isNaming ? "New album" : "Add to album"}
      footer={isNaming ? namingFooter : choosingFooter}
      onClose={isNaming ? () => setIsNaming(false) : onClose}
    >
      <OfflineBanner message="You can add this card when you're back." />
      {isNaming ? (
        <AlbumNameField form={form} />
      ) : (
        <AlbumChoices entryId={entryId} addition={addition} />
      )}
    </Sheet>
  );
}
