import { Image } from "expo-image";

const POSES = {
  waving: require("../../assets/mascot/waving.svg"),
  drawing: require("../../assets/mascot/drawing.svg"),
  empty: require("../../assets/mascot/empty.svg"),
  offline: require("../../assets/mascot/offline.svg"),
  error: require("../../assets/mascot/error.svg")
};

/** @param {{ pose?: keyof typeof POSES, size: number }} props */
export default function Mascot({ pose = "waving", size, style }) {
  return (
    <Image
      source={POSES[pose]}
      contentFit="contain"
      alt=""
      accessibilityLabel=""
      style={[{ width: size, height: size }, style]}
    />
  );
}
