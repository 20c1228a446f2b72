import { FIELD_RULES } from "../../utils/accountFields";
import TextField from "../common/TextField";

/** iOS pairs a saved password with the field whose content type is "username". */
export default function EmailField({ label = "Email", ...fieldProps }) {
  return (
    <TextField
      name="email"
      label={label}
      rules={FIELD_RULES.email}
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
