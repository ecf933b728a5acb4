import path from "node:path";
import { AxeBuilder } from "@axe-core/playwright";
import { expect } from "@playwright/test";
import { getText } from "./actions";

export const OUTPUT_DIRECTORY = path.join(__dirname, "../../screenshots");
const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 640 };
const FULL_HEIGHT = 1500;
const SERIOUS_IMPACTS = ["serious", "critical"];

function waitForPaint(page) {
  return page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );
}

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    // Scrolling with a hardware keyboard concerns only the browser.
    .disableRules(["scrollable-region-focusable"])
    .analyze();
  return violations
    .filter(({ impact }) => SERIOUS_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

async function saveScreenshot(page, viewport, fileName) {
  await page.setViewportSize(viewport);
  await waitForPaint(page);
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName), animations: "disabled" });
}

/** Saves screenshots/<name>-<width>.png at both widths, in a viewport that shows scrolled content. */
export async function captureFullHeight(page, name) {
  for (const { width } of [SMALL_PHONE, PHONE]) {
    await saveScreenshot(page, { width, height: FULL_HEIGHT }, `${name}-${width}.png`);
  }
  expect.soft(await listSeriousViolations(page), name).toEqual([]);
}

/**
 * Saves the current state as screenshots/<name>-<scheme>-<width>.png, light and dark at both
 * widths, and fails the test on a serious accessibility violation.
 */
export async function captureScreen(page, name) {
  for (const colorScheme of ["dark", "light"]) {
    await page.emulateMedia({ colorScheme });
    for (const viewport of [SMALL_PHONE, PHONE]) {
      await saveScreenshot(page, viewport, `${name}-${colorScheme}-${viewport.width}.png`);
    }
    expect.soft(await listSeriousViolations(page), `${name}, ${colorScheme}`).toEqual([]);
  }
}

/** Waits for `locator`, and then captures the screen. */
export async function captureLocator(locator, name) {
  await locator.first().waitFor();
  await captureScreen(locator.page(), name);
}

/** Waits for `text` and scrolls to it, and then captures the screen. */
export async function captureText(page, text, name) {
  await getText(page, text).first().scrollIntoViewIfNeeded();
  await captureScreen(page, name);
}

/** Scrolls `locator` to the top of the screen, and then captures the screen. */
export async function captureFrom(locator, name) {
  await locator.first().evaluate((element) => element.scrollIntoView());
  await captureScreen(locator.page(), name);
}
