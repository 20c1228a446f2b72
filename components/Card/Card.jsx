import { StyleSheet } from "react-native";
import { describeCard } from "../../utils/cardCaption";
import PrivateImage from "../common/PrivateImage";
import CardCaption from "./CardCaption";
import CardFrame from "./CardFrame";

const FULL_IMAGE_FADE_MS = 200;

/**
 * An entry or album card at its printed proportions.
 *
 * @param {object} props
 * @param {{ title?: string, date: string, thumbnail_url?: string, image_url?: string }} props.card
 * @param {number} props.width In points.
 * @param {boolean} [props.isFullSize] Loads the full image over the thumbnail.
 * @param {import("react").ReactNode} [props.children] Drawn over the drawing.
 */
export default function Card({ card, width, isFullSize = false, children, ...frameProps }) {
  return (
    <CardFrame
      accessible
      role="img"
      aria-label={describeCard(card)}
      width={width}
      caption={<CardCaption title={card.title} date={card.date} width={width} />}
      {...frameProps}
    >
      {card.thumbnail_url && (
        <PrivateImage path={card.thumbnail_url} style={StyleSheet.absoluteFill} />
      )}
      {isFullSize && card.image_url && (
        <PrivateImage
          path={card.image_url}
          transition={FULL_IMAGE_FADE_MS}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </CardFrame>
  );
}
