import { useRestoreVersionMutation } from "../../api/entries";
import { getErrorMessage } from "../../api/errors";
import { useIsOffline } from "../../stores/connectivityStore";
import Button from "../common/Button";
import Notice from "../common/Notice";

export default function RestoreVersionButton({ entryId, versionIndex }) {
  const isOffline = useIsOffline();
  const mutation = useRestoreVersionMutation(entryId);
  return (
    <>
      {mutation.isError && <Notice tone="error" message={getErrorMessage(mutation.error)} />}
      <Button
        label="Use this one"
        isDisabled={isOffline}
        isLoading={mutation.isPending}
        onPress={() => mutation.mutate(versionIndex)}
      />
    </>
  );
}
