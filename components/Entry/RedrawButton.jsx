import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { MAX_REDRAW_COUNT } from "../../constants/limits";
import { useIsOffline } from "../../stores/connectivityStore";
import Button from "../common/Button";

export default function RedrawButton({ entry, onPress }) {
  const isOffline = useIsOffline();
  const remainingCount = MAX_REDRAW_COUNT - entry.redraws_used;

  if (entry.active_job_id) return <Button label="Redrawing…" variant="secondary" isLoading />;
  return (
    <Button
      label={remainingCount > 0 ? `Redraw · ${remainingCount} left` : "No redraws left"}
      icon={RefreshCw}
      variant="secondary"
      isDisabled={remainingCount === 0 || isOffline || entry.error_code === "unsafe_photo"}
      onPress={onPress}
    />
  );
}
