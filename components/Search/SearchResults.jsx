import { keepPreviousData } from "@tanstack/react-query";
import { useEntriesQuery } from "../../api/entries";
import { selectAllResults } from "../../api/pagination";
import { useIsOffline } from "../../stores/connectivityStore";
import CardGridSkeleton from "../Card/CardGridSkeleton";
import QueryFallback from "../common/QueryFallback";
import ScrollingState from "../common/ScrollingState";
import StateView from "../common/StateView";
import EntryGrid from "../Entry/EntryGrid";

const QUERY_OPTIONS = {
  select: selectAllResults,
  placeholderData: keepPreviousData,
  gcTime: 60_000,
  meta: { isTransient: true }
};

export default function SearchResults({ search, family }) {
  const query = useEntriesQuery({ search, family }, QUERY_OPTIONS);
  const isOffline = useIsOffline();
  // The previous results bridge a request in flight. Offline, they would pass for the answer.
  const entries = query.isPlaceholderData && isOffline ? undefined : query.data;

  if (entries?.length) {
    return (
      <EntryGrid
        // New results start at the top.
        key={entries[0].id}
        query={query}
        entries={entries}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
    );
  }
  return (
    <ScrollingState>
      {entries ? (
        <StateView
          title="No cards found"
          message={family ? "Try other words or another style." : "Try other words."}
        />
      ) : (
        <QueryFallback query={query} skeleton={<CardGridSkeleton />} />
      )}
    </ScrollingState>
  );
}
