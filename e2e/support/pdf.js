// Renders the print stand-in's pages into a real PDF, and measures it with Poppler's tools.
import { execFileSync } from "node:child_process";
import { writeFile } from "node:fs/promises";
import { PDFDocument } from "pdf-lib";
import { test } from "./fixtures";

const POINTS_PER_INCH = 72;
const PIXELS_PER_POINT = 10;
const GRAY_THRESHOLD = 160;

export const POINTS_PER_MILLIMETER = POINTS_PER_INCH / 25.4;

/** Keeps every rendered page, so that a blank one counts. */
async function renderPdf(browser, { paper, pages }) {
  const output = await PDFDocument.create();
  const renderer = await browser.newPage({ isMobile: false });
  for (const html of pages) {
    await renderer.setContent(html);
    const rendered = await PDFDocument.load(
      await renderer.pdf({
        width: `${paper.widthPoints / POINTS_PER_INCH}in`,
        height: `${paper.heightPoints / POINTS_PER_INCH}in`
      })
    );
    const renderedPages = await output.copyPages(rendered, rendered.getPageIndices());
    renderedPages.forEach((renderedPage) => output.addPage(renderedPage));
  }
  await renderer.close();
  return output;
}

/** Presses `buttonName` and returns the job that dev/browserPrinting.js delivers. */
export async function receivePrintJob(page, buttonName) {
  await page.evaluate(() => {
    window.pendingPrintJob = new Promise((resolve) => {
      window.receivePrintJob = resolve;
    });
  });
  await page.getByRole("button", { name: buttonName, exact: true }).click();
  return page.evaluate(() => window.pendingPrintJob);
}

/** Presses Save as PDF and returns the PDF's `path` and its `pageSizes` in points. */
export async function savePdf(page) {
  const job = await receivePrintJob(page, "Save as PDF");
  const pdf = await renderPdf(page.context().browser(), job);
  const path = test.info().outputPath(`${job.paper.id}-${job.pages.length}-${job.fileName}`);
  await writeFile(path, await pdf.save());
  return { path, pageSizes: pdf.getPages().map((pdfPage) => pdfPage.getSize()) };
}

export function readPdfText({ path }) {
  return execFileSync("pdftotext", [path, "-"], { encoding: "utf8" });
}

/** Returns the words of the first page with their positions in points, in any order. */
export function readPdfWords({ path }) {
  const html = execFileSync("pdftotext", ["-bbox", "-l", "1", path, "-"], { encoding: "utf8" });
  return [...html.matchAll(/<word xMin="([\d.]+)" yMin="([\d.]+)"[^>]*>([^<]*)</g)].map(
    ([, x, y, text]) => ({ x: Number(x), y: Number(y), text })
  );
}

/** Returns the pixels per inch of every JPEG, in page order. */
export function readDrawingResolutions({ path }) {
  return execFileSync("pdfimages", ["-list", path], { encoding: "utf8" })
    .split("\n")
    .map((line) => line.trim().split(/\s+/))
    .filter((columns) => columns[8] === "jpeg")
    .map((columns) => Math.min(Number(columns[12]), Number(columns[13])));
}

/** Returns the centers of the dark runs, in points, on a row or column of the first page. */
function findDarkRuns(path, { x = 0, y = 0, width, height }) {
  const toPixels = (points = 0) => Math.round(points * PIXELS_PER_POINT);
  const [pixelWidth, pixelHeight] = [toPixels(width) || 1, toPixels(height) || 1];
  const options = { l: 1, r: toPixels(POINTS_PER_INCH), x: toPixels(x), y: toPixels(y) };
  const flags = Object.entries({ ...options, W: pixelWidth, H: pixelHeight }).flatMap(
    ([name, value]) => [`-${name}`, String(value)]
  );
  const pixels = execFileSync("pdftoppm", ["-gray", ...flags, path]).subarray(
    -pixelWidth * pixelHeight
  );
  const darkness = [...pixels].map((gray) => (gray < GRAY_THRESHOLD ? "1" : "0")).join("");
  return [...darkness.matchAll(/1+/g)].map(
    (run) => (run.index + run[0].length / 2) / PIXELS_PER_POINT
  );
}

/**
 * Measures a full first page between its printed cut marks, by scanning along one gutter in each
 * direction. All results are in points.
 */
export function measureCards({ path, pageSizes: [{ width, height }] }) {
  const gutterX = width / 2 - (55 / 2 + 2) * POINTS_PER_MILLIMETER;
  const gutterY = height / 2 - (85 / 2 + 2) * POINTS_PER_MILLIMETER;
  const listDistances = (edges) => edges.slice(1).map((edge, index) => edge - edges[index]);
  const horizontal = listDistances(findDarkRuns(path, { y: gutterY, width: width - 1 }));
  const vertical = listDistances(findDarkRuns(path, { x: gutterX, height: height - 1 }));
  const isCard = (_, index) => index % 2 === 0;
  const isGutter = (_, index) => index % 2 === 1;

  return {
    widths: horizontal.filter(isCard),
    heights: vertical.filter(isCard),
    gutters: [...horizontal.filter(isGutter), ...vertical.filter(isGutter)]
  };
}
