import { View } from "react-native";
import { useIsOffline } from "../../stores/connectivityStore";
import Notice from "../common/Notice";
import RowsSkeleton from "./RowsSkeleton";

/** QueryFallback for a part of a screen. Offline it is empty, because the banner explains that. */
export default function InlineFallback({ query, errorMessage }) {
  const isOffline = useIsOffline();

  if (isOffline) return null;
  if (query.isError) {
    return (
      <Notice
        tone="error"
        message={errorMessage}
        actionLabel="Try again"
        onAction={() => query.refetch()}
      />
    );
  }
  return (
    <View accessible role="progressbar" aria-label="Loading">
      <RowsSkeleton />
    </View>
  );
}
