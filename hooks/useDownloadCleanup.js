import { useEffect } from "react";
import { useServices } from "../contexts/ServicesContext";
import { onUserChange } from "../stores/sessionStore";

/**
 * Deletes an exported diary at launch and when the user changes. Deleting it right after sharing
 * would be too early: on Android, the receiving app reads it later.
 */
export function useDownloadCleanup() {
  const { files } = useServices();
  useEffect(() => {
    files.clear();
    return onUserChange(files.clear);
  }, [files]);
}
