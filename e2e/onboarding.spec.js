import { expect, test } from "./support/fixtures";

async function finishOnboarding(page) {
  await page.getByRole("button", { name: "Next" }).click();
  await expect(page.getByRole("heading", { name: "53 styles" })).toBeInViewport({ ratio: 1 });
  await page.getByRole("button", { name: "Next" }).click();
  await page.getByRole("button", { name: "Make today's drawing" }).click();
}

test.beforeEach(({ page }) => page.goto("/"));

test("the first launch leads through three panels to today's photos", async ({ page }) => {
  await finishOnboarding(page);

  await expect(page.getByRole("heading", { name: "Today's photos" })).toBeVisible();
});

test("a later launch opens Home", async ({ page }) => {
  await finishOnboarding(page);

  await page.goto("/");

  await expect(page.getByText("No days yet — draw today's photo.")).toBeVisible();
});

test("a returning user goes straight to sign-in", async ({ page }) => {
  await page.getByRole("button", { name: "I already have an account" }).click();

  await expect(page.getByRole("textbox", { name: "Email" })).toBeVisible();
});
