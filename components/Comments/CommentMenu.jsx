import Ban from "lucide-react-native/icons/ban";
import Flag from "lucide-react-native/icons/flag";
import Trash2 from "lucide-react-native/icons/trash-2";
import { useState } from "react";
import { useDeleteCommentMutation } from "../../api/comments";
import { useUserId } from "../../hooks/useUserId";
import { useIsOffline } from "../../stores/connectivityStore";
import MutationDialog from "../Albums/MutationDialog";
import BlockDialog from "../Blocks/BlockDialog";
import ActionMenu from "../Modal/ActionMenu";
import ReportSheet from "../Reports/ReportSheet";

/** The menu of `comment`, and the modals that it opens. */
export default function CommentMenu({ album, entryId, comment, isVisible, onClose }) {
  const target = { albumId: album.id, entryId };
  const isAuthor = useUserId() === comment.author.id;
  const isOffline = useIsOffline();
  const deletion = useDeleteCommentMutation(target);
  const [openModal, setOpenModal] = useState(null);
  const closeModal = () => setOpenModal(null);
  const authorName = comment.author.display_name;

  const actions = [
    !isAuthor && { label: "Report comment", icon: Flag, onPress: () => setOpenModal("report") },
    !isAuthor && { label: `Block ${authorName}`, icon: Ban, onPress: () => setOpenModal("block") },
    (isAuthor || album.role === "owner") && {
      label: "Delete comment",
      icon: Trash2,
      isDestructive: true,
      onPress: () => setOpenModal("delete")
    }
  ];

  return (
    <>
      <ActionMenu
        isVisible={isVisible}
        title={isAuthor ? "Your comment" : `${authorName}'s comment`}
        actions={actions.filter(Boolean).map((action) => ({ ...action, isDisabled: isOffline }))}
        onClose={onClose}
      />
      <ReportSheet
        {...target}
        commentId={comment.id}
        isVisible={openModal === "report"}
        onClose={closeModal}
      />
      <BlockDialog isVisible={openModal === "block"} person={comment.author} onClose={closeModal} />
      <MutationDialog
        isVisible={openModal === "delete"}
        title="Delete this comment?"
        message="No one in the album will see it any more."
        confirmLabel="Delete comment"
        mutation={deletion}
        variables={comment.id}
        onClose={closeModal}
      />
    </>
  );
}
