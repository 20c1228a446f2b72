import { File, Paths } from "expo-file-system";
import * as Print from "expo-print";
import * as Sharing from "expo-sharing";
import { PDFDocument } from "pdf-lib";
import { printing } from "../../services/printing";
import { PAPERS } from "../../utils/print/paper";

jest.mock("expo-print", () => ({ printToFileAsync: jest.fn(), printAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const getRenderedFile = () => new File(Paths.cache, "rendered.pdf");

/** Makes expo-print write a PDF of `pageCount` pages into the cache, as it does on a phone. */
function mockRenderer({ pageCount = 1, onRender } = {}) {
  Print.printToFileAsync.mockImplementation(async ({ html, width, height }) => {
    onRender?.(html);
    const pdf = await PDFDocument.create();
    for (let index = 0; index < pageCount; index += 1) pdf.addPage([width, height]);
    getRenderedFile().write(await pdf.save());
    return { uri: getRenderedFile().uri, numberOfPages: pageCount };
  });
}

function createPdf(job) {
  return printing.createPdf({
    fileName: "cards.pdf",
    paper: PAPERS.a4,
    pageCount: 1,
    buildPageHtml: async (pageIndex) => `page ${pageIndex}`,
    ...job
  });
}

async function countPages(uri) {
  return (await PDFDocument.load(await new File(uri).bytes())).getPageCount();
}

beforeEach(() => {
  jest.resetAllMocks();
  mockRenderer();
});

test("a page is rendered at the paper's size in points, without margins or font scaling", async () => {
  await createPdf();

  expect(Print.printToFileAsync).toHaveBeenCalledWith({
    html: "page 0",
    width: 595,
    height: 842,
    margins: { top: 0, right: 0, bottom: 0, left: 0 },
    textZoom: 100
  });
});

test("ten pages are joined into one PDF", async () => {
  expect(await countPages(await createPdf({ pageCount: 10 }))).toBe(10);
});

test("a page's images are loaded only after the previous page is rendered", async () => {
  const events = [];
  mockRenderer({ onRender: (html) => events.push(`render ${html}`) });

  await createPdf({
    pageCount: 2,
    buildPageHtml: async (pageIndex) => {
      events.push(`load ${pageIndex}`);
      return String(pageIndex);
    }
  });

  expect(events).toEqual(["load 0", "render 0", "load 1", "render 1"]);
});

test("a blank page that the web view appends is dropped", async () => {
  mockRenderer({ pageCount: 2 });

  expect(await countPages(await createPdf())).toBe(1);
});

test("the PDF has the job's file name", async () => {
  expect(new File(await createPdf()).name).toBe("cards.pdf");
});

test("only the latest PDF stays on the device", async () => {
  const firstUri = await createPdf({ fileName: "first.pdf" });

  await createPdf({ fileName: "second.pdf" });

  expect([new File(firstUri).exists, getRenderedFile().exists]).toEqual([false, false]);
});

test("clear deletes the PDF", async () => {
  const uri = await createPdf();

  await printing.clear();

  expect(new File(uri).exists).toBe(false);
});

test("the PDF outlives printPdf, because Android reads it after the call resolves", async () => {
  const uri = await createPdf();

  await printing.printPdf(uri);

  expect(Print.printAsync).toHaveBeenCalledWith({ uri });
  expect(new File(uri).exists).toBe(true);
});

test("closing iOS's print dialog is no error", async () => {
  Print.printAsync.mockRejectedValue({ code: "ERR_PRINT_INCOMPLETE" });

  await expect(printing.printPdf("file:///cards.pdf")).resolves.toBeUndefined();
});

test("a failed print job is an error", async () => {
  const error = { code: "ERR_PRINTING_JOB_FAILED" };
  Print.printAsync.mockRejectedValue(error);

  await expect(printing.printPdf("file:///cards.pdf")).rejects.toBe(error);
});

test("the PDF is shared with its type for both platforms", async () => {
  await printing.sharePdf("file:///cards.pdf");

  expect(Sharing.shareAsync).toHaveBeenCalledWith("file:///cards.pdf", {
    mimeType: "application/pdf",
    UTI: "com.adobe.pdf"
  });
});
