import { useState } from "react";
import { useDraftStore } from "../../stores/draftStore";
import MissingDraftScreen from "./MissingDraftScreen";
import TitleForm from "./TitleForm";

export default function TitleScreen() {
  // A copy, because the upload ends the stored draft while this screen is still visible.
  const [draft] = useState(() => useDraftStore.getState().draft);
  return draft?.style ? <TitleForm draft={draft} /> : <MissingDraftScreen />;
}
