import { useMemo } from "react";
import { useColumnWidth } from "../../hooks/useColumnWidth";
import { buildCardRows } from "../../utils/diaryRows";
import CardGridSkeleton from "../Card/CardGridSkeleton";
import CardList from "../Card/CardList";
import QueryFallback from "../common/QueryFallback";
import ScrollingState from "../common/ScrollingState";

const COLUMN_COUNT = 3;

/**
 * The cards of the infinite `query` in three columns, or its loading, error or empty state.
 *
 * @param {(card: object, width: number) => import("react").ReactNode} props.renderCard
 */
export default function AlbumGrid({ query, renderCard, emptyState }) {
  const cards = query.data;
  const cardWidth = useColumnWidth(COLUMN_COUNT);
  const rows = useMemo(() => {
    const keyedCards = (cards ?? []).map((card) => ({ ...card, id: card.entry_id }));
    return buildCardRows(keyedCards, COLUMN_COUNT);
  }, [cards]);

  if (rows.length > 0) {
    return (
      <CardList query={query} rows={rows} renderCard={(card) => renderCard(card, cardWidth)} />
    );
  }
  const skeleton = <CardGridSkeleton columnCount={COLUMN_COUNT} rowCount={3} />;
  return (
    <ScrollingState>
      {cards ? emptyState : <QueryFallback query={query} skeleton={skeleton} />}
    </ScrollingState>
  );
}
