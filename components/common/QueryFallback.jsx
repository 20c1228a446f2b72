import { getErrorMessage } from "../../api/errors";
import { useIsOffline } from "../../stores/connectivityStore";
import Button from "./Button";
import LoadingView from "./LoadingView";
import StateView from "./StateView";

/**
 * Stands in for the content of `query` while it has no data: offline, failed with a retry, or
 * loading as `skeleton`.
 *
 * @param {Record<string, string>} [props.messagesByCode] See `getErrorMessage`.
 */
export default function QueryFallback({ query, skeleton, messagesByCode }) {
  const isOffline = useIsOffline();

  if (isOffline) {
    return (
      <StateView
        pose="offline"
        title="You're offline"
        message="This will load as soon as you're connected."
      />
    );
  }
  if (query.isError) {
    return (
      <StateView
        pose="error"
        title="Couldn't load this"
        message={getErrorMessage(query.error, messagesByCode)}
      >
        <Button label="Try again" variant="secondary" onPress={() => query.refetch()} />
      </StateView>
    );
  }
  return <LoadingView style={{ flex: 1, overflow: "hidden" }}>{skeleton}</LoadingView>;
}
