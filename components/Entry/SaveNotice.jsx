import { SAVE_MESSAGES } from "../../constants/drawingMessages";
import { useServices } from "../../contexts/ServicesContext";
import Notice from "../common/Notice";

/** Explains the `outcome` of a save, automatic or not, that missed the album. */
export default function SaveNotice({ outcome }) {
  const { systemSettings } = useServices();

  if (outcome === "failed") return <Notice tone="error" message={SAVE_MESSAGES.failed} />;
  return (
    <Notice
      message={SAVE_MESSAGES[outcome]}
      actionLabel="Settings"
      onAction={() => systemSettings.open()}
    />
  );
}
