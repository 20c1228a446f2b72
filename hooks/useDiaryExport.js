import { useMutation } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";
import { AccessibilityInfo } from "react-native";
import { createExportRequest } from "../api/diaryExport";
import { useServices } from "../contexts/ServicesContext";
import { showToast } from "../stores/toastStore";
import { getTodayIsoDate } from "../utils/dates";

/** Downloads the diary's ZIP and shares it. Unmounting aborts the download. */
export function useDiaryExport() {
  const { files } = useServices();
  const abortControllerRef = useRef(null);
  const [byteCount, setByteCount] = useState(0);

  const download = useMutation({
    mutationFn: async ({ expectedByteCount, signal }) =>
      files.download({
        ...(await createExportRequest()),
        fileName: `Crayday diary ${getTodayIsoDate()}.zip`,
        expectedByteCount,
        signal,
        onProgress: setByteCount
      }),
    onSuccess: () => AccessibilityInfo.announceForAccessibility("Your diary is ready")
  });

  const share = useMutation({
    mutationFn: () => files.shareZip(download.data),
    onError: () => showToast("Couldn't open the share sheet. Try again.")
  });

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  function startExport(expectedByteCount) {
    abortControllerRef.current = new AbortController();
    setByteCount(0);
    download.mutate({ expectedByteCount, signal: abortControllerRef.current.signal });
  }

  function cancelExport() {
    download.reset();
    abortControllerRef.current.abort();
  }

  return {
    isDownloading: download.isPending,
    error: download.error,
    isReady: download.isSuccess,
    byteCount,
    startExport,
    cancelExport,
    shareExport: () => share.mutate()
  };
}
