import { router } from "expo-router";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import ImageIcon from "lucide-react-native/icons/image";
import LogOut from "lucide-react-native/icons/log-out";
import Pencil from "lucide-react-native/icons/pencil";
import Printer from "lucide-react-native/icons/printer";
import Trash2 from "lucide-react-native/icons/trash-2";
import Users from "lucide-react-native/icons/users";
import { useState } from "react";
import {
  useDeleteAlbumMutation,
  useLeaveAlbumMutation,
  useUpdateAlbumMutation
} from "../../api/albums";
import { useUserId } from "../../hooks/useUserId";
import { useIsOffline } from "../../stores/connectivityStore";
import IconButton from "../common/IconButton";
import ActionMenu from "../Modal/ActionMenu";
import AlbumNameSheet from "./AlbumNameSheet";
import MutationDialog from "./MutationDialog";

/** The header button of Album Detail, with its menu and the modals that the menu opens. */
export default function AlbumMenu({ album }) {
  const userId = useUserId();
  const isOffline = useIsOffline();
  const update = useUpdateAlbumMutation(album.id);
  const deletion = useDeleteAlbumMutation(album.id);
  const departure = useLeaveAlbumMutation(album.id);
  const [openModal, setOpenModal] = useState(null);
  const closeModal = () => setOpenModal(null);
  const isOwner = album.role === "owner";
  const hasCards = album.card_count > 0;

  async function renameAlbum({ name }) {
    await update.mutateAsync({ name });
    closeModal();
  }

  const actions = [
    { label: "Members", icon: Users, onPress: () => router.push(`/albums/${album.id}/members`) },
    hasCards && {
      label: "Print cards",
      icon: Printer,
      onPress: () => router.push({ pathname: "/print", params: { albumId: album.id } })
    },
    isOwner && {
      label: "Rename",
      icon: Pencil,
      isDisabled: isOffline,
      onPress: () => setOpenModal("rename")
    },
    isOwner &&
      hasCards && {
        label: "Choose cover",
        icon: ImageIcon,
        isDisabled: isOffline,
        onPress: () => router.push(`/albums/${album.id}/cover`)
      },
    {
      label: isOwner ? "Delete album" : "Leave album",
      icon: isOwner ? Trash2 : LogOut,
      isDestructive: true,
      isDisabled: isOffline,
      onPress: () => setOpenModal(isOwner ? "delete" : "leave")
    }
  ];

  return (
    <>
      <IconButton icon={Ellipsis} label="Album options" onPress={() => setOpenModal("menu")} />
      <ActionMenu
        isVisible={openModal === "menu"}
        title={album.name}
        actions={actions.filter(Boolean)}
        onClose={closeModal}
      />
      <AlbumNameSheet
        isVisible={openModal === "rename"}
        name={album.name}
        onSubmit={renameAlbum}
        onClose={closeModal}
      />
      <MutationDialog
        isVisible={openModal === "delete"}
        title={`Delete “${album.name}”?`}
        message={
          album.shared
            ? "This deletes the album and its comments for everyone in it. Each person keeps their own drawings."
            : "This deletes the album and its comments. Your drawings stay in your diary."
        }
        confirmLabel="Delete album"
        mutation={deletion}
        onClose={closeModal}
      />
      <MutationDialog
        isVisible={openModal === "leave"}
        title={`Leave “${album.name}”?`}
        message="Your cards leave with you, and their comments are deleted. You'll need a new invite to come back."
        confirmLabel="Leave album"
        mutation={departure}
        variables={userId}
        onClose={closeModal}
      />
    </>
  );
}
