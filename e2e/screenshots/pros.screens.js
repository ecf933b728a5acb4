import { getButton, getField, openTab, signInToTabs } from "../support/actions";
import { createAccount } from "../support/api";
import { addSinkPhoto, LEAK_TEXT, submitProblem } from "../support/diagnosis";
import { test } from "../support/fixtures";
import { captureSubmitStates } from "../support/formStates";
import { sellHome } from "../support/passport";
import { acceptQuote, createOwnerWithPros, sendQuote, sendRequest } from "../support/pros";
import { captureQueryStates } from "../support/queryStates";
import { captureText } from "../support/screenshots";

async function diagnoseLeak(page, owner) {
  await signInToTabs(page, owner);
  await openTab(page, "Diagnose");
  await addSinkPhoto(page);
  await submitProblem(page, LEAK_TEXT);
  await getButton(page, "Get a pro").waitFor();
  const { items } = await owner.api.get(`/diagnoses?homeId=${owner.home.id}`);
  return items[0].id;
}

test("pro set-up", async ({ page }) => {
  await signInToTabs(page, await createAccount({ role: "pro" }));
  await captureText(page, "Set up your business", "pro-setup");
  await getButton(page, "Get started").click();
  await getButton(page, "Save").click();
  await captureText(page, "Choose at least one trade", "pro-profile-invalid");

  await getField(page, "Business name").fill("Riverside Plumbing");
  await getField(page, "Phone").fill("541 555 0142");
  await getField(page, "Base ZIP or address").fill("97801");
  await page.getByRole("checkbox", { name: "Plumbing" }).click();
  await captureText(page, "Your trades", "pro-profile");
  await getButton(page, "Save").click();
  await captureText(page, "Verify your e-mail", "pro-verify");
});

test("pro tabs with no work", async ({ page }) => {
  const { pros } = await createOwnerWithPros("97501", 1);
  await signInToTabs(page, pros[0]);
  await captureText(page, "No open requests", "pro-inbox-empty");
  await openTab(page, "Jobs");
  await captureText(page, "No jobs scheduled", "pro-jobs-empty");
  await openTab(page, "Account");
  await captureText(page, "Taking jobs", "pro-account");
  await page.getByRole("switch", { name: "Taking jobs" }).click();
  await openTab(page, "Inbox");
  await captureText(page, "Resume", "pro-inbox-paused");
  await captureQueryStates(page, { path: "/inbox", apiPath: "/pro/requests", name: "pro-inbox" });
});

test("a suspended pro", async ({ page }) => {
  const { pros } = await createOwnerWithPros("96001", 1);
  const { profile } = await pros[0].api.get("/pro/profile");
  // Only an operator's command suspends a pro.
  await page.route(`${process.env.E2E_API_URL}/pro/profile`, (route) =>
    route.fulfill({ json: { profile: { ...profile, isSuspended: true } } }),
  );
  await signInToTabs(page, pros[0]);
  await captureText(page, "Your account is suspended", "pro-suspended");
  await openTab(page, "Account");
  await captureText(page, "Your account is suspended.", "pro-account-suspended");
});

test("a job that a buyer inherited", async ({ page, secondPhone }) => {
  const { owner, pros } = await createOwnerWithPros("95926", 1);
  const request = await sendRequest(owner);
  await acceptQuote(owner, await sendQuote(pros[0], request, 18_500));
  const buyer = await sellHome(owner);

  await signInToTabs(page, pros[0]);
  await page.goto(`/requests/${request.id}`);
  await captureText(page, "This home has a new owner", "pro-job-inherited");
  await signInToTabs(secondPhone, buyer);
  await secondPhone.goto(`/requests/${request.id}`);
  await captureText(secondPhone, "The previous owner booked", "request-inherited");
});

test("from request to completed job", async ({ page, secondPhone }) => {
  const { owner, pros } = await createOwnerWithPros("97401");
  const urgentFields = { issueCode: "water_heater_tank_leak", window: "As soon as possible" };
  const lostRequest = await sendRequest(owner, urgentFields);
  const request = await sendRequest(owner, {
    diagnosisId: await diagnoseLeak(secondPhone, owner),
    notes: "We have a friendly dog.",
    contactPhone: "541 555 0199",
  });
  await signInToTabs(page, pros[0]);
  await captureText(page, "Weekday mornings", "pro-inbox");
  await getButton(page, /^View and quote: Leaking sink/).click();
  await captureText(page, "From the homeowner", "pro-request");
  await getButton(page, "Write a quote").click();
  await getField(page, "Total price").fill("185");
  await captureText(page, "Earliest date", "pro-quote-form");
  await captureSubmitStates(page, {
    buttonName: "Send quote",
    apiPath: "/quotes",
    name: "pro-quote-form",
  });
  await getButton(page, "Send quote").click();
  await captureText(page, "Revise quote", "pro-request-quoted");

  await acceptQuote(owner, (await owner.api.get(`/requests/${request.id}`)).quotes[0]);
  await acceptQuote(owner, await sendQuote(pros[1], lostRequest, 150_000));
  await page.goto("/jobs");
  await captureText(page, "418 Alder", "pro-jobs");
  await getButton(page, /Leaking sink/).click();
  await captureText(page, "Complete job", "pro-job");
  await getButton(page, "Complete job").click();
  await getField(page, "Final cost").fill("214.50");
  await getField(page, "Why it cost more").fill("The shutoff valve was seized.");
  await getField(page, "Work done").fill("Replaced the trap and one valve");
  await captureText(page, "Invoice photo", "pro-complete-job");
  await captureSubmitStates(page, {
    buttonName: "Add to the record",
    apiPath: `/requests/${request.id}/complete`,
    name: "pro-complete-job",
  });
  await getButton(page, "Add to the record").click();
  await captureText(page, /^Quoted$/, "pro-job-done");

  await page.goto("/jobs");
  await page.getByRole("radio", { name: "Past" }).click();
  await captureText(page, "Went to another pro", "pro-jobs-past");
  await getButton(page, /Went to another pro/).click();
  await captureText(page, "From the homeowner", "pro-request-lost");
});
