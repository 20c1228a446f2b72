import { useWindowDimensions } from "react-native";
import { styled } from "styled-components/native";
import { useDiaryQuery } from "../../api/diary";
import { CARD_ASPECT_RATIO } from "../../constants/card";
import { spacing } from "../../constants/theme";
import Card from "../Card/Card";
import Mascot from "../Mascot/Mascot";

const WINDOW_HEIGHT_RATIO = 0.24;

/** Front to back. `offset` is a share of the front card's width. */
const SLOTS = [
  { scale: 1, offset: 0, rotation: "-2deg" },
  { scale: 0.86, offset: -0.52, rotation: "-11deg" },
  { scale: 0.86, offset: 0.52, rotation: "9deg" }
];

function selectNewestCards(data) {
  return data.pages[0].results.filter((entry) => entry.thumbnail_url).slice(0, SLOTS.length);
}

/** Decoration: the user's newest cards with the mascot, or the mascot alone without any. */
export default function DiaryFan({ pose }) {
  const { data: cards = [] } = useDiaryQuery({ select: selectNewestCards, refetchOnMount: false });
  const height = useWindowDimensions().height * WINDOW_HEIGHT_RATIO;
  const cardWidth = height * CARD_ASPECT_RATIO;
  const mascotSize = height * 0.46;

  if (cards.length === 0) return <Mascot pose={pose} size={height * 0.75} />;
  return (
    <Stage aria-hidden style={{ height }}>
      {cards.map((card, index) => {
        const { scale, offset, rotation } = SLOTS[index];
        const transform = [{ translateX: offset * cardWidth }, { rotate: rotation }];
        return (
          <Card
            key={card.id}
            card={card}
            width={cardWidth * scale}
            style={{ position: "absolute", zIndex: SLOTS.length - index, transform }}
          />
        );
      })}
      <MascotSlot style={{ transform: [{ translateX: cardWidth * 0.68 }] }}>
        <Mascot pose={pose} size={mascotSize} />
      </MascotSlot>
    </Stage>
  );
}

const Stage = styled.View`
  align-items: center;
  align-self: stretch;
  justify-content: center;
  margin-bottom: ${spacing.lg}px;
`;

const MascotSlot = styled.View`
  position: absolute;
  bottom: -${spacing.md}px;
  z-index: ${SLOTS.length + 1};
`;
