import { styled, useTheme } from "styled-components/native";
import { CARD_ASPECT_RATIO } from "../../constants/card";
import Card from "../Card/Card";
import CardFrame from "../Card/CardFrame";
import { getTint } from "../common/Avatar";

export const COVER_ASPECT_RATIO = 0.81;
const RADIUS_RATIO = 0.14;

/** Back to front. `cardIndex` is an index of `preview_cards`; lengths are shares of the width. */
const FAN_SLOTS = [
  { cardIndex: 2, cardWidth: 0.56, offset: -0.12, rotation: "-9deg" },
  { cardIndex: 1, cardWidth: 0.56, offset: 0.12, rotation: "9deg" },
  { cardIndex: 0, cardWidth: 0.63, offset: 0, rotation: "0deg" }
];

/** A fan of an album's first cards on its tint. Blank cards fill the slots that remain. */
export default function AlbumCover({ tintKey, cards = [], width }) {
  const theme = useTheme();
  const height = width / COVER_ASPECT_RATIO;

  return (
    <Backdrop aria-hidden $width={width} $height={height} $color={getTint(theme, tintKey)}>
      {FAN_SLOTS.map(({ cardIndex, offset, rotation, ...slot }) => {
        const card = cards[cardIndex];
        const cardWidth = slot.cardWidth * width;
        const style = {
          position: "absolute",
          left: (width - cardWidth) / 2 + offset * width,
          top: (height - cardWidth / CARD_ASPECT_RATIO) / 2,
          transform: [{ rotate: rotation }]
        };
        return card ? (
          <Card key={cardIndex} card={card} width={cardWidth} style={style} />
        ) : (
          <CardFrame key={cardIndex} width={cardWidth} style={style} />
        );
      })}
    </Backdrop>
  );
}

const Backdrop = styled.View`
  width: ${({ $width }) => $width}px;
  height: ${({ $height }) => $height}px;
  border-radius: ${({ $width }) => $width * RADIUS_RATIO}px;
  background-color: ${({ $color }) => $color};
`;
