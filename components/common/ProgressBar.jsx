import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { styled, useTheme } from "styled-components/native";
import { getColor, radii } from "../../constants/theme";

/** @param {{ label: string, progress: number }} props `progress` is from 0 to 1. */
export default function ProgressBar({ label, progress, style }) {
  const { colors } = useTheme();
  const percentage = Math.round(progress * 100);
  const widthStyle = useAnimatedStyle(
    () => ({ width: withTiming(`${percentage}%`) }),
    [percentage]
  );

  return (
    <Track
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={style}
    >
      <Animated.View
        style={[{ flex: 1, borderRadius: radii.pill, backgroundColor: colors.accent }, widthStyle]}
      />
    </Track>
  );
}

const Track = styled.View`
  align-self: stretch;
  height: 8px;
  border-radius: ${radii.pill}px;
  background-color: ${getColor("surfaceMuted")};
  overflow: hidden;
`;
