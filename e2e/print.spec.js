import { randomUUID } from "node:crypto";
import { callApi } from "./support/api";
import { chooseCards, createDiary, listDailyEntries, TODAY } from "./support/diary";
import { expect, failRequests, holdRequests, openApp, test } from "./support/fixtures";
import {
  measureCards,
  POINTS_PER_MILLIMETER,
  readDrawingResolutions,
  readPdfText,
  readPdfWords,
  receivePrintJob,
  savePdf
} from "./support/pdf";

const PAGE_SIZES = { A4: { width: 595, height: 842 }, Letter: { width: 612, height: 792 } };
const EXPORT_URL = /\/export\?size=print/;

/** Matches a number that is at most 0.5 from `points`. */
const matchPoints = (points) => expect.closeTo(points, 0);

function expectTrueCardSize(pdf) {
  expect(measureCards(pdf)).toEqual({
    widths: Array(3).fill(matchPoints(155.9)),
    heights: Array(3).fill(matchPoints(240.9)),
    gutters: Array(4).fill(matchPoints(4 * POINTS_PER_MILLIMETER))
  });
}

async function openEntryPrint(page, entry, accountOptions) {
  const user = await createDiary([{ date: TODAY, ...entry }], accountOptions);
  await openApp(page, { user, path: `/print?entryId=${user.entries[0].id}` });
  await expect(page.getByText("1 card on 1 page")).toBeVisible();
  return user;
}

async function addCopies(page, copyCount) {
  await page.getByRole("button", { name: "Change cards or copies" }).click();
  await page
    .getByRole("button", { name: /^More copies/ })
    .first()
    .click({ clickCount: copyCount, delay: 20 });
  await page.getByRole("button", { name: /^Preview/ }).click();
}

test("acceptance 11: nine cards on A4 print at 5.5 × 8.5 cm with cut marks", async ({ page }) => {
  await openApp(page, { user: await createDiary(listDailyEntries(9)) });
  await page.getByRole("button", { name: "Print cards" }).click();
  await chooseCards(page, 9);
  await page.getByRole("radio", { name: "A4" }).click();

  const pdf = await savePdf(page);

  expect(pdf.pageSizes).toHaveLength(1);
  expectTrueCardSize(pdf);
  expect(readDrawingResolutions(pdf)).toHaveLength(9);
  expect(Math.min(...readDrawingResolutions(pdf))).toBeGreaterThanOrEqual(300);
});

test("Back from the preview returns to the chosen cards", async ({ page }) => {
  await openApp(page, { user: await createDiary(listDailyEntries(3)), path: "/print" });
  await chooseCards(page, 2);

  await page.getByRole("button", { name: "Back" }).click();

  await expect(page.getByRole("checkbox", { checked: true })).toHaveCount(2);
});

for (const [paperName, { width, height }] of Object.entries(PAGE_SIZES)) {
  test(`9, 10 and 18 cards fill 1, 2 and 2 pages of ${paperName}`, async ({ page }) => {
    await openEntryPrint(page, { title: "Quiet lake" });
    await page.getByRole("radio", { name: paperName }).click();

    for (const { addedCopyCount, pageCount } of [
      { addedCopyCount: 8, pageCount: 1 },
      { addedCopyCount: 1, pageCount: 2 },
      { addedCopyCount: 8, pageCount: 2 }
    ]) {
      await addCopies(page, addedCopyCount);
      const pdf = await savePdf(page);

      expect(pdf.pageSizes).toEqual(
        Array(pageCount).fill({ width: matchPoints(width), height: matchPoints(height) })
      );
      expectTrueCardSize(pdf);
    }
  });
}

test("a title in Korean with an emoji and markup prints literally", async ({ page }) => {
  await openEntryPrint(page, { title: "산책 🐶 ↳ <b>&" });

  // A glyph that no font has is extracted as NUL or not at all.
  expect(readPdfText(await savePdf(page)).replace(/\s/g, "")).toContain("산책🐶↳<b>&");
});

test("a Hebrew title runs right to left on the card and in the PDF", async ({ page }) => {
  await openEntryPrint(page, { title: "שלום 123!" });
  await expect(page.getByText("שלום 123!").last()).toHaveCSS("direction", "rtl");

  const words = readPdfWords(await savePdf(page));

  const hebrewWord = words.find((word) => /\p{Script=Hebrew}/u.test(word.text));
  const number = words.find((word) => word.text.includes("123"));
  expect(number).toMatchObject({ text: "!123" });
  expect(number.x).toBeLessThan(hebrewWord.x);
});

test("a title of 40 wide characters prints in full", async ({ page }) => {
  const title = "春の川沿いを犬とゆっくり歩いた".repeat(3).slice(0, 40);
  await openEntryPrint(page, { title });

  expect(readPdfText(await savePdf(page)).replace(/\s/g, "")).toContain(title);
});

test("a print without a plan announces and carries the watermark", async ({ page }) => {
  const readDrawing = async () =>
    (await receivePrintJob(page, "Print")).pages[0].match(/data:image[^"]+/)[0];
  const user = await openEntryPrint(page, {}, {});
  await expect(page.getByText("Without a plan, prints carry a watermark.")).toBeVisible();
  const drawingWithoutPlan = await readDrawing();

  await callApi(user, "POST", "/me/entitlement", { receipt: `fake:basic:${randomUUID()}` });

  expect((await readDrawing()) === drawingWithoutPlan).toBe(false);
});

test("an album's cards print through the album", async ({ page }) => {
  const user = await createDiary(listDailyEntries(3));
  const album = await callApi(user, "POST", "/albums", { id: randomUUID(), name: "Family" });
  await callApi(user, "POST", `/albums/${album.id}/cards`, { entry_id: user.entries[1].id });
  await openApp(page, { user, path: `/print?albumId=${album.id}` });
  await page.getByRole("button", { name: "Select all" }).click();
  await page.getByRole("button", { name: "Preview 1 card" }).click();

  expect(readPdfText(await savePdf(page))).toContain("Window watch");
});

test("a failed download shows an error, and the next try prints", async ({ page }) => {
  await openEntryPrint(page, {});
  await failRequests(page, EXPORT_URL);
  await page.getByRole("button", { name: "Print", exact: true }).click();
  await expect(page.getByRole("alert")).toHaveText("Couldn't make the PDF. Try again.");

  await page.unroute(EXPORT_URL);

  expect((await receivePrintJob(page, "Print")).destination).toBe("printer");
});

test("cancelling the preparation is no error", async ({ page }) => {
  await openEntryPrint(page, {});
  await holdRequests(page, EXPORT_URL);
  await page.getByRole("button", { name: "Print", exact: true }).click();

  await page.getByRole("button", { name: "Cancel" }).click();

  await expect(page.getByRole("button", { name: "Print", exact: true })).toBeEnabled();
  await expect(page.getByRole("alert")).toBeHidden();
});

test("the month poster is one page with each day's drawing", async ({ page }) => {
  await openApp(page, {
    user: await createDiary(listDailyEntries(14)),
    path: "/poster?month=2026-12"
  });
  await expect(page.getByText("3 days of December 2026")).toBeVisible();

  const pdf = await savePdf(page);

  expect(pdf.pageSizes).toHaveLength(1);
  expect(readDrawingResolutions(pdf)).toHaveLength(3);
  expect(readPdfText(pdf)).toContain("December 2026");
});
