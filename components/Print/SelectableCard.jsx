import * as Haptics from "expo-haptics";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { View } from "react-native";
import { styled } from "styled-components/native";
import { CARD } from "../../constants/card";
import { getColor, radii, shadows, sizes } from "../../constants/theme";
import { describeCard } from "../../utils/cardCaption";
import { MAX_COPY_COUNT } from "../../utils/print/selection";
import { formatCount } from "../../utils/text";
import Card from "../Card/Card";
import AppText from "../common/AppText";
import IconButton from "../common/IconButton";
import SelectionBadge from "../common/SelectionBadge";
import Touchable from "../common/Touchable";

/** A card that a tap selects. While selected, it shows a stepper for its number of copies. */
export default function SelectableCard({ card, width, copyCount, onChange }) {
  const scale = width / CARD.width;
  const description = describeCard(card);
  const isSelected = copyCount > 0;

  function changeCopyCount(newCopyCount) {
    Haptics.selectionAsync();
    onChange(newCopyCount);
  }

  return (
    <View>
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        aria-label={description}
        onPress={() => changeCopyCount(isSelected ? 0 : 1)}
      >
        <Card aria-hidden card={{ ...card, thumbnail_url: card.thumbnailPath }} width={width} />
        {isSelected && <SelectionBadge radius={CARD.cornerRadius * scale} />}
      </Touchable>
      {isSelected && (
        <Stepper
          $top={CARD.drawingHeight * scale - sizes.touchTarget}
          style={{ boxShadow: shadows.card }}
        >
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

const Stepper = styled.View`
  position: absolute;
  top: ${({ $top }) => $top}px;
  flex-direction: row;
  align-items: center;
  align-self: center;
  border-radius: ${radii.pill}px;
  background-color: ${getColor("surface")};
`;
