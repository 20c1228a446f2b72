import { SAVE_MESSAGES } from "../../constants/drawingMessages";
import { useServices } from "../../contexts/ServicesContext";
import { useSaveProblem } from "../../stores/savingStore";
import Notice from "../common/Notice";

/** Says so when the last save of the entry's drawing, automatic or not, missed the album. */
export default function SaveNotice({ entry }) {
  const { systemSettings } = useServices();
  const outcome = useSaveProblem(entry);

  if (!outcome) return null;
  if (outcome === "failed") return <Notice tone="error" message={SAVE_MESSAGES.failed} />;
  return (
    <Notice
      message={SAVE_MESSAGES[outcome]}
      actionLabel="Settings"
      onAction={() => systemSettings.open()}
    />
  );
}
