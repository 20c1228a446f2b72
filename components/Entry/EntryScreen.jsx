import { Redirect, useLocalSearchParams } from "expo-router";
import { useEntryQuery } from "../../api/entries";
import EntryDetail from "./EntryDetail";
import EntryFallbackScreen, { isEntryMissing } from "./EntryFallbackScreen";

export default function EntryScreen() {
  const { entryId } = useLocalSearchParams();
  const query = useEntryQuery(entryId);

  if (isEntryMissing(query)) return <EntryFallbackScreen query={query} />;
  if (query.data.status !== "ready") return <Redirect href={`/entries/${entryId}/drawing`} />;
  return <EntryDetail entry={query.data} />;
}
