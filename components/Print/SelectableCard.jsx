import * as Haptics from "expo-haptics";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { View } from "react-native";
import { styled } from "styled-components/native";
import { CARD } from "../../constants/card";
import { getColor } from "../../constants/theme";
import { describeCard } from "../../utils/cardCaption";
import { MAX_COPY_COUNT } from "../../utils/print/selection";
import { formatCount } from "../../utils/text";
import ChoiceCard from "../Card/ChoiceCard";
import AppText from "../common/AppText";
import IconButton from "../common/IconButton";

/** A card that a tap selects. While selected, it shows a stepper for its number of copies. */
export default function SelectableCard({ card, width, copyCount, onChange }) {
  const radius = (CARD.cornerRadius * width) / CARD.width;
  const description = describeCard(card);
  const isSelected = copyCount > 0;

  function changeCopyCount(newCopyCount) {
    Haptics.selectionAsync();
    onChange(newCopyCount);
  }

  return (
    <View>
      <ChoiceCard
        role="checkbox"
        card={{ ...card, thumbnail_url: card.thumbnailPath }}
        width={width}
        isSelected={isSelected}
        onPress={() => onChange(isSelected ? 0 : 1)}
      />
      {isSelected && (
        <Stepper $radius={radius}>
          <IconButton
            icon={Minus}
            label={`Fewer copies of ${description}`}
            onPress={() => changeCopyCount(copyCount - 1)}
          />
          <AppText
            variant="label"
            accessibilityLabel={formatCount(copyCount, "copy", "copies")}
            maxFontSizeMultiplier={1.3}
          >
            {copyCount}
          </AppText>
          <IconButton
            icon={Plus}
            label={`More copies of ${description}`}
            isDisabled={copyCount >= MAX_COPY_COUNT}
            onPress={() => changeCopyCount(copyCount + 1)}
          />
        </Stepper>
      )}
    </View>
  );
}

// It covers the caption, so the drawing stays in view.
const Stepper = styled.View`
  position: absolute;
  right: 0;
  bottom: 0;
  left: 0;
  flex-direction: row;
  align-items: center;
  justify-content: space-between;
  border-bottom-right-radius: ${({ $radius }) => $radius}px;
  border-bottom-left-radius: ${({ $radius }) => $radius}px;
  background-color: ${getColor("accentSoft")};
`;
