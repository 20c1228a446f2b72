import { useBlockMutation } from "../../api/blocks";
import MutationDialog from "../Albums/MutationDialog";

/** @param {{ id: string, display_name: string }} props.person */
export default function BlockDialog({ isVisible, person, onClose }) {
  const blocking = useBlockMutation();
  return (
    <MutationDialog
      isVisible={isVisible}
      title={`Block ${person.display_name}?`}
      message="You won't see their cards or comments, and invites between you stop working. They aren't told, and still see what you add to albums you share."
      confirmLabel="Block"
      mutation={blocking}
      variables={person.id}
      onClose={onClose}
    />
  );
}
