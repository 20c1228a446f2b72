import CloudOff from "lucide-react-native/icons/cloud-off";
import { useIsOffline } from "../../stores/connectivityStore";
import Notice from "./Notice";

/** Shows only while offline. `message` says what is unavailable on this screen. */
export default function OfflineBanner({ message = "Drawing is back when you are.", style }) {
  const isOffline = useIsOffline();
  return isOffline && <Notice icon={CloudOff} title="Offline." message={message} style={style} />;
}
