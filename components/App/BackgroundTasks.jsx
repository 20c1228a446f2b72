import { useAlbumPrefetch } from "../../hooks/useAlbumPrefetch";
import { useAutomaticSave } from "../../hooks/useAutomaticSave";
import { useDownloadCleanup } from "../../hooks/useDownloadCleanup";
import { useDraftSupport } from "../../hooks/useDraftSupport";
import { useEntitlementSync } from "../../hooks/useEntitlementSync";
import { useLiveUpdates } from "../../hooks/useLiveUpdates";
import { useOfflineImages } from "../../hooks/useOfflineImages";
import { usePrintOutputCleanup } from "../../hooks/usePrintJob";
import { useReminderSchedule } from "../../hooks/useReminderSchedule";
import { useSignInRedirect } from "../../hooks/useSignInRedirect";
import { useTitleSync } from "../../hooks/useTitleSync";

/** Runs the work that belongs to no screen. It renders nothing, so its updates cost no layout. */
export default function BackgroundTasks() {
  useAlbumPrefetch();
  useAutomaticSave();
  useDownloadCleanup();
  useDraftSupport();
  useEntitlementSync();
  useLiveUpdates();
  useOfflineImages();
  usePrintOutputCleanup();
  useReminderSchedule();
  useSignInRedirect();
  useTitleSync();
  return null;
}
