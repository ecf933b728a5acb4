import { getText } from "./actions";
import { test } from "./fixtures";
import { captureFullHeight } from "./screenshots";

/** Runs the tests of the calling file at 200% text. */
export function enableLargeText() {
  test.use({ deviceScaleFactor: 1 });
  test.beforeEach(({ page }) =>
    page.addInitScript(() => {
      globalThis.HOMESTAMP_FONT_SCALE = 2;
    }),
  );
}

export async function captureLargeText(page, text, name) {
  await getText(page, text).first().waitFor();
  await captureFullHeight(page, `large-text-${name}`);
}

/** @param {[path: string, text: string, name: string][]} screens */
export async function capturePaths(page, screens) {
  for (const [path, text, name] of screens) {
    await page.goto(path);
    await captureLargeText(page, text, name);
  }
}
