import Sun from "lucide-react-native/icons/sun";
import { styled, useTheme } from "styled-components/native";
import { CARD_ASPECT_RATIO } from "../../constants/card";
import Card from "../Card/Card";
import CardFrame from "../Card/CardFrame";

export const COVER_ASPECT_RATIO = 0.81;
const RADIUS_RATIO = 0.14;
const SUN_SIZE_RATIO = 0.5;

/** Back to front. `cardIndex` is an index of `preview_cards`; lengths are shares of the width. */
const FAN_SLOTS = [
  { cardIndex: 2, widthRatio: 0.56, offsetRatio: -0.12, rotation: "-9deg" },
  { cardIndex: 1, widthRatio: 0.56, offsetRatio: 0.12, rotation: "9deg" },
  { cardIndex: 0, widthRatio: 0.63, offsetRatio: 0, rotation: "0deg" }
];

/** Returns the `tintIndex` of a list's album. It counts from the oldest, so a new album shifts none. */
export function getTintIndex(albums, index) {
  return albums.length - 1 - index;
}

/** A fan of an album's first `cards` on a tint. Blank cards fill the slots that remain. */
export default function AlbumCover({ cards = [], tintIndex = 0, width }) {
  const { colors, tints } = useTheme();
  const height = width / COVER_ASPECT_RATIO;

  function renderSlot({ cardIndex, widthRatio, offsetRatio, rotation }) {
    const card = cards[cardIndex];
    const cardWidth = widthRatio * width;
    const style = {
      position: "absolute",
      left: (width - cardWidth) / 2 + offsetRatio * width,
      top: (height - cardWidth / CARD_ASPECT_RATIO) / 2,
      transform: [{ rotate: rotation }]
    };
    if (card) return <Card key={cardIndex} card={card} width={cardWidth} style={style} />;
    return (
      <CardFrame key={cardIndex} width={cardWidth} style={style}>
        {cardIndex === 0 && (
          <Center>
            <Sun
              size={cardWidth * SUN_SIZE_RATIO}
              color={colors.accent}
              fill={colors.accent}
              fillOpacity={0.35}
              strokeWidth={1.5}
            />
          </Center>
        )}
      </CardFrame>
    );
  }

  return (
    <Backdrop aria-hidden $width={width} $height={height} $color={tints[tintIndex % tints.length]}>
      {FAN_SLOTS.map(renderSlot)}
    </Backdrop>
  );
}

const Backdrop = styled.View`
  width: ${({ $width }) => $width}px;
  height: ${({ $height }) => $height}px;
  border-radius: ${({ $width }) => $width * RADIUS_RATIO}px;
  background-color: ${({ $color }) => $color};
`;

const Center = styled.View`
  flex: 1;
  align-items: center;
  justify-content: center;
`;
