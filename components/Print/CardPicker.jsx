import { useMemo, useState } from "react";
import { useWindowDimensions } from "react-native";
import { styled } from "styled-components/native";
import { spacing } from "../../constants/theme";
import { useColumnWidth } from "../../hooks/useColumnWidth";
import { buildCardRows } from "../../utils/diaryRows";
import { CARDS_PER_PAGE } from "../../utils/print/cardSheet";
import { getCopyCount, listCopies, setCopyCount } from "../../utils/print/selection";
import { formatCount } from "../../utils/text";
import CardGridSkeleton from "../Card/CardGridSkeleton";
import CardList from "../Card/CardList";
import AppText from "../common/AppText";
import Button from "../common/Button";
import QueryFallback from "../common/QueryFallback";
import Screen from "../common/Screen";
import ScrollingState from "../common/ScrollingState";
import StateView from "../common/StateView";
import StackHeader from "../Header/StackHeader";
import SelectableCard from "./SelectableCard";

/** On a narrower screen, a third of the width cannot hold the stepper. */
const MIN_WIDTH_FOR_THREE_COLUMNS = 375;

/**
 * Chooses cards and copies.
 *
 * @param {object} props
 * @param {import("../../utils/print/cardSheet").PrintCard[]} [props.cards] The loaded pages of the
 *   infinite `query`.
 * @param {import("../../utils/print/selection").Selection} props.initialSelection
 */
export default function CardPicker({ query, cards, initialSelection, onDone, onBack }) {
  const [selection, setSelection] = useState(initialSelection);
  const columnCount = useWindowDimensions().width >= MIN_WIDTH_FOR_THREE_COLUMNS ? 3 : 2;
  const cardWidth = useColumnWidth(columnCount);
  const rows = useMemo(() => buildCardRows(cards ?? [], columnCount), [cards, columnCount]);
  const totalCount = listCopies(selection).length;

  if (rows.length === 0) {
    return (
      <Screen isScrollable={false} header={<StackHeader title="Choose cards" onBack={onBack} />}>
        <ScrollingState>
          {cards ? (
            <StateView title="No cards to print yet" message="Every drawing becomes a card." />
          ) : (
            <QueryFallback
              query={query}
              skeleton={<CardGridSkeleton columnCount={columnCount} rowCount={3} />}
            />
          )}
        </ScrollingState>
      </Screen>
    );
  }

  const selectAll = () => setSelection(cards.map((card) => ({ card, copyCount: 1 })));
  const headerAction =
    totalCount > 0 ? (
      <Button variant="text" label="Clear" onPress={() => setSelection([])} />
    ) : (
      !query.hasNextPage && (
        <Button variant="text" label="All" aria-label="Select all" onPress={selectAll} />
      )
    );

  return (
    <Screen
      isScrollable={false}
      header={<StackHeader title="Choose cards" onBack={onBack} action={headerAction} />}
      footer={
        <Button
          label={totalCount > 0 ? `Preview ${formatCount(totalCount, "card")}` : "Preview"}
          isDisabled={totalCount === 0}
          onPress={() => onDone(selection)}
        />
      }
    >
      <CardList
        query={query}
        rows={rows}
        ListHeaderComponent={
          <Hint color="textMuted" align="center">
            {CARDS_PER_PAGE} cards fit on a page.
          </Hint>
        }
        renderCard={(card) => (
          <SelectableCard
            card={card}
            width={cardWidth}
            copyCount={getCopyCount(selection, card)}
            onChange={(copyCount) => setSelection(setCopyCount(selection, card, copyCount))}
          />
        )}
      />
    </Screen>
  );
}

const Hint = styled(AppText)`
  padding: 0 ${spacing.screen}px ${spacing.sm}px;
`;
