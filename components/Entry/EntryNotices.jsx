import { DRAWING_FAILED_MESSAGE, UNSAFE_PHOTO_MESSAGE } from "../../constants/drawingMessages";
import { LIBRARY_ALBUM_NAME } from "../../constants/photos";
import { useServices } from "../../contexts/ServicesContext";
import { useSaveOutcome } from "../../stores/savingStore";
import Notice from "../common/Notice";

const SAVE_PERMISSION_MESSAGES = {
  savedWithoutAlbum: `Saved without the ${LIBRARY_ALBUM_NAME} album.`,
  denied: "Not saved. Crayday needs photo access."
};

/** What needs attention on an entry: a failed redraw or an incomplete save. */
export default function EntryNotices({ entry }) {
  const { systemSettings } = useServices();
  const saveOutcome = useSaveOutcome(entry);

  return (
    <>
      {entry.error_code === "unsafe_photo" && (
        <Notice tone="error" message={UNSAFE_PHOTO_MESSAGE} />
      )}
      {entry.error_code && entry.error_code !== "unsafe_photo" && (
        <Notice tone="error" title={`${DRAWING_FAILED_MESSAGE}.`} message="No redraw was used." />
      )}
      {saveOutcome === "failed" && (
        <Notice tone="error" message="Couldn't save to your photos. Try again." />
      )}
      {saveOutcome in SAVE_PERMISSION_MESSAGES && (
        <Notice
          message={SAVE_PERMISSION_MESSAGES[saveOutcome]}
          actionLabel="Settings"
          onAction={() => systemSettings.open()}
        />
      )}
    </>
  );
}
