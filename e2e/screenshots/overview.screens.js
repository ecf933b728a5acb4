import path from "node:path";
import { getButton, getText, openTab } from "../support/actions";
import { addSinkPhoto, LEAK_TEXT, submitProblem } from "../support/diagnosis";
import { sharp } from "../support/entries";
import { test } from "../support/fixtures";
import { createShareLink } from "../support/passport";
import { OUTPUT_DIRECTORY } from "../support/screenshots";

const STYLE = `
  body { display: flex; gap: 28px; margin: 0; padding: 32px; background: #e8e3f3; }
  img { width: 390px; padding: 18px 0 0; border-radius: 40px; background: #fbfaff; }`;

async function takeScreenshot(page, text) {
  await getText(page, text).first().waitFor();
  await page.waitForLoadState("networkidle");
  return page.screenshot({ animations: "disabled" });
}

// The README shows a copy of the result, docs/images/screens.png.
test("four screens side by side", async ({ page, api, sampleOwner }) => {
  await api.post("/dev/anchor");
  const link = await createShareLink(sampleOwner, { label: "For my insurer" });
  await page.reload();
  const dashboard = await takeScreenshot(page, "Coming up");
  await openTab(page, "Timeline");
  const timeline = await takeScreenshot(page, "New toilet flapper");
  await openTab(page, "Passport");
  await getButton(page, "Revoke").waitFor();
  const passport = await takeScreenshot(page, /entries match/);
  await sampleOwner.api.delete(`/share-links/${link.id}`);
  await openTab(page, "Diagnose");
  await addSinkPhoto(page);
  await submitProblem(page, LEAK_TEXT);
  const diagnosis = await takeScreenshot(page, "Fair price in");

  const images = [dashboard, timeline, diagnosis, passport].map(
    (image) => `<img src="data:image/png;base64,${image.toString("base64")}">`,
  );
  await page.goto("about:blank");
  await page.setViewportSize({ width: 1708, height: 926 });
  await page.setContent(`<style>${STYLE}</style>${images.join("")}`);
  await sharp(await page.screenshot())
    .resize({ width: 2000 })
    .png({ palette: true })
    .toFile(path.join(OUTPUT_DIRECTORY, "overview.png"));
});
