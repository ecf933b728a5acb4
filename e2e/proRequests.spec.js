import { getButton, getField, getText, openTab, signInToTabs } from "./support/actions";
import { PASSWORD, takeEmail, waitForCode } from "./support/api";
import { addSinkPhoto, LEAK_TEXT, submitProblem } from "./support/diagnosis";
import { expect, test } from "./support/fixtures";
import { createOwnerWithPros, sendQuote, sendRequest } from "./support/pros";

test("acceptance 8: accepting one of three quotes declines the others, and the completed job appears on the timeline", async ({
  page,
  secondPhone: proPage,
}) => {
  const { owner, pros } = await createOwnerWithPros("83702");
  await signInToTabs(page, owner);
  await signInToTabs(proPage, pros[0]);

  await test.step("the owner sends a diagnosis to three pros", async () => {
    await openTab(page, "Diagnose");
    await addSinkPhoto(page);
    await submitProblem(page, LEAK_TEXT);
    await getButton(page, "Get a pro").click();
    await getButton(page, "Send to 3 pros").click();
    await expect(getText(page, "Sent only to 3 pros near you")).toBeVisible();
  });

  await test.step("the three pros quote", async () => {
    await getButton(proPage, /^View and quote/).click();
    await expect(getText(proPage, LEAK_TEXT)).toBeVisible();
    await getButton(proPage, "Write a quote").click();
    await getField(proPage, "Total price").fill("185");
    await getButton(proPage, "Send quote").click();
    await expect(getButton(proPage, "Revise quote")).toBeVisible();

    const { items } = await owner.api.get(`/requests?homeId=${owner.home.id}`);
    await sendQuote(pros[1], items[0], 24_000);
    await sendQuote(pros[2], items[0], 36_000);
    await expect(getText(page, "3 quotes")).toBeVisible();
  });

  await test.step("the owner accepts quote A", async () => {
    await getButton(page, "Accept quote from Riverside Plumbing").click();
    await getButton(page, "Accept").click();
    await expect(getText(page, /^Declined$/)).toHaveCount(2);
  });

  await test.step("pro A completes the job", async () => {
    await expect(getText(proPage, "418 Alder St")).toBeVisible();
    await getButton(proPage, "Complete job").click();
    await getField(proPage, "Work done").fill("Replaced the trap and washers");
    await addSinkPhoto(proPage);
    await getButton(proPage, "Add to the record").click();
    await expect(getText(proPage, "Job completed")).toBeVisible();
  });

  await expect(getButton(page, "View entry")).toBeVisible();
  await page.goto("/timeline");
  await getButton(page, /Replaced the trap and washers/).click();
  await expect(getText(page, "Riverside Plumbing")).toBeVisible();
  await expect(getButton(page, "Open photo 1")).toBeVisible();
});

test("a new pro signs up, sets up a business, verifies and receives a request", async ({
  page,
}) => {
  const { owner } = await createOwnerWithPros("59801", 0);
  const email = await takeEmail();
  await page.goto("/");
  await getButton(page, "I'm a pro").click();
  await getField(page, "E-mail").fill(email);
  await getField(page, "Password").fill(PASSWORD);
  await getButton(page, "Create account").click();

  await getButton(page, "Get started").click();
  await getField(page, "Business name").fill("Clark Fork Plumbing");
  await getField(page, "Phone").fill("406 555 0142");
  await getField(page, "Base ZIP or address").fill("59801");
  await page.getByRole("checkbox", { name: "Plumbing" }).click();
  await getButton(page, "Save").click();

  await getButton(page, "Enter the code").click();
  await getField(page, "6-digit code").fill(await waitForCode(email));
  await getButton(page, "Verify").click();
  await expect(getText(page, "No open requests")).toBeVisible();
  await sendRequest(owner);

  await expect(getText(page, "Sent only to you")).toBeVisible();
});

test("an owner follows the activity to a declined request and sends it again", async ({ page }) => {
  const { owner, pros } = await createOwnerWithPros("99201", 2);
  const request = await sendRequest(owner, { proIds: [pros[0].user.id] });
  await pros[0].api.post(`/requests/${request.id}/decline`);
  await signInToTabs(page, owner);

  await getButton(page, "Activity, 1 unread").click();
  await getButton(page, /Riverside Plumbing can't take the job/).click();
  await getButton(page, "Send again").click();
  await getButton(page, "Send to 1 pro").click();

  await expect(getText(page, "No answer yet")).toBeVisible();
  await expect(getText(page, "Northwest Drain")).toBeVisible();
  expect((await owner.api.get(`/requests/${request.id}`)).status).toBe("cancelled");
});
