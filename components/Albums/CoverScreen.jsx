import { useState } from "react";
import { useAlbumCardsQuery } from "../../api/albumCards";
import { useUpdateAlbumMutation } from "../../api/albums";
import { showToast } from "../../stores/toastStore";
import { goBack } from "../../utils/navigation";
import ChoiceCard from "../Card/ChoiceCard";
import StateView from "../common/StateView";
import AlbumGate from "./AlbumGate";
import AlbumGrid from "./AlbumGrid";
import PickerScreen from "./PickerScreen";

function CoverPicker({ album }) {
  const cardsQuery = useAlbumCardsQuery(album.id);
  const update = useUpdateAlbumMutation(album.id);
  const [entryId, setEntryId] = useState(album.cover_entry_id);

  function handleSaved() {
    showToast("Cover changed");
    goBack(`/albums/${album.id}`);
  }

  return (
    <PickerScreen
      title="Choose cover"
      hint="This card goes on the front of the album."
      mutation={update}
      submitLabel="Use as cover"
      hasSelection={entryId !== null}
      onSubmit={() => update.mutate({ cover_entry_id: entryId }, { onSuccess: handleSaved })}
    >
      <AlbumGrid
        query={cardsQuery}
        emptyState={<StateView title="No cards here yet" message="Add a card first." />}
        renderCard={(card, width) => (
          <ChoiceCard
            role="radio"
            card={card}
            width={width}
            isSelected={card.entry_id === entryId}
            onPress={() => setEntryId(card.entry_id)}
          />
        )}
      />
    </PickerScreen>
  );
}

export default function CoverScreen() {
  return <AlbumGate content={CoverPicker} />;
}
