import { Image } from "expo-image";
import { getTodayIsoDate } from "../../utils/dates";
import CardCaption from "../Card/CardCaption";
import CardFrame from "../Card/CardFrame";

/** A card with the bundled drawing `source`, moved by `offsetX` and turned by `degrees`. */
export default function SampleCard({ source, title, width, offsetX = 0, degrees = 0 }) {
  return (
    <CardFrame
      width={width}
      caption={<CardCaption title={title} date={getTodayIsoDate()} width={width} />}
      style={{
        position: "absolute",
        transform: [{ translateX: offsetX }, { rotate: `${degrees}deg` }]
      }}
    >
      <Image source={source} alt="" style={{ flex: 1 }} />
    </CardFrame>
  );
}
