import { View } from "react-native";
import { CARD } from "../../constants/card";
import { paperColors, shadows } from "../../constants/theme";

/** The paper of a card that is `width` points wide. `children` fill the drawing's area. */
export default function CardFrame({ width, caption, style, children, ...viewProps }) {
  const scale = width / CARD.width;
  const paperStyle = {
    width,
    height: CARD.height * scale,
    padding: CARD.margin * scale,
    paddingBottom: 0,
    borderRadius: CARD.cornerRadius * scale,
    backgroundColor: paperColors.paper,
    boxShadow: shadows.card
  };
  const drawingStyle = {
    height: CARD.drawingHeight * scale,
    borderRadius: CARD.drawingCornerRadius * scale,
    backgroundColor: paperColors.blank,
    overflow: "hidden"
  };

  return (
    <View style={[paperStyle, style]} {...viewProps}>
      <View style={drawingStyle}>{children}</View>
      {caption}
    </View>
  );
}
