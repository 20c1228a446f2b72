import { useController, useForm, useWatch } from "react-hook-form";
import { View } from "react-native";
import { useRedrawMutation } from "../../api/drawings";
import { getErrorMessage } from "../../api/errors";
import { DRAWING_ERROR_MESSAGES } from "../../constants/drawingMessages";
import { MAX_REDRAW_COUNT, TEXT_LIMITS } from "../../constants/limits";
import { FEEDBACK_CHIPS } from "../../constants/styles";
import { spacing } from "../../constants/theme";
import { useIsOffline } from "../../stores/connectivityStore";
import { formatCount } from "../../utils/text";
import { createLengthRules } from "../../utils/validation";
import Button from "../common/Button";
import Chip from "../common/Chip";
import Notice from "../common/Notice";
import OfflineBanner from "../common/OfflineBanner";
import TextField from "../common/TextField";
import Sheet from "../Modal/Sheet";
import ChipRow from "../NewEntry/ChipRow";
import NoteUnderstanding from "./NoteUnderstanding";

const NOTE_RULES = createLengthRules(TEXT_LIMITS.redrawNote);

/** Asks what to change and starts a redraw. The feedback stays until a redraw succeeds. */
export default function RedrawSheet({ entry, isVisible, onClose }) {
  const isOffline = useIsOffline();
  const mutation = useRedrawMutation(entry.id, onClose);
  const { control, handleSubmit } = useForm({
    defaultValues: { feedback_chips: [], feedback_note: "" },
    mode: "onChange"
  });
  const { field: chipsField } = useController({ control, name: "feedback_chips" });
  const note = useWatch({ control, name: "feedback_note" });
  const remainingText = formatCount(MAX_REDRAW_COUNT - entry.redraws_used, "redraw");

  function toggleChip(chipId) {
    const otherIds = chipsField.value.filter((id) => id !== chipId);
    chipsField.onChange(chipsField.value.includes(chipId) ? otherIds : [...otherIds, chipId]);
  }

  const footer = (
    <View style={{ gap: spacing.sm }}>
      <OfflineBanner />
      {mutation.isError && !isOffline && (
        <Notice tone="error" message={getErrorMessage(mutation.error, DRAWING_ERROR_MESSAGES)} />
      )}
      <Button
        label="Redraw"
        isDisabled={isOffline}
        isLoading={mutation.isPending}
        onPress={handleSubmit((feedback) => mutation.mutate(feedback))}
      />
    </View>
  );

  return (
    <Sheet
      isVisible={isVisible}
      title="What didn't you like?"
      message={`This version stays in your history. ${remainingText} left.`}
      footer={footer}
      onClose={onClose}
    >
      <ChipRow>
        {FEEDBACK_CHIPS.map(({ id, label }) => (
          <Chip
            key={id}
            label={label}
            isSelected={chipsField.value.includes(id)}
            onPress={() => toggleChip(id)}
          />
        ))}
      </ChipRow>
      <TextField
        control={control}
        name="feedback_note"
        rules={NOTE_RULES}
        label="Note (optional)"
        isLabelHidden
        placeholder="Add a note, like “warmer, no outlines”"
        characterLimit={TEXT_LIMITS.redrawNote.max}
        multiline
      />
      <NoteUnderstanding note={note} />
    </Sheet>
  );
}
