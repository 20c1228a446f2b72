import { FIELD_RULES } from "../../utils/accountFields";
import TextField from "../common/TextField";

export default function NameField(fieldProps) {
  return (
    <TextField
      name="display_name"
      label="Name"
      hint="People in your albums see this."
      rules={FIELD_RULES.displayName}
      autoComplete="given-name"
      autoCapitalize="words"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
