import { Text, View } from "react-native";
import { CARD } from "../../constants/card";
import { fonts, paperColors } from "../../constants/theme";
import { getCardCaption } from "../../utils/cardCaption";

/** The title and date of a card. They scale with the card's `width`, not with the system's text. */
export default function CardCaption({ title, date, width }) {
  const scale = width / CARD.width;
  const { heading, headingFontSize, subheading } = getCardCaption({ title, date });
  const headingStyle = {
    color: paperColors.ink,
    fontFamily: fonts.script,
    fontSize: headingFontSize * scale,
    lineHeight: headingFontSize * scale * CARD.titleLineHeight,
    textAlign: "center"
  };
  const subheadingStyle = {
    color: paperColors.inkMuted,
    fontFamily: fonts.medium,
    fontSize: CARD.dateFontSize * scale,
    textAlign: "center"
  };

  return (
    <View style={{ flex: 1, justifyContent: "center" }}>
      <Text allowFontScaling={false} numberOfLines={2} style={headingStyle}>
        {heading}
      </Text>
      <Text allowFontScaling={false} numberOfLines={1} style={subheadingStyle}>
        {subheading}
      </Text>
    </View>
  );
}
