import { useIsOffline } from "../../stores/connectivityStore";
import LoadingView from "./LoadingView";
import Notice from "./Notice";
import RowsSkeleton from "./RowsSkeleton";

/** QueryFallback for a part of a screen. Offline it is empty, because the banner explains that. */
export default function InlineFallback({ query, errorMessage, skeleton = <RowsSkeleton /> }) {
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
  return <LoadingView>{skeleton}</LoadingView>;
}
