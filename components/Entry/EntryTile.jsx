import { router } from "expo-router";
import { memo } from "react";
import { describeCard } from "../../utils/cardCaption";
import Card from "../Card/Card";
import Touchable from "../common/Touchable";
import TileProgress from "./TileProgress";
import TileStatus from "./TileStatus";

function getStatusLabel(entry) {
  if (entry.active_job_id) return entry.status === "ready" ? "Redrawing…" : "Drawing…";
  if (entry.status !== "failed") return null;
  return entry.error_code === "unsafe_photo" ? "Can't be drawn" : "Couldn't draw";
}

/** An entry's card in a list. It opens the entry, or its progress or failure. */
function EntryTile({ entry, width }) {
  const statusLabel = getStatusLabel(entry);
  const path = entry.status === "ready" ? `/entries/${entry.id}` : `/entries/${entry.id}/drawing`;

  return (
    <Touchable
      aria-label={statusLabel ? `${describeCard(entry)}. ${statusLabel}` : describeCard(entry)}
      onPress={() => router.push(path)}
    >
      <Card card={entry} width={width} accessible={false} aria-hidden>
        {statusLabel && (
          <TileStatus
            pose={entry.active_job_id ? "drawing" : "error"}
            label={statusLabel}
            width={width}
          >
            {entry.active_job_id && <TileProgress entryId={entry.id} />}
          </TileStatus>
        )}
      </Card>
    </Touchable>
  );
}

export default memo(EntryTile);
