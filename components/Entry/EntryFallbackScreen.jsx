import { styled } from "styled-components/native";
import { getErrorCode } from "../../api/errors";
import { CARD_ASPECT_RATIO } from "../../constants/card";
import { radii, spacing } from "../../constants/theme";
import { useEntryCardWidth } from "../../hooks/useEntryCardWidth";
import { goBack } from "../../utils/navigation";
import Button from "../common/Button";
import QueryFallback from "../common/QueryFallback";
import Screen from "../common/Screen";
import Skeleton from "../common/Skeleton";
import StateView from "../common/StateView";
import StackHeader from "../Header/StackHeader";

const isDeleted = (query) => getErrorCode(query.error) === "not_found";

/** Whether the entry query `query` has nothing to show, or only a copy of a deleted entry. */
export function isEntryMissing(query) {
  return query.data === undefined || isDeleted(query);
}

/** Stands in for an entry's screen while the entry is loading, unavailable or deleted. */
export default function EntryFallbackScreen({ query }) {
  const width = useEntryCardWidth();
  const skeleton = (
    <Placeholders>
      <Skeleton width={width} height={width / CARD_ASPECT_RATIO} />
      <Skeleton width={width} height={56} radius={radii.pill} />
    </Placeholders>
  );

  return (
    <Screen header={<StackHeader />}>
      {isDeleted(query) ? (
        <StateView title="This entry was deleted">
          <Button label="Back to my diary" variant="secondary" onPress={() => goBack()} />
        </StateView>
      ) : (
        <QueryFallback query={query} skeleton={skeleton} />
      )}
    </Screen>
  );
}

const Placeholders = styled.View`
  align-items: center;
  gap: ${spacing.xxl}px;
`;
