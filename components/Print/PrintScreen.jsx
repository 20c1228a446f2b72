import { useLocalSearchParams } from "expo-router";
import { useMemo } from "react";
import { useAlbumCardsQuery } from "../../api/albumCards";
import { useDiaryQuery } from "../../api/diary";
import { useEntryQuery } from "../../api/entries";
import { toAlbumPrintCard, toEntryPrintCard } from "../../api/printImages";
import CardSheetFlow from "./CardSheetFlow";
import PrintFallback from "./PrintFallback";

const isReady = (entry) => entry.status === "ready";

function DiaryCardSheet({ initialCard }) {
  const query = useDiaryQuery();
  const cards = useMemo(() => query.data?.filter(isReady).map(toEntryPrintCard), [query.data]);
  return <CardSheetFlow query={query} cards={cards} initialCard={initialCard} />;
}

function EntryCardSheet({ entryId }) {
  const query = useEntryQuery(entryId);
  if (!query.data) return <PrintFallback title="Print cards" query={query} />;

  const entry = query.data;
  return <DiaryCardSheet initialCard={isReady(entry) ? toEntryPrintCard(entry) : null} />;
}

function AlbumCardSheet({ albumId }) {
  const query = useAlbumCardsQuery(albumId);
  const cards = useMemo(
    () => query.data?.map((card) => toAlbumPrintCard(albumId, card)),
    [albumId, query.data]
  );
  return <CardSheetFlow query={query} cards={cards} />;
}

/** Prints the cards of the album `albumId`, or of the diary, starting with the entry `entryId`. */
export default function PrintScreen() {
  const { entryId, albumId } = useLocalSearchParams();
  if (albumId) return <AlbumCardSheet albumId={albumId} />;
  return entryId ? <EntryCardSheet entryId={entryId} /> : <DiaryCardSheet />;
}
