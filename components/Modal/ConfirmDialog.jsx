import { styled } from "styled-components/native";
import { getColor, radii, spacing } from "../../constants/theme";
import AppText from "../common/AppText";
import Button from "../common/Button";
import Notice from "../common/Notice";
import Overlay from "./Overlay";

/** Asks before an action. For a destructive one, `message` says what is lost. */
export default function ConfirmDialog({
  isVisible,
  title,
  message,
  errorMessage,
  confirmLabel,
  cancelLabel = "Cancel",
  isDestructive = false,
  isLoading = false,
  onConfirm,
  onCancel
}) {
  return (
    <Overlay label={title} isVisible={isVisible} justifyContent="center" onClose={onCancel}>
      <Surface
        contentContainerStyle={{ gap: spacing.md, padding: spacing.xl }}
        keyboardShouldPersistTaps="handled"
        onAccessibilityEscape={onCancel}
      >
        <AppText variant="heading" align="center" role="heading">
          {title}
        </AppText>
        <AppText color="textMuted" align="center">
          {message}
        </AppText>
        {errorMessage && <Notice tone="error" message={errorMessage} />}
        <Actions>
          <Button
            label={confirmLabel}
            variant={isDestructive ? "danger" : "primary"}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <Button label={cancelLabel} variant="neutral" onPress={onCancel} />
        </Actions>
      </Surface>
    </Overlay>
  );
}

const Surface = styled.ScrollView`
  flex-grow: 0;
  margin: ${spacing.xl}px;
  border-radius: ${radii.panel}px;
  background-color: ${getColor("background")};
`;

const Actions = styled.View`
  gap: ${spacing.sm}px;
  margin-top: ${spacing.sm}px;
`;
