import Ban from "lucide-react-native/icons/ban";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Eye from "lucide-react-native/icons/eye";
import UserMinus from "lucide-react-native/icons/user-minus";
import { useState } from "react";
import { useRemoveMemberMutation } from "../../api/albums";
import { useUnblocking } from "../../hooks/useUnblocking";
import { useUserId } from "../../hooks/useUserId";
import { useIsOffline } from "../../stores/connectivityStore";
import BlockDialog from "../Blocks/BlockDialog";
import Avatar from "../common/Avatar";
import IconButton from "../common/IconButton";
import ListRow from "../common/ListRow";
import ActionMenu from "../Modal/ActionMenu";
import MutationDialog from "./MutationDialog";

/** One member of `album`, with the menu to block, unblock or remove them. */
export default function MemberRow({ album, member }) {
  const isSelf = useUserId() === member.id;
  const isOffline = useIsOffline();
  const removal = useRemoveMemberMutation(album.id);
  const { unblockPerson } = useUnblocking(member);
  const [openModal, setOpenModal] = useState(null);
  const closeModal = () => setOpenModal(null);
  const name = member.display_name;
  const tags = [
    isSelf && "You",
    member.role === "owner" && "Owner",
    member.is_blocked && "Blocked"
  ];

  const actions = [
    member.is_blocked
      ? { label: "Unblock", icon: Eye, onPress: unblockPerson }
      : { label: "Block", icon: Ban, onPress: () => setOpenModal("block") },
    album.role === "owner" && {
      label: "Remove from album",
      icon: UserMinus,
      isDestructive: true,
      onPress: () => setOpenModal("remove")
    }
  ];

  return (
    <>
      <ListRow
        leading={<Avatar name={name} size={40} />}
        label={name}
        description={tags.filter(Boolean).join(" · ") || undefined}
        trailing={
          !isSelf && (
            <IconButton
              icon={Ellipsis}
              label={`Options for ${name}`}
              isDisabled={isOffline}
              onPress={() => setOpenModal("menu")}
            />
          )
        }
      />
      <ActionMenu
        isVisible={openModal === "menu"}
        title={name}
        actions={actions.filter(Boolean)}
        onClose={closeModal}
      />
      <BlockDialog isVisible={openModal === "block"} person={member} onClose={closeModal} />
      <MutationDialog
        isVisible={openModal === "remove"}
        title={`Remove ${name}?`}
        message="Their cards leave the album, with the comments on them. Open invites stop working too."
        confirmLabel="Remove"
        mutation={removal}
        variables={member.id}
        onClose={closeModal}
      />
    </>
  );
}
