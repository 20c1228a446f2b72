import * as Haptics from "expo-haptics";
import { CARD } from "../../constants/card";
import { describeCard } from "../../utils/cardCaption";
import SelectionBadge from "../common/SelectionBadge";
import Touchable from "../common/Touchable";
import Card from "./Card";

/** @param {"checkbox" | "radio"} props.role */
export default function ChoiceCard({ card, width, role, isSelected, onPress }) {
  function handlePress() {
    Haptics.selectionAsync();
    onPress();
  }

  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      aria-label={describeCard(card)}
      onPress={handlePress}
    >
      <Card aria-hidden card={card} width={width} />
      {isSelected && <SelectionBadge radius={(CARD.cornerRadius * width) / CARD.width} />}
    </Touchable>
  );
}
