import { useSegments } from "expo-router";
import { useEffect } from "react";
import Animated, { FadeInUp, FadeOut } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { styled } from "styled-components/native";
import { getColor, radii, sizes, spacing } from "../../constants/theme";
import { hideToast, useToastStore } from "../../stores/toastStore";
import AppText from "./AppText";

const VISIBLE_DURATION_MS = 3500;

/** Shows the message of `showToast` over a pushed screen's title, or under a tab's top row. */
export default function Toast() {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();
  const isTab = useSegments()[0] === "(tabs)";

  useEffect(() => {
    if (!toast) return undefined;
    const timeoutId = setTimeout(hideToast, VISIBLE_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <Layer $top={insets.top + spacing.sm + (isTab ? sizes.button : 0)}>
      {toast && (
        <Animated.View entering={FadeInUp.duration(180)} exiting={FadeOut.duration(180)}>
          <Bubble role="status">
            <AppText variant="label" color="background" align="center">
              {toast.message}
            </AppText>
          </Bubble>
        </Animated.View>
      )}
    </Layer>
  );
}

const Layer = styled.View`
  position: absolute;
  top: ${({ $top }) => $top}px;
  right: ${spacing.screen}px;
  left: ${spacing.screen}px;
  align-items: center;
  pointer-events: none;
`;

const Bubble = styled.View`
  padding: ${spacing.md}px ${spacing.lg}px;
  border-radius: ${radii.button}px;
  background-color: ${getColor("text")};
`;
