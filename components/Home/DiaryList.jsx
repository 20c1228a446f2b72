import { useQueryClient } from "@tanstack/react-query";
import { useScrollToTop } from "expo-router";
import { useMemo, useRef } from "react";
import { dropOlderDiaryPages } from "../../api/diary";
import { sizes, spacing } from "../../constants/theme";
import { useColumnWidth } from "../../hooks/useColumnWidth";
import { buildDiaryRows } from "../../utils/diaryRows";
import CardGridSkeleton from "../Card/CardGridSkeleton";
import QueryFallback from "../common/QueryFallback";
import StateView from "../common/StateView";
import CardList from "../Diary/CardList";
import ScrollingState from "../Diary/ScrollingState";
import EntryTile from "../Entry/EntryTile";
import HomeNotices from "./HomeNotices";
import MemoryPanel from "./MemoryPanel";

const COLUMN_COUNT = 2;
const MEMORY_STYLE = { marginTop: spacing.lg, marginHorizontal: spacing.screen };

function DiaryPlaceholder({ query }) {
  if (query.data) return <StateView title="No days yet — draw today's photo." />;
  // HomeNotices offers the retry, because on a small phone the + would cover a button here.
  if (query.isError) return <StateView pose="error" title="Your cards aren't here yet." />;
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
  useScrollToTop(listRef);

  if (rows.length === 0) {
    return (
      <ScrollingState refreshControl={refreshControl} bottomPadding={sizes.floatingButtonClearance}>
        <HomeNotices query={query} />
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
          <HomeNotices query={query} />
          <MemoryPanel today={today} style={MEMORY_STYLE} />
        </>
      }
      bottomPadding={sizes.floatingButtonClearance}
      refreshControl={refreshControl}
      onStartReached={() => dropOlderDiaryPages(queryClient)}
    />
  );
}
