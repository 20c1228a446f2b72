import { useForm } from "react-hook-form";
import { useIsOffline } from "../../stores/connectivityStore";
import { queueTitle } from "../../stores/titleQueueStore";
import { showToast } from "../../stores/toastStore";
import Button from "../common/Button";
import Sheet from "../Modal/Sheet";
import TitleField from "./TitleField";

/** Edits the title of `entry`. Closing the sheet keeps what was typed for the next time. */
export default function TitleSheet({ entry, isVisible, onClose }) {
  const isOffline = useIsOffline();
  const { control, handleSubmit } = useForm({ values: { title: entry.title }, mode: "onChange" });

  const saveTitle = handleSubmit(({ title }) => {
    queueTitle(entry.id, title.trim());
    onClose();
    if (isOffline) showToast("Saved here. It syncs when you're back online.");
  });

  return (
    <Sheet
      isVisible={isVisible}
      title="Edit title"
      onClose={onClose}
      footer={<Button label="Save title" onPress={saveTitle} />}
    >
      <TitleField control={control} isLabelHidden autoFocus onSubmitEditing={saveTitle} />
    </Sheet>
  );
}
