import { Pressable } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

const PRESSED_STYLE = { opacity: 0.82 };
const PRESSED_SCALE_STYLE = { transform: [{ scale: 0.97 }] };

/** The base of every control: a Pressable with the button role that shows when it is pressed. */
export default function Touchable({ style, role = "button", ...pressableProps }) {
  const isMotionReduced = useReducedMotion();
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [
        style,
        pressed && PRESSED_STYLE,
        pressed && !isMotionReduced && PRESSED_SCALE_STYLE
      ]}
      {...pressableProps}
    />
  );
}
