import { StyleSheet, Text, View } from "react-native";
import Svg, { Line } from "react-native-svg";
import { API_PREFIX } from "../../api/client";
import { CARD } from "../../constants/card";
import { fonts, paperColors, shadows } from "../../constants/theme";
import { LINE_WIDTH, MAX_PARAGRAPH_LINE_COUNT } from "../../utils/print/page";
import PrivateImage from "../common/PrivateImage";

/** At its true width a cut mark would be a quarter of a point, too faint for a screen. */
const LINE_EMPHASIS = 2;

/**
 * Draws a page `height` points high. utils/print/pageHtml.js draws the same page for the PDF.
 *
 * @param {{ page: import("../../utils/print/page").Page }} props
 */
export default function PagePreview({ page, paper, height, isWatermarked, label, style }) {
  const scale = height / paper.height;
  // Only the export has the watermark. Its path is the same for every version, so it is not cached.
  const getImageProps = ({ source }) =>
    isWatermarked
      ? { path: `${API_PREFIX}${source.exportPath}?size=print`, cachePolicy: "none" }
      : { path: source.thumbnailPath };
  const getBoxStyle = ({ frame, radius = 0 }) => ({
    position: "absolute",
    left: frame.x * scale,
    top: frame.y * scale,
    width: frame.width * scale,
    height: frame.height * scale,
    borderRadius: radius * scale
  });
  const getParagraphStyle = ({ font, size, color }) => ({
    color,
    fontFamily: fonts[font],
    fontSize: size * scale,
    lineHeight: size * scale * CARD.titleLineHeight,
    textAlign: "center"
  });

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.paper, { width: paper.width * scale, height }, style]}
    >
      {page.images.map((image, index) => (
        <PrivateImage key={index} {...getImageProps(image)} style={getBoxStyle(image)} />
      ))}
      {page.panels.map((panel, index) => (
        <View key={index} style={[getBoxStyle(panel), { backgroundColor: panel.color }]} />
      ))}
      <Svg viewBox={`0 0 ${paper.width} ${paper.height}`} style={StyleSheet.absoluteFill}>
        {page.lines.map((line, index) => (
          <Line
            key={index}
            {...line}
            stroke={paperColors.ink}
            strokeWidth={LINE_WIDTH * LINE_EMPHASIS}
          />
        ))}
      </Svg>
      {page.texts.map((text, index) => (
        <View
          key={index}
          style={[getBoxStyle(text), styles.text, text.isRotated && styles.rotated]}
        >
          {text.paragraphs.map((paragraph, paragraphIndex) => (
            <Text
              key={paragraphIndex}
              allowFontScaling={false}
              numberOfLines={MAX_PARAGRAPH_LINE_COUNT}
              style={getParagraphStyle(paragraph)}
            >
              {paragraph.text}
            </Text>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { backgroundColor: paperColors.paper, boxShadow: shadows.card },
  text: { justifyContent: "center" },
  rotated: { transform: [{ rotate: "-90deg" }] }
});
