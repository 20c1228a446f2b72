import { CARD } from "../../constants/card";
import { paperColors } from "../../constants/theme";
import { LINE_WIDTH, MAX_PARAGRAPH_LINE_COUNT } from "./page";

/** The page's box ends this many millimetres early, so that rounding never adds a blank page. */
const BOTTOM_CLEARANCE = 3;

/**
 * Escapes markup and every non-ASCII character. The latter keeps the document, which is mostly
 * base64, at one byte per character in memory.
 */
function escapeText(text) {
  return text.replace(/[&<>"']|[^ -~]/gu, (character) => `&#${character.codePointAt(0)};`);
}

function buildStyleSheet(fontsBase64) {
  const fontFaces = Object.entries(fontsBase64).map(
    ([name, base64]) =>
      `@font-face { font-family: "card-${name}"; src: url(data:font/ttf;base64,${base64}) }
       .${name} { font-family: "card-${name}", sans-serif }`
  );
  return `${fontFaces.join("\n")}
    @page { margin: 0 }
    html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact }
    body { margin: 0; container-type: inline-size }
    .page { position: relative; overflow: hidden }
    .page > * { position: absolute }
    svg { width: 100%; height: 100% }
    .text { display: flex; flex-direction: column; justify-content: center; text-align: center }
    .rotated { transform: rotate(-90deg) }
    p {
      display: -webkit-box;
      -webkit-box-orient: vertical;
      -webkit-line-clamp: ${MAX_PARAGRAPH_LINE_COUNT};
      flex: none;
      margin: 0;
      overflow: hidden;
      overflow-wrap: anywhere;
      line-height: ${CARD.titleLineHeight};
    }`;
}

/**
 * Returns a self-contained HTML document of one page.
 *
 * iOS lays out CSS millimetres and pixels about 7% too large when it prints, so every length is
 * in `cqw`, a percentage of the page's width.
 *
 * @param {import("./page").Page} page
 * @param {object} resources
 * @param {{ width: number, height: number }} resources.paper
 * @param {{ script: string, medium: string }} resources.fontsBase64
 * @param {Record<string, string>} resources.dataUrisByPath The images, by `exportPath`.
 */
export function buildPageHtml(page, { paper, fontsBase64, dataUrisByPath }) {
  const pageHeight = paper.height - BOTTOM_CLEARANCE;
  const toCss = (millimeters) => `${((100 * millimeters) / paper.width).toFixed(4)}cqw`;
  const getBoxStyle = ({ frame: { x, y, width, height }, radius = 0 }) =>
    `left:${toCss(x)};top:${toCss(y)};width:${toCss(width)};height:${toCss(height)};` +
    `border-radius:${toCss(radius)}`;

  const buildImage = (image) =>
    `<img alt="" style="${getBoxStyle(image)}" src="${dataUrisByPath[image.source.exportPath]}">`;
  const buildPanel = (panel) =>
    `<div style="${getBoxStyle(panel)};background:${panel.color}"></div>`;
  const buildLine = ({ x1, y1, x2, y2 }) => `<line x1="${x1}" y1="${y1}" x2="${x2}" y2="${y2}"/>`;
  const buildParagraph = ({ text, font, size, color }) =>
    `<p dir="auto" class="${font}" style="font-size:${toCss(size)};color:${color}">` +
    `${escapeText(text)}</p>`;
  const buildText = (text) =>
    `<div class="text${text.isRotated ? " rotated" : ""}" style="${getBoxStyle(text)}">` +
    `${text.paragraphs.map(buildParagraph).join("")}</div>`;

  return `<!DOCTYPE html>
<html><head><meta charset="utf-8"><style>${buildStyleSheet(fontsBase64)}</style></head>
<body><div class="page" style="height:${toCss(pageHeight)}">
${page.images.map(buildImage).join("")}
${page.panels.map(buildPanel).join("")}
<svg viewBox="0 0 ${paper.width} ${pageHeight}" stroke="${paperColors.ink}" stroke-width="${LINE_WIDTH}">
${page.lines.map(buildLine).join("")}
</svg>
${page.texts.map(buildText).join("")}
</div></body></html>`;
}
