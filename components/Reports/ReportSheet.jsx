import { randomUUID } from "expo-crypto";
import { useController, useForm } from "react-hook-form";
import { styled } from "styled-components/native";
import { getErrorMessage } from "../../api/errors";
import { useCreateReportMutation } from "../../api/reports";
import { REPORT_NOTE_LIMITS, REPORT_REASONS } from "../../constants/albums";
import { spacing } from "../../constants/theme";
import { useIsOffline } from "../../stores/connectivityStore";
import { showToast } from "../../stores/toastStore";
import { createLengthRules } from "../../utils/validation";
import Button from "../common/Button";
import Chip from "../common/Chip";
import Notice from "../common/Notice";
import OfflineBanner from "../common/OfflineBanner";
import TextField from "../common/TextField";
import Sheet from "../Modal/Sheet";

const NOTE_RULES = createLengthRules(REPORT_NOTE_LIMITS);

function createBlankReport() {
  return { id: randomUUID(), reason: "", note: "" };
}

function getSubject({ albumId, commentId }) {
  if (commentId) return "comment";
  return albumId ? "card" : "drawing";
}

/** Reports the user's own drawing; with `albumId`, a card; with `commentId` too, a comment. */
export default function ReportSheet({ entryId, albumId, commentId, isVisible, onClose }) {
  const isOffline = useIsOffline();
  const creation = useCreateReportMutation({ entryId, albumId, commentId });
  const { control, handleSubmit, reset } = useForm({ defaultValues: createBlankReport() });
  const { field: reasonField } = useController({ control, name: "reason" });
  const subject = getSubject({ albumId, commentId });

  function handleSent() {
    reset(createBlankReport());
    onClose();
    showToast("Thanks. We'll look into it.");
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={`Report this ${subject}`}
      message={`Our team will see the ${subject} and your note. No one else is told.`}
      onClose={onClose}
      footer={
        <>
          <OfflineBanner message="You can send this when you're back." />
          {creation.error && !isOffline && (
            <Notice tone="error" message={getErrorMessage(creation.error)} />
          )}
          <Button
            label="Send report"
            isLoading={creation.isPending}
            isDisabled={isOffline || !reasonField.value}
            onPress={handleSubmit((report) => creation.mutate(report, { onSuccess: handleSent }))}
          />
        </>
      }
    >
      <Reasons role="radiogroup" aria-label="Reason">
        {REPORT_REASONS.map(({ value, label }) => (
          <Chip
            key={value}
            role="radio"
            label={label}
            isSelected={reasonField.value === value}
            onPress={() => reasonField.onChange(value)}
          />
        ))}
      </Reasons>
      <TextField
        control={control}
        name="note"
        rules={NOTE_RULES}
        label="Note (optional)"
        characterLimit={REPORT_NOTE_LIMITS.max}
        multiline
      />
    </Sheet>
  );
}

const Reasons = styled.View`
  flex-flow: row wrap;
  gap: ${spacing.sm}px;
`;
