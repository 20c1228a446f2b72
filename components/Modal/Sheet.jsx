import { useEffect } from "react";
import { ScrollView } from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { styled } from "styled-components/native";
import { getColor, radii, spacing } from "../../constants/theme";
import AppText from "../common/AppText";
import Overlay from "./Overlay";

const HIDDEN_OFFSET = 320;
const CLOSING_DRAG_DISTANCE = 80;
const SLIDE_TIMING = { duration: 220 };
const CONTENT_STYLE = { gap: spacing.md, paddingHorizontal: spacing.screen };

/** A bottom sheet. Its content scrolls, and `footer` stays visible above the keyboard. */
export default function Sheet({ isVisible, title, message, footer, onClose, onDismiss, children }) {
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(HIDDEN_OFFSET);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(withTiming(isVisible ? 0 : HIDDEN_OFFSET, SLIDE_TIMING));
  }, [isVisible, offset]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      offset.set(withTiming(0, SLIDE_TIMING));
      if (translationY > CLOSING_DRAG_DISTANCE) onClose();
    });

  return (
    <Overlay
      label={title}
      isVisible={isVisible}
      justifyContent="flex-end"
      onClose={onClose}
      onDismiss={onDismiss}
    >
      <Animated.View style={[{ flexShrink: 1 }, slideStyle]}>
        <Surface $bottomInset={insets.bottom} onAccessibilityEscape={onClose}>
          <GestureHandlerRootView style={{ flexShrink: 0 }}>
            <GestureDetector gesture={dragGesture}>
              <DragArea collapsable={false}>
                <Handle />
                <AppText variant="heading" role="heading">
                  {title}
                </AppText>
              </DragArea>
            </GestureDetector>
          </GestureHandlerRootView>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={CONTENT_STYLE}>
            {message && <AppText color="textMuted">{message}</AppText>}
            {children}
          </ScrollView>
          {footer && <Footer>{footer}</Footer>}
        </Surface>
      </Animated.View>
    </Overlay>
  );
}

const Surface = styled.View`
  flex-shrink: 1;
  padding-bottom: ${({ $bottomInset }) => $bottomInset + spacing.md}px;
  border-top-left-radius: ${radii.sheet}px;
  border-top-right-radius: ${radii.sheet}px;
  background-color: ${getColor("background")};
`;

const DragArea = styled.View`
  gap: ${spacing.md}px;
  padding: ${spacing.sm}px ${spacing.screen}px;
`;

const Handle = styled.View`
  align-self: center;
  width: 40px;
  height: 5px;
  border-radius: ${radii.pill}px;
  background-color: ${getColor("border")};
`;

const Footer = styled.View`
  gap: ${spacing.xs}px;
  padding: ${spacing.md}px ${spacing.screen}px 0;
`;
