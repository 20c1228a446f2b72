import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming
} from "react-native-reanimated";

const ACTIVATION_DISTANCE = 12;
const SWIPE_DISTANCE = 56;
/** A release counts the distance that its velocity would cover in this many seconds. */
const FLING_DURATION = 0.1;
const BLOCKED_DRAG_RATIO = 0.25;
const SLIDE_TIMING = { duration: 200 };

/**
 * Follows a horizontal drag, then calls `onStep` with -1 (previous) or 1 (next) and slides the
 * new `children` in. Vertical drags stay with the surrounding scroll view.
 *
 * @param {(step: -1 | 1) => boolean} props.canStep
 */
export default function SwipeArea({ width, canStep, onStep, children }) {
  const offset = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const getStep = (distance) => (distance < 0 ? 1 : -1);

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) =>
      offset.set(translationX * (canStep(getStep(translationX)) ? 1 : BLOCKED_DRAG_RATIO))
    )
    .onEnd(({ translationX, velocityX }) => {
      const distance = translationX + velocityX * FLING_DURATION;
      const step = getStep(distance);
      if (Math.abs(distance) < SWIPE_DISTANCE || !canStep(step)) {
        offset.set(withTiming(0, SLIDE_TIMING));
        return;
      }
      onStep(step);
      offset.set(
        withSequence(withTiming(step * width, { duration: 0 }), withTiming(0, SLIDE_TIMING))
      );
    });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <Animated.View style={slideStyle}>{children}</Animated.View>
    </GestureDetector>
  );
}
