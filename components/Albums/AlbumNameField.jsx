import { TEXT_LIMITS } from "../../constants/limits";
import { createLengthRules } from "../../utils/validation";
import TextField from "../common/TextField";

const RULES = createLengthRules(TEXT_LIMITS.albumName, "Give the album a name.");

/** @param {{ form: ReturnType<typeof import("../../hooks/useAlbumNameForm").useAlbumNameForm> }} props */
export default function AlbumNameField({ form, hint }) {
  return (
    <TextField
      control={form.control}
      name="name"
      rules={RULES}
      label="Album name"
      placeholder="Family, Summer trip…"
      hint={hint}
      characterLimit={TEXT_LIMITS.albumName.max}
      autoFocus
      enterKeyHint="done"
      submitBehavior="submit"
      onSubmitEditing={form.submit}
    />
  );
}
