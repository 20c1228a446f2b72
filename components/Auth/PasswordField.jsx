import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import { useState } from "react";
import { spacing } from "../../constants/theme";
import { FIELD_RULES, MIN_PASSWORD_LENGTH } from "../../utils/accountFields";
import IconButton from "../common/IconButton";
import TextField from "../common/TextField";

const CURRENT_PASSWORD_PROPS = {
  rules: FIELD_RULES.currentPassword,
  autoComplete: "current-password"
};
const NEW_PASSWORD_PROPS = {
  rules: FIELD_RULES.newPassword,
  autoComplete: "new-password",
  hint: `At least ${MIN_PASSWORD_LENGTH} characters.`
};

/** With `isNew`, the system offers to generate a password instead of filling a saved one. */
export default function PasswordField({
  name = "password",
  label = "Password",
  isNew = false,
  ...fieldProps
}) {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      name={name}
      label={label}
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      accessory={
        <IconButton
          icon={isRevealed ? EyeOff : Eye}
          label={`${isRevealed ? "Hide" : "Show"} ${label.toLowerCase()}`}
          color="textMuted"
          style={{ marginRight: spacing.xs }}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...(isNew ? NEW_PASSWORD_PROPS : CURRENT_PASSWORD_PROPS)}
      {...fieldProps}
    />
  );
}
