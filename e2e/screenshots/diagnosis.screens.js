import { getButton, getField, getText } from "../support/actions";
import {
  addSinkPhoto,
  describeProblem,
  LEAK_TEXT,
  openDiagnoseTab,
  submitProblem,
} from "../support/diagnosis";
import { test } from "../support/fixtures";
import { captureScreen } from "../support/screenshots";

async function captureWithText(page, text, name) {
  await getText(page, text).first().waitFor();
  await captureScreen(page, name);
}

test("diagnose tab", async ({ page, context, owner }) => {
  await openDiagnoseTab(page, owner);
  await captureWithText(page, "What's wrong?", "diagnose-empty");

  await describeProblem(page, "I smell gas near the stove");
  await captureWithText(page, "Stop and call a pro", "diagnose-hazard");

  await addSinkPhoto(page);
  const heldRoute = new Promise((resolve) => page.route("**/diagnoses", resolve));
  await submitProblem(page, LEAK_TEXT);
  await captureWithText(page, "Looking into it", "diagnose-loading");

  await (await heldRoute).abort();
  await captureWithText(page, "Couldn't diagnose", "diagnose-error");

  await context.setOffline(true);
  await captureWithText(page, "Diagnosing needs a connection", "diagnose-offline");
});

test("diagnosis states and history", async ({ page, context, owner }) => {
  await page.goto("/diagnoses");
  await captureWithText(page, "No diagnoses yet", "diagnosis-history-empty");

  await openDiagnoseTab(page, owner);
  await addSinkPhoto(page);
  await submitProblem(page, LEAK_TEXT);
  await captureWithText(page, "Fair price", "diagnosis-result");
  await getText(page, "What this is based on").evaluate((element) => element.scrollIntoView());
  await captureScreen(page, "diagnosis-result-basis");
  await getButton(page, /^Not quite it/).click();
  await captureWithText(page, "Switching is free", "diagnosis-other-issues");

  for (const [text, expectedText, name] of [
    ["The outlet is scorched and warm", "Fair price", "diagnosis-result-hazard"],
    ["Hairline crack in the drywall above the door", "Question 1", "diagnosis-question"],
    ["Which dog breed sheds the least?", "Couldn't diagnose", "diagnosis-failed"],
  ]) {
    await page.goto("/diagnose");
    await submitProblem(page, text);
    await captureWithText(page, expectedText, name);
  }

  const heldRoute = new Promise((resolve) => page.route("**/diagnoses?*", resolve, { times: 1 }));
  await page.goto("/diagnoses");
  await captureWithText(page, "Past diagnoses", "diagnosis-history-loading");
  await (await heldRoute).continue();
  await captureWithText(page, "Needs an answer", "diagnosis-history");

  await context.setOffline(true);
  await getButton(page, /Needs an answer/).click();
  await captureWithText(page, "Couldn't reach Homestamp", "diagnosis-offline");
});

test("guides", async ({ page, owner }) => {
  await openDiagnoseTab(page, owner);
  await getButton(page, /^DIY guides/).click();
  await captureWithText(page, "Always free", "guide-library");
  await getField(page, "Search guides").fill("xylophone");
  await captureWithText(page, "No guide matches", "guide-library-empty");

  await page.goto("/guides/drain_clogged");
  await page.getByRole("checkbox").first().click();
  await captureScreen(page, "guide");
  await getButton(page, "Mark done").click();
  await captureWithText(page, "Saved to your timeline", "guide-done");

  await page.goto("/guides/outlet_overheating");
  await captureWithText(page, "Stop and call a pro", "guide-hazard");

  await page.goto("/emergency");
  await getButton(page, /^You smell gas/).click();
  await captureWithText(page, "Make no spark", "emergency");
});
