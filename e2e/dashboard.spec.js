import { randomUUID } from "node:crypto";
import testAccounts from "../dev/testAccounts.json";
import { getButton, getField, getText, signInToTabs } from "./support/actions";
import { createOwner, takeSampleHome } from "./support/api";
import { expect, test } from "./support/fixtures";
import { readScore } from "./support/onboarding";

test("the dashboard shows the score and streak that the server computes", async ({
  page,
  sampleOwner,
}) => {
  const { score, streakDays } = sampleOwner.home;

  await expect(getText(page, `${streakDays}-day streak`)).toBeVisible();
  expect(await readScore(page)).toBe(score);
});

test("the trend covers the 30 daily scores that the server stored", async ({ page }) => {
  await signInToTabs(page, testAccounts.owner);
  await expect(getText(page, /^Up \d+ in 30 days$/)).toBeVisible();
});

test("taking today's win gains the points that it offers", async ({ page, owner }) => {
  const win = getButton(page, /Add the install year of your/);
  const offeredPoints = Number(/\+(\d+)/.exec(await win.textContent())[1]);

  await win.click();
  await getField(page, "Year installed").fill(String(new Date().getFullYear() - 2));
  await getButton(page, "Save system").click();

  const expectedScore = owner.home.score + offeredPoints;
  await expect.poll(() => readScore(page)).toBe(expectedScore);
  await expect
    .poll(() => owner.api.get(`/homes/${owner.home.id}`))
    .toMatchObject({ score: expectedScore });
});

test("edited home details reach the server", async ({ page, owner }) => {
  await getButton(page, /Switch or add a home/).click();
  await getButton(page, /^Home details/).click();

  await getField(page, "Square feet").fill("2,450");
  await getButton(page, "Save changes").click();

  await expect.poll(() => owner.api.get(`/homes/${owner.home.id}`)).toMatchObject({ sqft: 2450 });
});

test("deleting a second home returns to the first", async ({ page }) => {
  const owner = await createOwner({ isVerified: true });
  const { address, street } = await takeSampleHome();
  await owner.api.post("/homes", { id: randomUUID(), address });
  await signInToTabs(page, owner);
  await getButton(page, /Switch or add a home/).click();
  await getButton(page, new RegExp(`^${street}`)).click();
  await getButton(page, `${street}. Switch or add a home`).click();
  await getButton(page, /^Home details/).click();

  await getButton(page, "Delete this home").click();
  await getButton(page, "Delete home").click();

  const [firstStreet] = owner.home.address.split(",");
  await expect(getButton(page, `${firstStreet}. Switch or add a home`)).toBeVisible();
  expect((await owner.api.get("/homes")).items.map(({ id }) => id)).toEqual([owner.home.id]);
});

test("a system's spending leads to its entries", async ({ page }) => {
  await signInToTabs(page, testAccounts.owner);
  await getButton(page, /^Spending/).click();

  await getButton(page, /^Roof/).click();

  await expect(getButton(page, /Gutter guards/)).toBeVisible();
  await expect(getButton(page, /New toilet flapper/)).toHaveCount(0);
});
