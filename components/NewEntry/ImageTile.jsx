import { Image } from "expo-image";
import { View } from "react-native";
import { useTheme } from "styled-components/native";
import { DRAWING_ASPECT_RATIO } from "../../constants/card";
import { radii } from "../../constants/theme";
import SelectionBadge from "../common/SelectionBadge";
import Touchable from "../common/Touchable";

const FADE_DURATION_MS = 150;

/** One choice of a grid: the image at `uri`, with `children` under it. */
export default function ImageTile({ uri, width, isSelected, children, ...touchableProps }) {
  const { colors } = useTheme();
  const imageStyle = {
    height: width / DRAWING_ASPECT_RATIO,
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceMuted
  };

  return (
    <Touchable role="radio" aria-checked={isSelected} style={{ width }} {...touchableProps}>
      <View>
        <Image
          source={{ uri }}
          transition={FADE_DURATION_MS}
          alt=""
          accessibilityLabel=""
          style={imageStyle}
        />
        {isSelected && <SelectionBadge />}
      </View>
      {children}
    </Touchable>
  );
}
