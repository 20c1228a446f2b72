import { readFile } from "node:fs/promises";
import { createUsedGuest, pressButton } from "./support/accounts";
import { expect, failRequests, holdRequests, openApp, test } from "./support/fixtures";

const EXPORT_URL = "**/me/export";
const ZIP_END_SIGNATURE = "PK\x05\x06";
const ZIP_END_RECORD_LENGTH = 22;

async function openExport(page) {
  await openApp(page, { user: await createUsedGuest("First day"), path: "/settings/export" });
}

test("a guest's diary is exported as one complete ZIP", async ({ page }) => {
  await openExport(page);
  await expect(page.getByText("drawings are watermarked")).toBeVisible();

  await pressButton(page, "Export");
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    pressButton(page, "Save or share")
  ]);

  const archive = await readFile(await download.path(), "latin1");
  expect(download.suggestedFilename()).toMatch(/^Crayday diary \d{4}-\d\d-\d\d\.zip$/);
  expect(archive).toContain('"title": "First day"');
  expect(archive.slice(-ZIP_END_RECORD_LENGTH)).toContain(ZIP_END_SIGNATURE);
});

test("a failed export can be tried again", async ({ page }) => {
  await failRequests(page, EXPORT_URL);
  await openExport(page);
  await pressButton(page, "Export");
  await expect(page.getByText("The export didn't finish.")).toBeVisible();
  await page.unroute(EXPORT_URL);

  await pressButton(page, "Try again");

  await expect(page.getByRole("heading", { name: "Your diary is ready" })).toBeVisible();
});

test("Cancel aborts the download without an error", async ({ page }) => {
  await holdRequests(page, EXPORT_URL);
  await openExport(page);
  await Promise.all([page.waitForRequest(EXPORT_URL), pressButton(page, "Export")]);

  await Promise.all([
    page.waitForEvent("requestfailed", (request) => request.url().endsWith("/me/export")),
    pressButton(page, "Cancel")
  ]);

  await expect(page.getByRole("button", { name: "Export", exact: true })).toBeVisible();
});
