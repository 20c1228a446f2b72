import { Image } from "expo-image";
import { View } from "react-native";
import { DRAWING_ASPECT_RATIO } from "../../constants/card";
import { radii, shadows, spacing } from "../../constants/theme";

const DRAWINGS = [
  require("../../assets/onboarding/style-1.webp"),
  require("../../assets/onboarding/style-2.webp"),
  require("../../assets/onboarding/style-3.webp"),
  require("../../assets/onboarding/style-4.webp"),
  require("../../assets/onboarding/style-5.webp"),
  require("../../assets/onboarding/style-6.webp")
];
const COLUMN_COUNT = 3;

/** One photo in six styles. */
export default function StyleSamples({ size }) {
  const width = Math.floor((size - (COLUMN_COUNT - 1) * spacing.md) / COLUMN_COUNT);
  return (
    <View style={{ flexDirection: "row", flexWrap: "wrap", gap: spacing.md }}>
      {DRAWINGS.map((source, index) => (
        <View
          key={index}
          style={{
            borderRadius: radii.tile,
            boxShadow: shadows.card,
            transform: [{ rotate: index % 2 === 0 ? "-2.5deg" : "2.5deg" }]
          }}
        >
          <Image
            source={source}
            alt=""
            style={{ width, aspectRatio: DRAWING_ASPECT_RATIO, borderRadius: radii.tile }}
          />
        </View>
      ))}
    </View>
  );
}
