import { randomUUID } from "node:crypto";
import testAccounts from "../../dev/testAccounts.json";
import { getButton, getField, openTab, pickOption, signInToTabs } from "../support/actions";
import { createOwner } from "../support/api";
import { addSinkPhoto, LEAK_TEXT, submitProblem } from "../support/diagnosis";
import { test } from "../support/fixtures";
import { captureSubmitStates } from "../support/formStates";
import { acceptQuote, createOwnerWithPros, sendQuote, sendRequest } from "../support/pros";
import { captureQueryStates, captureSkeleton, holdRequests } from "../support/queryStates";
import { captureText } from "../support/screenshots";

test("request form", async ({ page, context }) => {
  const { owner } = await createOwnerWithPros("98901");
  const homeId = owner.home.id;
  const { items: systems } = await owner.api.get(`/systems?homeId=${homeId}`);
  const systemId = systems.find(({ kind }) => kind === "plumbing").id;
  for (const [date, description] of [
    ["2025-03-14", "Snaked the kitchen drain"],
    ["2024-08-02", "Replaced both shutoff valves"],
  ]) {
    const entry = { type: "repair", date, description, systemId, costCents: 14_500 };
    await owner.api.post("/entries", { id: randomUUID(), homeId, ...entry });
  }
  await signInToTabs(page, owner);
  await openTab(page, "Diagnose");
  await addSinkPhoto(page);
  await submitProblem(page, LEAK_TEXT);
  const failMatches = await holdRequests(page, "/pro-matches");
  await getButton(page, "Get a pro").click();
  await captureSkeleton(page, "request-form-loading");
  failMatches();
  await captureText(page, "Retry", "request-form-pros-error");
  await page.unrouteAll();
  await getButton(page, "Retry").click();
  await captureText(page, "Goes to 3 pros", "request-form");
  await captureText(page, "Replaced both shutoff valves", "request-form-history");
  await captureText(page, "Only for the pro you accept", "request-form-notes");
  await captureSubmitStates(page, {
    buttonName: "Send to 3 pros",
    apiPath: "/requests",
    name: "request-form",
  });
  await getButton(page, "Choose entries").click();
  await captureText(page, "History to share", "request-form-history-sheet");

  await page.goto("/requests");
  await captureText(page, "Need a hand?", "requests-empty");
  await getButton(page, "Describe a job").click();
  await getButton(page, "Send request").click();
  await captureText(page, "Please fill this in", "request-form-describe");
  await getField(page, "What needs doing?").fill("Patch the porch roof");
  await pickOption(page, "Kind of work", "Roof and gutters");
  await captureText(page, "No pro for this work", "request-form-no-pros");
  await context.setOffline(true);
  await pickOption(page, "Kind of work", "Electrical");
  await captureText(page, "Couldn't reach Homestamp", "request-form-offline");
});

test("a request with a hazard", async ({ page, secondPhone }) => {
  const { owner, pros } = await createOwnerWithPros("99362", 1);
  await signInToTabs(page, owner);
  await page.goto("/guides/sink_drain_leak");
  await getButton(page, "Get a pro").click();
  await getField(page, "Details (optional)").fill("It drips, and I smell gas in the cabinet");
  await captureText(page, "Stop and call a pro", "request-form-hazard");
  await getButton(page, "Send to 1 pro").click();
  await captureText(page, "Sent only to 1 pro", "request-hazard");

  await signInToTabs(secondPhone, pros[0]);
  await getButton(secondPhone, /^View and quote/).click();
  await captureText(secondPhone, "Safety hazard reported", "pro-request-hazard");
});

test("request detail", async ({ page }) => {
  const { owner, pros } = await createOwnerWithPros("97701");
  const request = await sendRequest(owner, { description: LEAK_TEXT });
  const openRequest = () => page.goto(`/requests/${request.id}`);
  await signInToTabs(page, owner);
  await openRequest();
  await captureText(page, "Waiting to hear from", "request-waiting");

  const quote = await sendQuote(pros[0], request, 18_500, "I can replace the trap today.");
  await sendQuote(pros[1], request, 36_000, "Includes a new tailpiece.");
  await openRequest();
  await captureText(page, "2 quotes", "request-quotes");
  await getButton(page, "Accept quote from Riverside Plumbing").click();
  await captureText(page, "They get your address", "request-accept");

  await acceptQuote(owner, quote);
  await openRequest();
  await captureText(page, "Agree on a time", "request-scheduled");

  await pros[0].api.post(`/requests/${request.id}/complete`, {
    finalCostCents: 21_450,
    costReason: "The shutoff valve was seized.",
    workDone: "Replaced the trap and one valve",
  });
  await openRequest();
  await captureText(page, "View entry", "request-done");

  const declined = await sendRequest(owner, {
    issueCode: "water_hammer",
    proIds: [pros[2].user.id],
  });
  await pros[2].api.post(`/requests/${declined.id}/decline`);
  await page.goto(`/requests/${declined.id}`);
  await captureText(page, "None of these pros", "request-unanswered");
  await getButton(page, "Cancel request").click();
  await getButton(page, "Yes, cancel").click();
  await captureText(page, "You cancelled this request", "request-cancelled");
});

test("request list and activity", async ({ page }) => {
  await signInToTabs(page, testAccounts.owner);
  await page.goto("/requests");
  await captureText(page, "In progress", "requests");
  await page.goto("/activity");
  await captureText(page, "finished the job", "activity");
  await captureQueryStates(page, { path: "/requests", apiPath: "/requests", name: "requests" });
});

test("empty activity", async ({ page }) => {
  await signInToTabs(page, await createOwner());
  await page.goto("/activity");
  await captureText(page, "Nothing new", "activity-empty");
  await captureQueryStates(page, { path: "/activity", apiPath: "/activities", name: "activity" });
});
