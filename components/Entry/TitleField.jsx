import { TEXT_LIMITS } from "../../constants/limits";
import { createLengthRules } from "../../utils/validation";
import TextField from "../common/TextField";

const TITLE_RULES = createLengthRules(TEXT_LIMITS.title);

/** The field `title` of a form. Other props go to TextField. */
export default function TitleField(fieldProps) {
  return (
    <TextField
      name="title"
      rules={TITLE_RULES}
      label="Title (optional)"
      placeholder="A few words for the day"
      hint="Without a title, the card shows the date."
      characterLimit={TEXT_LIMITS.title.max}
      returnKeyType="done"
      {...fieldProps}
    />
  );
}
