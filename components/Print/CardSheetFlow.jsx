import { useMemo, useState } from "react";
import { useBackButton } from "../../hooks/useBackButton";
import { usePaper } from "../../stores/paperStore";
import { goBack } from "../../utils/navigation";
import { layOutCardSheets } from "../../utils/print/cardSheet";
import { listCopies } from "../../utils/print/selection";
import { formatCount } from "../../utils/text";
import AppText from "../common/AppText";
import Button from "../common/Button";
import CardPicker from "./CardPicker";
import PrintPreview from "./PrintPreview";

/** Alternates between choosing from `cards` and the preview. `initialCard` starts at the preview. */
export default function CardSheetFlow({ query, cards, initialCard }) {
  const [selection, setSelection] = useState(
    initialCard ? [{ card: initialCard, copyCount: 1 }] : []
  );
  const [isChoosing, setIsChoosing] = useState(!initialCard);
  const paper = usePaper();
  const copies = useMemo(() => listCopies(selection), [selection]);
  const pages = useMemo(() => layOutCardSheets(copies, paper), [copies, paper]);
  const isFirstStep = isChoosing === !initialCard;
  const handleBack = () => (isFirstStep ? goBack() : setIsChoosing(!isChoosing));
  useBackButton(handleBack, !isFirstStep);

  function confirmSelection(newSelection) {
    setSelection(newSelection);
    setIsChoosing(false);
  }

  if (isChoosing) {
    return (
      <CardPicker
        query={query}
        cards={cards}
        initialSelection={selection}
        onDone={confirmSelection}
        onBack={handleBack}
      />
    );
  }

  const amount = `${formatCount(copies.length, "card")} on ${formatCount(pages.length, "page")}`;
  return (
    <PrintPreview
      title="Print cards"
      pages={pages}
      paper={paper}
      fileName="Crayday-cards.pdf"
      summary={`${amount}, ${copies.length > 1 ? "each " : ""}5.5 × 8.5 cm`}
      onBack={handleBack}
    >
      {/* expo-print preselects two-sided printing on iOS and has no option for it. */}
      {pages.length > 1 && (
        <AppText variant="caption" color="textMuted" align="center">
          Turn off double-sided printing.
        </AppText>
      )}
      <Button variant="text" label="Change cards or copies" onPress={() => setIsChoosing(true)} />
    </PrintPreview>
  );
}
