import { useUnblocking } from "../../hooks/useUnblocking";
import { useIsOffline } from "../../stores/connectivityStore";
import Avatar from "../common/Avatar";
import Button from "../common/Button";
import ListRow from "../common/ListRow";

export default function BlockedPersonRow({ person }) {
  const isOffline = useIsOffline();
  const { unblockPerson, isUnblocking } = useUnblocking(person);

  return (
    <ListRow
      leading={<Avatar name={person.display_name} size={40} />}
      label={person.display_name}
      trailing={
        <Button
          label="Unblock"
          aria-label={`Unblock ${person.display_name}`}
          variant="secondary"
          isCompact
          isLoading={isUnblocking}
          isDisabled={isOffline}
          onPress={unblockPerson}
        />
      }
    />
  );
}
