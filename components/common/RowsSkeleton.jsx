import { styled } from "styled-components/native";
import { radii, spacing } from "../../constants/theme";
import Skeleton from "./Skeleton";

const LINE_WIDTHS = ["55%", "70%", "40%"];

/** Rows of a circle and a line, in the shape of people or their comments. */
export default function RowsSkeleton() {
  return LINE_WIDTHS.map((width) => (
    <Row key={width}>
      <Skeleton width={36} height={36} radius={radii.pill} />
      <Skeleton width={width} height={36} />
    </Row>
  ));
}

const Row = styled.View`
  flex-direction: row;
  gap: ${spacing.md}px;
  padding: ${spacing.sm}px 0;
`;
