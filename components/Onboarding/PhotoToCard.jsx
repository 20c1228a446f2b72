import { Image } from "expo-image";
import { radii } from "../../constants/theme";
import Mascot from "../Mascot/Mascot";
import SampleCard from "./SampleCard";

/** A photo beside the card that it becomes. */
export default function PhotoToCard({ size }) {
  return (
    <>
      <Image
        source={require("../../assets/onboarding/sunflower-photo.webp")}
        alt=""
        style={{
          position: "absolute",
          top: size * 0.08,
          left: size * 0.02,
          width: size * 0.46,
          height: size * 0.46,
          borderRadius: radii.tile,
          transform: [{ rotate: "-7deg" }]
        }}
      />
      <SampleCard
        source={require("../../assets/onboarding/sunflower.webp")}
        title="Taller than me"
        width={size * 0.54}
        offsetX={size * 0.18}
        degrees={5}
      />
      <Mascot
        pose="drawing"
        size={size * 0.36}
        style={{ position: "absolute", left: size * 0.04, bottom: size * 0.03 }}
      />
    </>
  );
}
