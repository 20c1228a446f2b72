import { styled } from "styled-components/native";
import { spacing } from "../../constants/theme";
import { useIsOffline } from "../../stores/connectivityStore";
import Button from "../common/Button";
import Notice from "../common/Notice";
import OfflineBanner from "../common/OfflineBanner";
import Screen from "../common/Screen";

/**
 * The frame of a form made with `useAccountForm`. The error and the submit button stay above the
 * keyboard.
 */
export default function AccountFormScreen({ header, form, submitLabel, submitVariant, children }) {
  const isOffline = useIsOffline();
  return (
    <Screen
      header={header}
      footer={
        <Footer>
          <OfflineBanner message="Connect to continue." />
          {form.errorMessage && !isOffline && <Notice tone="error" message={form.errorMessage} />}
          <Button
            label={submitLabel}
            variant={submitVariant}
            isLoading={form.isSubmitting}
            isDisabled={isOffline}
            onPress={form.submit}
          />
        </Footer>
      }
    >
      {children}
    </Screen>
  );
}

const Footer = styled.View`
  gap: ${spacing.sm}px;
`;
