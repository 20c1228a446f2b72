import { useQueryClient } from "@tanstack/react-query";
import { useScrollToTop } from "expo-router";
import { useMemo, useRef } from "react";
import { dropOlderDiaryPages } from "../../api/diary";
import { sizes, spacing } from "../../constants/theme";
import { useColumnWidth } from "../../hooks/useColumnWidth";
import { useIsOffline } from "../../stores/connectivityStore";
import { buildDiaryRows } from "../../utils/diaryRows";
import CardGridSkeleton from "../Card/CardGridSkeleton";
import CardList from "../Card/CardList";
import QueryFallback from "../common/QueryFallback";
import ScrollingState from "../common/ScrollingState";
import StateView from "../common/StateView";
import EntryTile from "../Entry/EntryTile";
import Mascot from "../Mascot/Mascot";
import HomeNotices from "./HomeNotices";
import MemoryPanel from "./MemoryPanel";

const COLUMN_COUNT = 2;
const MEMORY_STYLE = { marginTop: spacing.lg, marginHorizontal: spacing.screen };

function describeError(query) {
  if (query.isLoadingError) return "Couldn't load your diary.";
  return query.isRefetchError ? "Couldn't refresh your diary." : null;
}

function DiaryPlaceholder({ query }) {
  if (query.data) return <StateView title="No days yet — draw today's photo." />;
  // HomeNotices offers the retry, because on a small phone the + would cover a button here.
  if (query.isError) return <Mascot pose="error" size={132} style={{ margin: "auto" }} />;
  return <QueryFallback query={query} skeleton={<CardGridSkeleton />} />;
}

/** The cards of the diary's `query`, under headings by week and month. */
export default function DiaryList({ query, today, refreshControl }) {
  const entries = query.data;
  const queryClient = useQueryClient();
  const listRef = useRef(null);
  const tileWidth = useColumnWidth(COLUMN_COUNT);
  const rows = useMemo(
    () => buildDiaryRows(entries ?? [], { today, columnCount: COLUMN_COUNT }),
    [entries, today]
  );
  const isOffline = useIsOffline();
  useScrollToTop(listRef);

  const notices = (
    <HomeNotices
      errorMessage={isOffline ? null : describeError(query)}
      onRetry={() => queryClient.refetchQueries({ type: "active" })}
    />
  );

  if (rows.length === 0) {
    return (
      <ScrollingState refreshControl={refreshControl} bottomPadding={sizes.floatingButtonClearance}>
        {notices}
        <DiaryPlaceholder query={query} />
      </ScrollingState>
    );
  }

  return (
    <CardList
      ref={listRef}
      testID="diary-list"
      query={query}
      rows={rows}
      renderCard={(entry) => <EntryTile entry={entry} width={tileWidth} />}
      ListHeaderComponent={
        <>
          {notices}
          <MemoryPanel today={today} style={MEMORY_STYLE} />
        </>
      }
      bottomPadding={sizes.floatingButtonClearance}
      refreshControl={refreshControl}
      onStartReached={() => dropOlderDiaryPages(queryClient)}
    />
  );
}
