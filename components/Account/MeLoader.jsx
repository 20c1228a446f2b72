import { useMeQuery } from "../../api/me";
import { radii } from "../../constants/theme";
import QueryFallback from "../common/QueryFallback";
import Screen from "../common/Screen";
import Skeleton from "../common/Skeleton";

/** Renders `children(me)` once the user has loaded, and until then a screen with `header`. */
export default function MeLoader({ header, children }) {
  const meQuery = useMeQuery();
  if (meQuery.data) return children(meQuery.data);
  return (
    <Screen header={header}>
      <QueryFallback query={meQuery} skeleton={<Skeleton height={170} radius={radii.panel} />} />
    </Screen>
  );
}
