import { styled } from "styled-components/native";
import { getErrorMessage } from "../../api/errors";
import { ALBUM_ERROR_MESSAGES } from "../../constants/albums";
import { spacing } from "../../constants/theme";
import { useIsOffline } from "../../stores/connectivityStore";
import AppText from "../common/AppText";
import Button from "../common/Button";
import Notice from "../common/Notice";
import Screen from "../common/Screen";
import StackHeader from "../Header/StackHeader";
import ScreenBanner from "./ScreenBanner";

/** The frame around a grid of cards to choose from, whose button runs `mutation`. */
export default function PickerScreen({
  title,
  hint,
  mutation,
  submitLabel,
  hasSelection,
  onSubmit,
  children
}) {
  const isOffline = useIsOffline();
  const errorMessage = mutation.error && getErrorMessage(mutation.error, ALBUM_ERROR_MESSAGES);

  return (
    <Screen
      isScrollable={false}
      header={<StackHeader isModal title={title} />}
      footer={
        <>
          {errorMessage && <Notice tone="error" message={errorMessage} />}
          <Button
            label={submitLabel}
            isLoading={mutation.isPending}
            isDisabled={isOffline || !hasSelection}
            onPress={onSubmit}
          />
        </>
      }
    >
      <Hint color="textMuted" align="center">
        {hint}
      </Hint>
      <ScreenBanner message="You can save this when you're back." />
      {children}
    </Screen>
  );
}

const Hint = styled(AppText)`
  padding: 0 ${spacing.screen}px ${spacing.sm}px;
`;
