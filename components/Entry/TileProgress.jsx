import { useEntryQuery } from "../../api/entries";
import { STAGE_DISPLAYS } from "../../constants/drawingMessages";
import ProgressBar from "../common/ProgressBar";

/** The progress of an entry's active job. Its polling updates the lists when the job ends. */
export default function TileProgress({ entryId }) {
  const { data: entry } = useEntryQuery(entryId);
  return <ProgressBar label="Drawing" progress={STAGE_DISPLAYS[entry?.stage ?? null].progress} />;
}
