import { TEXT_LIMITS } from "../../constants/limits";
import { useUnderstanding } from "../../hooks/useUnderstanding";
import UnderstoodTerms from "../NewEntry/UnderstoodTerms";

/** How a redraw's `note` will be understood. It queries the server only while it is mounted. */
export default function NoteUnderstanding({ note }) {
  const { terms, isUnusable } = useUnderstanding(note, TEXT_LIMITS.redrawNote);
  return (
    <UnderstoodTerms
      terms={terms}
      isUnusable={isUnusable}
      unusableMessage="This note won't change the drawing. Try a color, a mood or a medium."
    />
  );
}
