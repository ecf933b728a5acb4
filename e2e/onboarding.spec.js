import { getButton, getField, getText, signIn } from "./support/actions";
import { createOwner, takeEmail, takeSampleHome, waitForMail } from "./support/api";
import { expect, test } from "./support/fixtures";
import { openPrefillReview, readScore, submitSignUp, verifyEmail } from "./support/onboarding";

test("acceptance 1: a valid address shows its data and a score of at least 15 before sign-up", async ({
  page,
}) => {
  await page.goto("/");

  await getField(page, "Home address").fill("418 ald");
  await getButton(page, /418 Alder Street/).click();

  await expect(getField(page, "Year built")).toHaveValue("1964");
  await expect(getField(page, "Square feet")).toHaveValue("1,840");
  expect(await readScore(page)).toBeGreaterThanOrEqual(15);
});

test("acceptance 2: signing up after prefill shows the home on the dashboard", async ({ page }) => {
  const home = await takeSampleHome();
  await openPrefillReview(page, home.address);
  await getField(page, "Heating system installed").fill("2020");
  const draftScore = await readScore(page);

  await getButton(page, "Continue").click();
  await submitSignUp(page, await takeEmail());

  await expect(page.getByRole("tab", { name: "Home" })).toHaveAttribute("aria-selected", "true");
  await expect(getText(page, home.street)).toBeVisible();
  await expect.poll(() => readScore(page)).toBe(draftScore);
});

test("saves an address that has no public record", async ({ page }) => {
  await openPrefillReview(page, "77 quarry hill rd, austin tx 78701");
  await getField(page, "Year built").fill("1999");

  await getButton(page, "Continue").click();
  await submitSignUp(page, await takeEmail());

  await expect(page.getByRole("tablist")).toBeVisible();
  await expect(getText(page, /77 Quarry Hill/)).toBeVisible();
});

test("finishes an offline sign-up when the connection returns", async ({ page, context }) => {
  await openPrefillReview(page, (await takeSampleHome()).address);
  await getButton(page, "Continue").click();
  await context.setOffline(true);
  await submitSignUp(page, await takeEmail());
  await expect(page.getByRole("alert")).toContainText("Couldn't reach Homestamp");

  await context.setOffline(false);

  await expect(page.getByRole("tablist")).toBeVisible();
});

test("mails the holder when a second owner asks for a claimed address", async ({ page }) => {
  const holder = await createOwner();
  const email = await takeEmail();
  await openPrefillReview(page, holder.home.address);
  await getButton(page, "Continue").click();
  await submitSignUp(page, email);
  await getButton(page, "Verify your e-mail first").click();
  await verifyEmail(page, email);

  await getButton(page, "Ask for the record").click();

  await expect(getText(page, "Request sent")).toBeVisible();
  expect((await waitForMail(holder.email, { count: 2 })).text).toContain(email);
});

test("adds a second home from Account", async ({ page }) => {
  await signIn(page, await createOwner({ isVerified: true }));
  const secondHome = await takeSampleHome();
  await getButton(page, "Account").click();
  await getButton(page, "Add a home").click();

  await getField(page, "Home address").fill(secondHome.address);
  await getField(page, "Home address").press("Enter");
  await getButton(page, "Continue").click();

  await expect(page.getByRole("tablist")).toBeVisible();
  await expect(getText(page, secondHome.street)).toBeVisible();
});
