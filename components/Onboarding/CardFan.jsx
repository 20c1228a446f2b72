import Mascot from "../Mascot/Mascot";
import SampleCard from "./SampleCard";

export default function CardFan({ size }) {
  return (
    <>
      <SampleCard
        source={require("../../assets/onboarding/balloon.webp")}
        title="Up we go"
        width={size * 0.44}
        offsetX={size * -0.25}
        degrees={-10}
      />
      <SampleCard
        source={require("../../assets/onboarding/parrot.webp")}
        title="A visitor"
        width={size * 0.44}
        offsetX={size * 0.25}
        degrees={10}
      />
      <SampleCard
        source={require("../../assets/onboarding/dog.webp")}
        title="Best walk ever"
        width={size * 0.58}
      />
      <Mascot size={size * 0.32} style={{ position: "absolute", right: 0, bottom: size * -0.03 }} />
    </>
  );
}
