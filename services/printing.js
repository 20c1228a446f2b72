import { Asset } from "expo-asset";
import { Directory, File, Paths } from "expo-file-system";
import * as Print from "expo-print";
import * as Sharing from "expo-sharing";
import { PDFDocument } from "pdf-lib";

/**
 * @typedef {object} PrintJob
 * @property {string} fileName Name of the PDF, as the share sheet and the printer queue show it.
 * @property {{ widthPoints: number, heightPoints: number }} paper
 * @property {number} pageCount
 * @property {(pageIndex: number) => Promise<string>} buildPageHtml A complete one-page document.
 */

// iOS rejects with this code when the user closes the print dialog.
const PRINT_CANCELLED_CODE = "ERR_PRINT_INCOMPLETE";
const ZERO_MARGINS = { top: 0, right: 0, bottom: 0, left: 0 };

const getOutputDirectory = () => new Directory(Paths.cache, "print-output");

async function renderPage(html, paper) {
  const { uri } = await Print.printToFileAsync({
    html,
    width: paper.widthPoints,
    height: paper.heightPoints,
    margins: ZERO_MARGINS,
    // Without this, Android applies the system's font scale to the page.
    textZoom: 100
  });
  const file = new File(uri);
  const bytes = await file.bytes();
  file.delete();
  return PDFDocument.load(bytes);
}

export const printing = {
  /** @param {number} assetModule An imported asset, such as a font. */
  async readAssetAsBase64(assetModule) {
    const asset = await Asset.fromModule(assetModule).downloadAsync();
    return new File(asset.localUri).base64();
  },

  /**
   * Renders the pages one at a time and joins them, so the web view never holds more than one
   * page's images. Android's web view also ignores a document of more than 20 MB.
   *
   * @param {PrintJob} job
   * @returns {Promise<string>} The URI of the PDF. The file stays until the next job, because
   *   Android's print dialog reads it after `printPdf` has resolved.
   */
  async createPdf({ fileName, paper, pageCount, buildPageHtml }) {
    const output = await PDFDocument.create();
    for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
      const renderedPdf = await renderPage(await buildPageHtml(pageIndex), paper);
      const [page] = await output.copyPages(renderedPdf, [0]);
      output.addPage(page);
    }

    await printing.clear();
    const directory = getOutputDirectory();
    directory.create();
    const file = new File(directory, fileName);
    file.write(await output.save());
    return file.uri;
  },

  /** Opens the system's print dialog. Closing the dialog without printing is not an error. */
  async printPdf(uri) {
    try {
      await Print.printAsync({ uri });
    } catch (error) {
      if (error.code !== PRINT_CANCELLED_CODE) throw error;
    }
  },

  /** Opens the share sheet, which offers saving to Files or Drive. */
  async sharePdf(uri) {
    await Sharing.shareAsync(uri, { mimeType: "application/pdf", UTI: "com.adobe.pdf" });
  },

  async clear() {
    const directory = getOutputDirectory();
    if (directory.exists) directory.delete();
  }
};
