import Download from "lucide-react-native/icons/download";
import Share from "lucide-react-native/icons/share";
import { styled } from "styled-components/native";
import { getErrorCode } from "../../api/errors";
import { spacing } from "../../constants/theme";
import { useIsOffline } from "../../stores/connectivityStore";
import { formatFileSize } from "../../utils/fileSize";
import AppText from "../common/AppText";
import Button from "../common/Button";
import Notice from "../common/Notice";
import OfflineBanner from "../common/OfflineBanner";
import ProgressBar from "../common/ProgressBar";

// expectedByteCount is an estimate, so the bar waits short of full until the download ends.
const MAX_PENDING_PROGRESS = 0.97;

function getFailureMessage(error, expectedByteCount) {
  return getErrorCode(error) === "storage_full"
    ? `This needs about ${formatFileSize(expectedByteCount)} of free space on your phone.`
    : "The export didn't finish. Check your connection and try again.";
}

/** The buttons and the progress of `diaryExport`, the result of `useDiaryExport`. */
export default function ExportControls({ diaryExport, expectedByteCount }) {
  const isOffline = useIsOffline();
  const { isDownloading, byteCount, error, isReady } = diaryExport;

  if (isReady)
    return <Button label="Save or share" icon={Share} onPress={diaryExport.shareExport} />;

  if (isDownloading) {
    const progress = Math.min(byteCount / expectedByteCount, MAX_PENDING_PROGRESS);
    return (
      <Column>
        <ProgressBar label="Export" progress={progress} />
        <AppText color="textMuted" align="center">
          {Math.round(progress * 100)}% done. Keep this screen open.
        </AppText>
        <Button label="Cancel" variant="neutral" onPress={diaryExport.cancelExport} />
      </Column>
    );
  }

  return (
    <Column>
      <OfflineBanner message="Connect to export." />
      {error && !isOffline && (
        <Notice tone="error" message={getFailureMessage(error, expectedByteCount)} />
      )}
      <Button
        label={error ? "Try again" : "Export"}
        icon={Download}
        isDisabled={isOffline}
        onPress={() => diaryExport.startExport(expectedByteCount)}
      />
    </Column>
  );
}

const Column = styled.View`
  gap: ${spacing.sm}px;
`;
