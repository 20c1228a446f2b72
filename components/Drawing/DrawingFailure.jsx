import { router } from "expo-router";
import { useState } from "react";
import { useRetryMutation } from "../../api/drawings";
import { useDeleteEntryMutation } from "../../api/entries";
import { getErrorCode, getErrorMessage } from "../../api/errors";
import {
  DRAWING_ERROR_MESSAGES,
  DRAWING_FAILED_MESSAGE,
  UNSAFE_PHOTO_MESSAGE
} from "../../constants/drawingMessages";
import { useStartEntry } from "../../hooks/useStartEntry";
import { useIsOffline } from "../../stores/connectivityStore";
import { goBack } from "../../utils/navigation";
import Button from "../common/Button";
import Notice from "../common/Notice";
import OfflineBanner from "../common/OfflineBanner";
import StateView from "../common/StateView";
import DeleteEntryDialog from "../Entry/DeleteEntryDialog";

const FAILURE_TEXTS = {
  drawing_failed: {
    title: DRAWING_FAILED_MESSAGE,
    message: "Your photo is kept. No drawing was used."
  },
  drawing_timeout: {
    title: DRAWING_FAILED_MESSAGE,
    message: "It took too long. No drawing was used."
  },
  unsafe_photo: {
    title: UNSAFE_PHOTO_MESSAGE,
    message: "We deleted our copy. No drawing was used."
  }
};

/** Why the first drawing of `entry` failed, and what can be done next. */
export default function DrawingFailure({ entry }) {
  const isOffline = useIsOffline();
  const startEntry = useStartEntry();
  const retryMutation = useRetryMutation(entry.id);
  const deleteMutation = useDeleteEntryMutation(entry.id, () => {
    goBack();
    startEntry();
  });
  const [isDeleting, setIsDeleting] = useState(false);
  const error = retryMutation.error ?? deleteMutation.error;

  function retryDrawing() {
    retryMutation.mutate(undefined, {
      onError: (retryError) => {
        if (getErrorCode(retryError) === "quota_exceeded") router.push("/quota");
      }
    });
  }

  return (
    <>
      <OfflineBanner />
      {error && <Notice tone="error" message={getErrorMessage(error, DRAWING_ERROR_MESSAGES)} />}
      <StateView pose="error" {...FAILURE_TEXTS[entry.error_code]}>
        {entry.error_code === "unsafe_photo" ? (
          <Button
            label="Pick another photo"
            isDisabled={isOffline}
            isLoading={deleteMutation.isPending}
            onPress={() => deleteMutation.mutate()}
          />
        ) : (
          <Button
            label="Try again"
            isDisabled={isOffline}
            isLoading={retryMutation.isPending}
            onPress={retryDrawing}
          />
        )}
        <Button
          label="Delete this entry"
          variant="text"
          isDisabled={isOffline}
          onPress={() => setIsDeleting(true)}
        />
      </StateView>
      <DeleteEntryDialog
        entry={entry}
        isVisible={isDeleting}
        onClose={() => setIsDeleting(false)}
      />
    </>
  );
}
