const WIDTH = 55;
const MARGIN = 3;
const DRAWING_WIDTH = WIDTH - 2 * MARGIN;

/** Width divided by height of every drawing. */
export const DRAWING_ASPECT_RATIO = 11 / 14;

/** The card's geometry in millimetres. The screens and the print sheet both scale it. */
export const CARD = {
  width: WIDTH,
  height: 85,
  margin: MARGIN,
  cornerRadius: 2.8,
  drawingWidth: DRAWING_WIDTH,
  drawingHeight: DRAWING_WIDTH / DRAWING_ASPECT_RATIO,
  drawingCornerRadius: 1.4,
  titleFontSize: 6.4,
  wrappedTitleFontSize: 4.9,
  /** A multiple of the title's font size. */
  titleLineHeight: 1.2,
  dateFontSize: 3
};

export const CARD_ASPECT_RATIO = CARD.width / CARD.height;
