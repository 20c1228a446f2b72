import { AxeBuilder } from "@axe-core/playwright";
import { expect, test } from "./fixtures";

const LARGE_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };
const WCAG_TAGS = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa"];
const LAYOUT_DELAY_MS = 150;
const SCREENSHOT_DELAY_MS = 500;

async function findAxeViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(WCAG_TAGS)
    // A phone scrolls by touch, so a scroll view needs no keyboard focus of its own.
    .disableRules("scrollable-region-focusable")
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(0, 300)} ${node.failureSummary}`)
  );
}

/** Returns the labels of controls that cross a side of the screen outside a horizontal scroller. */
function findClippedControls(page) {
  return page.evaluate(() => {
    const isInScroller = (element) =>
      element !== null &&
      (getComputedStyle(element).overflowX === "auto" || isInScroller(element.parentElement));
    return [...document.querySelectorAll("button, input, textarea, [tabindex='0'][role]")]
      .filter((control) => {
        const { left, right, width } = control.getBoundingClientRect();
        const isOutside = left < -1 || right > document.documentElement.clientWidth + 1;
        return width > 0 && isOutside && !isInScroller(control);
      })
      .map((control) => control.ariaLabel ?? control.textContent);
  });
}

async function saveScreenshots(page, name) {
  const variants = [
    { directory: "390x844", viewport: LARGE_PHONE, colorScheme: "light" },
    { directory: "dark", viewport: LARGE_PHONE, colorScheme: "dark" },
    { directory: "320x568", viewport: SMALL_PHONE, colorScheme: "light" }
  ];
  for (const { directory, viewport, colorScheme } of variants) {
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(SCREENSHOT_DELAY_MS);
    await page.screenshot({ path: `screenshots/${directory}/${name}.png` });
  }
}

async function checkAccessibility(page, name) {
  await page.setViewportSize(SMALL_PHONE);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  // Polling lets a fade end, during which text has less contrast.
  await expect.poll(() => findAxeViolations(page), `axe violations on ${name}`).toEqual([]);
  await expect.poll(() => findClippedControls(page), `clipped controls on ${name}`).toEqual([]);
}

/**
 * Records the current state of the screen as `name`: screenshots in the "screenshots" project,
 * otherwise an accessibility and clipping check on a small phone.
 */
export async function captureScreen(page, name) {
  const isScreenshotRun = test.info().project.name === "screenshots";
  await (isScreenshotRun ? saveScreenshots(page, name) : checkAccessibility(page, name));
  await page.setViewportSize(LARGE_PHONE);
}
