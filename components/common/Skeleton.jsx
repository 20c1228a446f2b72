import { useEffect } from "react";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming
} from "react-native-reanimated";
import { useTheme } from "styled-components/native";
import { radii } from "../../constants/theme";

const PULSE_DURATION_MS = 900;

/** A pulsing block in the shape of content that is loading. */
export default function Skeleton({ width = "100%", height, radius = radii.tile, style }) {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  const shapeStyle = { width, height, borderRadius: radius, backgroundColor: colors.surfaceMuted };
  return <Animated.View aria-hidden style={[shapeStyle, style, pulseStyle]} />;
}
