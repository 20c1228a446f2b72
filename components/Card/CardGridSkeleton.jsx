import { styled } from "styled-components/native";
import { CARD, CARD_ASPECT_RATIO } from "../../constants/card";
import { spacing } from "../../constants/theme";
import { useColumnWidth } from "../../hooks/useColumnWidth";
import Skeleton from "../common/Skeleton";

/** Rows of blank cards between the screen margins. */
export default function CardGridSkeleton({ columnCount = 2, rowCount = 2, gap = spacing.md }) {
  const width = useColumnWidth(columnCount, gap);
  return (
    <Grid $gap={gap}>
      {Array.from({ length: columnCount * rowCount }, (_, index) => (
        <Skeleton
          key={index}
          width={width}
          height={width / CARD_ASPECT_RATIO}
          radius={(width * CARD.cornerRadius) / CARD.width}
        />
      ))}
    </Grid>
  );
}

const Grid = styled.View`
  flex-flow: row wrap;
  gap: ${({ $gap }) => $gap}px;
  padding: ${spacing.lg}px ${spacing.screen}px;
`;
