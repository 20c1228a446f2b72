import { router } from "expo-router";
import { useEffect } from "react";
import { useForm, useWatch } from "react-hook-form";
import { View } from "react-native";
import { getErrorCode, getErrorMessage } from "../../api/errors";
import { useMeQuery } from "../../api/me";
import { DRAWING_ERROR_MESSAGES, WATERMARK_MESSAGE } from "../../constants/drawingMessages";
import { spacing } from "../../constants/theme";
import { useDraftSubmission } from "../../hooks/useDraftSubmission";
import { useIsOffline } from "../../stores/connectivityStore";
import { updateDraft } from "../../stores/draftStore";
import AppText from "../common/AppText";
import Button from "../common/Button";
import Notice from "../common/Notice";
import OfflineBanner from "../common/OfflineBanner";
import Screen from "../common/Screen";
import TitleField from "../Entry/TitleField";
import ConfirmDialog from "../Modal/ConfirmDialog";
import DraftPreview from "./DraftPreview";
import StepHeader from "./StepHeader";

const PHOTO_ERROR_PATTERN = /^(photo_|date_not_today)/;

export default function TitleForm({ draft }) {
  const { data: me } = useMeQuery();
  const isOffline = useIsOffline();
  const submission = useDraftSubmission(draft.date);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { title: draft.title },
    mode: "onChange"
  });
  const title = useWatch({ control, name: "title" });
  const costText = me ? `1 of your ${me.remaining_entry_count} left` : "1 more drawing";

  useEffect(() => updateDraft({ title }), [title]);

  const footer = (
    <View style={{ gap: spacing.sm }}>
      <OfflineBanner message="Your draft is kept." />
      {submission.error && !isOffline && (
        <Notice
          tone="error"
          message={getErrorMessage(submission.error, DRAWING_ERROR_MESSAGES)}
          actionLabel={PHOTO_ERROR_PATTERN.test(getErrorCode(submission.error)) && "Change photo"}
          onAction={() => router.dismissTo("/new/photo")}
        />
      )}
      <Button
        label="Draw"
        isDisabled={isOffline}
        isLoading={formState.isSubmitting || submission.isUploading}
        onPress={handleSubmit(submission.submit)}
      />
    </View>
  );

  return (
    <Screen header={<StepHeader title="Name the day" stepIndex={2} />} footer={footer}>
      <DraftPreview
        draft={draft}
        title={title}
        hasNotice={isOffline || Boolean(submission.error)}
      />
      <TitleField control={control} />
      {me?.plan === "none" && (
        <AppText variant="caption" color="textMuted">
          This is your free drawing. {WATERMARK_MESSAGE}
        </AppText>
      )}
      <ConfirmDialog
        isVisible={submission.isConfirming}
        title="Draw another?"
        message={`You already drew today. Another one uses ${costText}.`}
        confirmLabel="Draw another"
        onConfirm={submission.upload}
        onCancel={submission.cancel}
      />
    </Screen>
  );
}
