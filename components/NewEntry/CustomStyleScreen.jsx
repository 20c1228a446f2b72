import { randomUUID } from "expo-crypto";
import { router } from "expo-router";
import { useEffect, useRef } from "react";
import { useForm, useWatch } from "react-hook-form";
import { styled } from "styled-components/native";
import { getErrorMessage } from "../../api/errors";
import { useMeQuery } from "../../api/me";
import { useCreateCustomStyleMutation } from "../../api/styles";
import { DRAWING_ERROR_MESSAGES } from "../../constants/drawingMessages";
import { TEXT_LIMITS } from "../../constants/limits";
import { spacing } from "../../constants/theme";
import { useUnderstanding } from "../../hooks/useUnderstanding";
import { useIsOffline } from "../../stores/connectivityStore";
import { selectCustomStyle, setCustomDescription, useDraftStore } from "../../stores/draftStore";
import { formatCount } from "../../utils/text";
import { createLengthRules } from "../../utils/validation";
import AppText from "../common/AppText";
import Button from "../common/Button";
import Chip from "../common/Chip";
import Notice from "../common/Notice";
import OfflineBanner from "../common/OfflineBanner";
import Screen from "../common/Screen";
import TextField from "../common/TextField";
import StackHeader from "../Header/StackHeader";
import Mascot from "../Mascot/Mascot";
import ChipRow from "./ChipRow";
import UnderstoodTerms from "./UnderstoodTerms";

const DESCRIPTION_RULES = createLengthRules(TEXT_LIMITS.customStyle);

export default function CustomStyleScreen() {
  const { data: me } = useMeQuery();
  const isOffline = useIsOffline();
  const mutation = useCreateCustomStyleMutation();
  const { control, handleSubmit, setValue } = useForm({
    defaultValues: { description: useDraftStore.getState().customDescription }
  });
  const description = useWatch({ control, name: "description" });
  const { terms, suggestions, isUnusable } = useUnderstanding(description, TEXT_LIMITS.customStyle);
  const remainingCount = me?.remaining_custom_style_count;
  const requestRef = useRef(null);

  useEffect(() => setCustomDescription(description), [description]);

  function createStyle() {
    // The same text keeps its id, so that a resend after a lost reply saves it once.
    if (requestRef.current?.description !== description) {
      requestRef.current = { id: randomUUID(), description };
    }
    mutation.mutate(requestRef.current, {
      onSuccess: (customStyle) => {
        setCustomDescription("");
        selectCustomStyle(customStyle);
        router.replace("/new/title");
      }
    });
  }

  function appendSuggestion(suggestion) {
    setValue("description", [description.trim(), suggestion].filter(Boolean).join(", "));
  }

  return (
    <Screen
      header={<StackHeader title="Your own style" />}
      footer={
        <Button
          label="Create"
          isDisabled={isOffline || remainingCount === 0}
          isLoading={mutation.isPending}
          onPress={(event) => handleSubmit(createStyle)(event)}
        />
      }
    >
      <OfflineBanner message="What you type is kept." />
      {mutation.isError && (
        <Notice tone="error" message={getErrorMessage(mutation.error, DRAWING_ERROR_MESSAGES)} />
      )}
      <Introduction>
        <Mascot pose="drawing" size={84} />
        <AppText color="textMuted" style={{ flex: 1 }}>
          Name a medium, colors, a mood or a season, and see how it is understood.
        </AppText>
      </Introduction>
      <TextField
        control={control}
        name="description"
        rules={DESCRIPTION_RULES}
        label="Describe your style"
        placeholder="Soft blue watercolor at night, no outlines"
        hint={me && `${formatCount(remainingCount, "custom style")} left this month`}
        characterLimit={TEXT_LIMITS.customStyle.max}
        multiline
      />
      {(terms.length > 0 || isUnusable) && (
        <UnderstoodTerms
          terms={terms}
          isUnusable={isUnusable}
          unusableMessage="Nothing here names a style yet. Try a medium, colors or a mood."
        />
      )}
      {suggestions.length > 0 && (
        <>
          <AppText variant="script" role="heading">
            Ideas
          </AppText>
          <ChipRow>
            {suggestions.map((suggestion) => (
              <Chip
                key={suggestion}
                role="button"
                label={suggestion}
                onPress={() => appendSuggestion(suggestion)}
              />
            ))}
          </ChipRow>
        </>
      )}
    </Screen>
  );
}

const Introduction = styled.View`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.md}px;
`;
