import { useState } from "react";
import { useAddCardsMutation, useAvailableEntriesQuery } from "../../api/albumCards";
import { MAX_CARD_BATCH_SIZE } from "../../constants/albums";
import { showToast } from "../../stores/toastStore";
import { goBack } from "../../utils/navigation";
import { formatCount } from "../../utils/text";
import ChoiceCard from "../Card/ChoiceCard";
import StateView from "../common/StateView";
import AlbumGate from "./AlbumGate";
import AlbumGrid from "./AlbumGrid";
import PickerScreen from "./PickerScreen";

function AddCards({ album }) {
  const entriesQuery = useAvailableEntriesQuery(album.id);
  const addition = useAddCardsMutation();
  const [chosenIds, setChosenIds] = useState([]);
  // An entry that was deleted on another device drops out of the selection.
  const entryIds = (entriesQuery.data ?? [])
    .map((entry) => entry.entry_id)
    .filter((entryId) => chosenIds.includes(entryId));

  function toggleEntry(entryId) {
    if (entryIds.includes(entryId)) {
      setChosenIds(entryIds.filter((selectedId) => selectedId !== entryId));
    } else if (entryIds.length < MAX_CARD_BATCH_SIZE) {
      setChosenIds([...entryIds, entryId]);
    } else {
      showToast(`You can add ${MAX_CARD_BATCH_SIZE} cards at a time.`);
    }
  }

  function addCards() {
    addition.mutate(
      { albumId: album.id, entryIds },
      { onSuccess: () => goBack(`/albums/${album.id}`) }
    );
  }

  return (
    <PickerScreen
      title="Add cards"
      hint={
        album.shared ? "Members see the drawing, never your photo." : "Choose days from your diary."
      }
      mutation={addition}
      submitLabel={entryIds.length > 0 ? `Add ${formatCount(entryIds.length, "card")}` : "Add"}
      hasSelection={entryIds.length > 0}
      onSubmit={addCards}
    >
      <AlbumGrid
        query={entriesQuery}
        emptyState={
          <StateView
            title="No cards to add"
            message="Draw today's photo in your diary, and its card will be here."
          />
        }
        renderCard={(card, width) => (
          <ChoiceCard
            role="checkbox"
            card={card}
            width={width}
            isSelected={entryIds.includes(card.entry_id)}
            onPress={() => toggleEntry(card.entry_id)}
          />
        )}
      />
    </PickerScreen>
  );
}

export default function AddCardsScreen() {
  return <AlbumGate content={AddCards} />;
}
