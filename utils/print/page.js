// A page is plain data in millimetres from its top left corner. pageHtml.js renders it for the
// PDF and PagePreview renders it on screen, so the two cannot disagree.

/**
 * @typedef {{ x: number, y: number, width: number, height: number }} Frame
 * @typedef {{ thumbnailPath: string, exportPath: string }} PrintSource
 * @typedef {{ frame: Frame, radius: number, source: PrintSource }} PageImage
 * @typedef {{ frame: Frame, radius: number, color: string }} PagePanel
 * @typedef {{ x1: number, y1: number, x2: number, y2: number }} PageLine
 * @typedef {{ text: string, font: "script" | "medium", size: number, color: string }} Paragraph
 * @typedef {{ frame: Frame, paragraphs: Paragraph[], isRotated?: boolean }} PageText Centered in
 *   its frame. A rotated text turns a quarter counterclockwise around the frame's center.
 * @typedef {object} Page Drawn in the order of these properties.
 * @property {PageImage[]} images
 * @property {PagePanel[]} panels
 * @property {PageLine[]} lines
 * @property {PageText[]} texts
 */

export const LINE_WIDTH = 0.15;
export const MAX_PARAGRAPH_LINE_COUNT = 2;

/** Android's web view enlarges text below 8 CSS pixels, which is 2.12 mm. */
export const MIN_FONT_SIZE = 2.2;

/**
 * @param {Partial<Page>[]} parts
 * @returns {Page}
 */
export function combinePageParts(parts) {
  const collect = (property) => parts.flatMap((part) => part[property] ?? []);
  return {
    images: collect("images"),
    panels: collect("panels"),
    lines: collect("lines"),
    texts: collect("texts")
  };
}
