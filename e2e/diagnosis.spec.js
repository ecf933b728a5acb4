import { getButton, getField, getText } from "./support/actions";
import {
  addSinkPhoto,
  describeProblem,
  LEAK_ISSUE,
  LEAK_TEXT,
  openDiagnoseTab,
  submitProblem,
} from "./support/diagnosis";
import { expect, test } from "./support/fixtures";

async function listDiagnoses({ api, home }) {
  return (await api.get(`/diagnoses?homeId=${home.id}`)).items;
}

test("acceptance 3: the fifth free diagnosis shows its result and 0 free left", async ({
  page,
  owner,
}) => {
  await openDiagnoseTab(page, owner, { freeDiagnosesUsed: 4 });
  await expect(getText(page, "1 free left")).toBeVisible();

  await addSinkPhoto(page);
  await submitProblem(page, LEAK_TEXT);

  await expect(page.getByRole("heading", { name: LEAK_ISSUE })).toBeVisible();
  await expect(getText(page, "Fair price in Oregon")).toBeVisible();
  await expect(getText(page, "0 free left")).toBeVisible();
});

test("acceptance 4: declining the purchase sheet creates no diagnosis", async ({ page, owner }) => {
  await openDiagnoseTab(page, owner, { freeDiagnosesUsed: 5 });

  await submitProblem(page, LEAK_TEXT);
  await expect(getText(page, "You've used your 5 free diagnoses")).toBeVisible();
  await getButton(page, "Not now").click();

  await expect(page.getByRole("dialog")).toHaveCount(0);
  expect(await listDiagnoses(owner)).toEqual([]);
});

test("acceptance 5: a guide shows its steps with no diagnosis left", async ({ page, owner }) => {
  await openDiagnoseTab(page, owner, { freeDiagnosesUsed: 5 });

  await getButton(page, /^DIY guides/).click();
  await getField(page, "Search guides").fill("clogged drain");
  await getButton(page, /^Clogged drain/).click();

  await expect(page.getByRole("checkbox", { name: /^Step 1: Pull the stopper/ })).toBeVisible();
  await expect(page.getByRole("dialog")).toHaveCount(0);
});

test("acceptance 6: Plus runs 10 diagnoses and uses no free one", async ({ page, owner }) => {
  await openDiagnoseTab(page, owner, { plan: "plus", freeDiagnosesUsed: 2 });

  for (let count = 0; count < 10; count += 1) {
    await submitProblem(page, LEAK_TEXT);
    await expect(page.getByRole("heading", { name: LEAK_ISSUE })).toBeVisible();
    await getButton(page, "Back").click();
  }

  expect((await listDiagnoses(owner)).map(({ paidBy }) => paidBy)).toEqual(Array(10).fill("plus"));
  expect((await owner.api.get("/me")).freeDiagnosesUsed).toBe(2);
});

test("a photo with no text leads through questions to a result", async ({ page, owner }) => {
  await openDiagnoseTab(page, owner);

  await addSinkPhoto(page);
  await getButton(page, "Diagnose").click();
  await page.getByRole("radio", { name: "Sink, toilet, shower or pipes" }).click();
  await expect(getText(page, "Question 2 of at most 3")).toBeVisible();
  await page.getByRole("radio").first().click();
  await expect(getText(page, "Question 3 of at most 3")).toBeVisible();
  await page.getByRole("radio").first().click();

  await expect(getText(page, "4 free left")).toBeVisible();
  await expect(getText(page, /wasn't recognized from the photos/)).toBeVisible();
});

test("Mark done adds a repair with the diagnosis's photo to the record", async ({
  page,
  owner,
}) => {
  await openDiagnoseTab(page, owner);
  await addSinkPhoto(page);
  await submitProblem(page, LEAK_TEXT);

  await getButton(page, "DIY guide").click();
  await getButton(page, "Mark done").click();

  const [{ photoIds }] = await listDiagnoses(owner);
  const listRepairs = () => owner.api.get(`/entries?homeId=${owner.home.id}&type=repair`);
  await expect.poll(listRepairs).toMatchObject({ items: [{ photoIds }] });
});

test("a hazard is shown while typing offline", async ({ page, context, owner }) => {
  await openDiagnoseTab(page, owner);
  await context.setOffline(true);

  await describeProblem(page, "It smells like rotten eggs by the stove");

  await expect(getText(page, "Stop and call a pro")).toBeVisible();
});
