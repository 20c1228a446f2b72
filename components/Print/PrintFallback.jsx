import { styled } from "styled-components/native";
import { radii, sizes, spacing } from "../../constants/theme";
import QueryFallback from "../common/QueryFallback";
import Screen from "../common/Screen";
import Skeleton from "../common/Skeleton";
import StackHeader from "../Header/StackHeader";

/** Stands in for PrintPreview while `query` has no data. */
export default function PrintFallback({ title, query }) {
  return (
    <Screen header={<StackHeader title={title} />}>
      <QueryFallback
        query={query}
        skeleton={
          <Column>
            <Skeleton width={212} height={sizes.touchTarget} radius={radii.pill} />
            <Skeleton width="85%" height={400} radius={spacing.xs} />
          </Column>
        }
      />
    </Screen>
  );
}

const Column = styled.View`
  align-items: center;
  gap: ${spacing.lg}px;
`;
