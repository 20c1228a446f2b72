import { useState } from "react";
import { useController } from "react-hook-form";
import { styled, useTheme } from "styled-components/native";
import { fonts, getColor, MAX_FONT_SCALE, radii, sizes, spacing } from "../../constants/theme";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { countCharacters } from "../../utils/text";
import AppText from "./AppText";

/**
 * A labelled input of a react-hook-form form, with its error beside it.
 *
 * @param {object} props Other props go to React Native's TextInput.
 * @param {number} [props.characterLimit] Shows a counter. Longer text is kept; `rules` reject it.
 * @param {import("react").ReactNode} [props.accessory] A control at the end of the box.
 */
export default function TextField({
  control,
  name,
  rules,
  label,
  isLabelHidden = false,
  hint,
  characterLimit,
  accessory,
  multiline = false,
  ...inputProps
}) {
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const {
    field: { ref: inputRef, value, onChange, onBlur },
    fieldState: { error }
  } = useController({ control, name, rules });
  const characterCount = countCharacters(value);
  const isOverLimit = characterCount > characterLimit;
  const idleBorderColor = isFocused ? colors.primary : colors.border;
  useAnnouncement(error?.message);

  function handleBlur() {
    setIsFocused(false);
    onBlur();
  }

  return (
    <Container>
      {!isLabelHidden && <AppText variant="captionStrong">{label}</AppText>}
      <Box $borderColor={error || isOverLimit ? colors.danger : idleBorderColor}>
        <Input
          ref={inputRef}
          aria-label={label}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          multiline={multiline}
          textAlignVertical={multiline ? "top" : "center"}
          placeholderTextColor={colors.textMuted}
          selectionColor={colors.accent}
          keyboardAppearance={isDark ? "dark" : "light"}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          {...inputProps}
        />
        {characterLimit !== undefined && (
          <Counter
            variant="caption"
            color={isOverLimit ? "danger" : "textMuted"}
            $isAtBottom={multiline}
          >
            {characterCount}/{characterLimit}
          </Counter>
        )}
        {accessory}
      </Box>
      {error && (
        <AppText variant="caption" color="danger" role="alert">
          {error.message}
        </AppText>
      )}
      {hint && !error && (
        <AppText variant="caption" color="textMuted">
          {hint}
        </AppText>
      )}
    </Container>
  );
}

const Container = styled.View`
  gap: 6px;
`;

const Box = styled.View`
  flex-direction: row;
  align-items: center;
  border: 1.5px solid ${({ $borderColor }) => $borderColor};
  border-radius: ${radii.field}px;
  background-color: ${getColor("surface")};
`;

// The box's border shows the focus, so the input draws no outline of its own.
const Input = styled.TextInput`
  flex: 1;
  min-width: 0;
  min-height: ${({ multiline }) => (multiline ? 88 : sizes.button - 3)}px;
  padding: ${spacing.md}px ${spacing.lg}px;
  outline-style: solid;
  outline-width: 0;
  color: ${getColor("text")};
  font-family: ${fonts.regular};
  font-size: 17px;
`;

const Counter = styled(AppText)`
  align-self: ${({ $isAtBottom }) => ($isAtBottom ? "flex-end" : "center")};
  padding: ${spacing.sm}px ${spacing.md}px ${spacing.sm}px 0;
`;
