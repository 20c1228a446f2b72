import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";
import { paperColors } from "../../constants/theme";

export const CURTAIN_DURATION_MS = 600;

/** Blank paper with a soft upper edge. It uncovers the share `progress` of an area of `height`. */
export default function ProgressCurtain({ progress, height }) {
  const edgeHeight = height / 2;
  const offset = progress * (height + edgeHeight) - edgeHeight;
  const slideStyle = useAnimatedStyle(
    () => ({ transform: [{ translateY: withTiming(offset, { duration: CURTAIN_DURATION_MS }) }] }),
    [offset]
  );

  return (
    <Animated.View style={[StyleSheet.absoluteFill, { height: height + edgeHeight }, slideStyle]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="curtain" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={paperColors.paper} stopOpacity={0} />
            <Stop offset="0.33" stopColor={paperColors.paper} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#curtain)" />
      </Svg>
    </Animated.View>
  );
}
