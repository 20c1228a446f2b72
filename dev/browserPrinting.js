import { Asset } from "expo-asset";
import { readBlobAsDataUri } from "../utils/dataUri";

/** The latest job: `{ fileName, paper, pages }`, where `pages` holds each page's HTML. */
let latestDocument = null;

/** Shows the pages in a hidden frame and opens the browser's print dialog on it. */
function openPrintDialog({ paper, pages }) {
  const frame = document.createElement("iframe");
  frame.style.cssText = "position: fixed; visibility: hidden";
  frame.srcdoc = `${pages.join("")}<style>
    @page { size: ${paper.widthPoints}pt ${paper.heightPoints}pt }
    .page ~ .page { break-before: page }
  </style>`;
  frame.onload = () => {
    frame.contentWindow.print();
    frame.remove();
  };
  document.body.append(frame);
}

/** End-to-end tests define `window.receivePrintJob` to render the pages into a real PDF. */
async function deliverDocument(destination) {
  if (window.receivePrintJob) await window.receivePrintJob({ ...latestDocument, destination });
  else openPrintDialog(latestDocument);
}

/** Browser stand-in for services/printing.js. The browser's print dialog also saves PDFs. */
export const browserPrinting = {
  async readAssetAsBase64(assetModule) {
    const response = await fetch(Asset.fromModule(assetModule).uri);
    const dataUri = await readBlobAsDataUri(await response.blob());
    return dataUri.slice(dataUri.indexOf(",") + 1);
  },

  async createPdf({ fileName, paper, pageCount, buildPageHtml }) {
    const pages = [];
    for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
      pages.push(await buildPageHtml(pageIndex));
    }
    latestDocument = { fileName, paper, pages };
    return fileName;
  },

  printPdf: () => deliverDocument("printer"),

  sharePdf: () => deliverDocument("shareSheet"),

  async clear() {
    latestDocument = null;
  }
};
