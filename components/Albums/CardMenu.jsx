import { router } from "expo-router";
import Ban from "lucide-react-native/icons/ban";
import BookHeart from "lucide-react-native/icons/book-heart";
import CircleMinus from "lucide-react-native/icons/circle-minus";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Flag from "lucide-react-native/icons/flag";
import { useState } from "react";
import { useRemoveCardMutation } from "../../api/albumCards";
import { useUserId } from "../../hooks/useUserId";
import { useIsOffline } from "../../stores/connectivityStore";
import { getCardCaption } from "../../utils/cardCaption";
import BlockDialog from "../Blocks/BlockDialog";
import IconButton from "../common/IconButton";
import ActionMenu from "../Modal/ActionMenu";
import ReportSheet from "../Reports/ReportSheet";
import MutationDialog from "./MutationDialog";

/** The header button of a card's screen, with its menu and the modals that the menu opens. */
export default function CardMenu({ album, card }) {
  const target = { albumId: album.id, entryId: card.entry_id };
  const isAuthor = useUserId() === card.author.id;
  const isOffline = useIsOffline();
  const removal = useRemoveCardMutation(target);
  const [openModal, setOpenModal] = useState(null);
  const closeModal = () => setOpenModal(null);
  const authorName = card.author.display_name;
  const getModalActionProps = (modal) => ({
    isDisabled: isOffline,
    onPress: () => setOpenModal(modal)
  });

  const actions = [
    isAuthor && {
      label: "Open in my diary",
      icon: BookHeart,
      onPress: () => router.push(`/entries/${card.entry_id}`)
    },
    !isAuthor && { label: "Report card", icon: Flag, ...getModalActionProps("report") },
    !isAuthor && { label: `Block ${authorName}`, icon: Ban, ...getModalActionProps("block") },
    (isAuthor || album.role === "owner") && {
      label: "Remove from album",
      icon: CircleMinus,
      isDestructive: true,
      ...getModalActionProps("remove")
    }
  ];

  return (
    <>
      <IconButton icon={Ellipsis} label="Card options" onPress={() => setOpenModal("menu")} />
      <ActionMenu
        isVisible={openModal === "menu"}
        title={getCardCaption(card).heading}
        actions={actions.filter(Boolean)}
        onClose={closeModal}
      />
      <ReportSheet {...target} isVisible={openModal === "report"} onClose={closeModal} />
      <BlockDialog isVisible={openModal === "block"} person={card.author} onClose={closeModal} />
      <MutationDialog
        isVisible={openModal === "remove"}
        title="Remove this card?"
        message={`Its comments are deleted too. The drawing stays in ${isAuthor ? "your" : `${authorName}'s`} diary.`}
        confirmLabel="Remove card"
        mutation={removal}
        onClose={closeModal}
      />
    </>
  );
}
