import { DRAWING_ASPECT_RATIO } from "../../constants/card";
import Skeleton from "../common/Skeleton";
import TileGrid, { COLUMN_COUNT } from "./TileGrid";

const PLACEHOLDERS = Array.from({ length: 3 * COLUMN_COUNT }, (_, index) => ({ id: index }));

export default function TileGridSkeleton() {
  return (
    <TileGrid
      data={PLACEHOLDERS}
      scrollEnabled={false}
      renderTile={(_, width) => <Skeleton width={width} height={width / DRAWING_ASPECT_RATIO} />}
    />
  );
}
