import { getButton, getField, getText } from "../support/actions";
import {
  addSinkPhoto,
  describeProblem,
  LEAK_TEXT,
  openDiagnoseTab,
  submitProblem,
} from "../support/diagnosis";
import { test } from "../support/fixtures";
import { captureFrom, captureScreen, captureText } from "../support/screenshots";

test("diagnose tab", async ({ page, context, owner }) => {
  await openDiagnoseTab(page, owner);
  await captureText(page, "What's wrong?", "diagnose-empty");

  await describeProblem(page, "I smell gas near the stove");
  await captureText(page, "Stop and call a pro", "diagnose-hazard");

  await addSinkPhoto(page);
  const heldRoute = new Promise((resolve) => page.route("**/diagnoses", resolve));
  await submitProblem(page, LEAK_TEXT);
  await captureText(page, "Looking into it", "diagnose-loading");

  await (await heldRoute).abort();
  await captureText(page, "Couldn't diagnose", "diagnose-error");

  await context.setOffline(true);
  await captureText(page, "Diagnosing needs a connection", "diagnose-offline");
});

test("diagnosis states and history", async ({ page, owner }) => {
  await page.goto("/diagnoses");
  await captureText(page, "No diagnoses yet", "diagnosis-history-empty");

  await openDiagnoseTab(page, owner);
  await addSinkPhoto(page);
  await submitProblem(page, LEAK_TEXT);
  await captureText(page, "Fair price", "diagnosis-result");
  await captureFrom(getText(page, "What this is based on"), "diagnosis-result-basis");
  await getButton(page, /^Not quite it/).click();
  await captureText(page, "Switching is free", "diagnosis-other-issues");

  for (const [text, expectedText, name] of [
    ["The outlet is scorched and warm", "Fair price", "diagnosis-result-hazard"],
    ["Hairline crack in the drywall above the door", "Question 1", "diagnosis-question"],
    ["Which dog breed sheds the least?", "Couldn't diagnose", "diagnosis-failed"],
  ]) {
    await page.goto("/diagnose");
    await submitProblem(page, text);
    await captureText(page, expectedText, name);
  }

  await page.goto("/diagnoses");
  await captureText(page, "Needs an answer", "diagnosis-history");
});

test("guides", async ({ page, owner }) => {
  await openDiagnoseTab(page, owner);
  await getButton(page, /^DIY guides/).click();
  await captureText(page, "Always free", "guide-library");
  await getField(page, "Search guides").fill("xylophone");
  await captureText(page, "No guide matches", "guide-library-empty");

  await page.goto("/guides/drain_clogged");
  await page.getByRole("checkbox").first().click();
  await captureScreen(page, "guide");
  await getButton(page, "Mark done").click();
  await captureText(page, "Saved to your timeline", "guide-done");

  await page.goto("/guides/outlet_overheating");
  await captureText(page, "Stop and call a pro", "guide-hazard");

  await page.goto("/guides/unknown_code");
  await captureText(page, "This guide isn't here", "guide-missing");

  await page.goto("/emergency");
  await getButton(page, /^You smell gas/).click();
  await captureText(page, "Make no spark", "emergency");
});
