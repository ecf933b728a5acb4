import { getButton, getField, getText, signInToTabs } from "./support/actions";
import { createOwner, openAccount, takeEmail } from "./support/api";
import { expect, test } from "./support/fixtures";
import { fillCode, verifyEmail } from "./support/onboarding";

const NEW_PASSWORD = "a different passphrase";

async function requestCode(page, path, email) {
  await page.goto(path);
  await getField(page, "E-mail").fill(email);
  await getButton(page, "Send code").click();
  await fillCode(page, email, { count: 2 });
}

async function openAccountRow(page, name) {
  await getButton(page, "Account").click();
  await getButton(page, name).click();
}

test("signs in with a mailed code", async ({ page }) => {
  const { email } = await createOwner({ isVerified: true });
  await requestCode(page, "/sign-in/code", email);

  await getButton(page, "Continue").click();

  await expect(page.getByRole("tablist")).toBeVisible();
});

test("offers a new password when a first code sign-in revokes the old one", async ({ page }) => {
  const { email } = await createOwner();
  await requestCode(page, "/sign-in/code", email);
  await getButton(page, "Continue").click();
  await page.getByRole("tablist").waitFor();

  await getButton(page, "Set a new password").click();

  await expect(getField(page, "New password")).toBeVisible();
});

test("resets a forgotten password", async ({ page, secondPhone }) => {
  const { email } = await createOwner();
  await requestCode(page, "/sign-in/reset", email);

  await getField(page, "New password").fill(NEW_PASSWORD);
  await getButton(page, "Save and sign in").click();

  await expect(page.getByRole("tablist")).toBeVisible();
  await signInToTabs(secondPhone, { email, password: NEW_PASSWORD });
});

test("corrects a mistyped address and verifies it", async ({ page, owner }) => {
  const email = await takeEmail();
  await openAccountRow(page, "Verify");
  await getButton(page, "Change e-mail").click();
  await getField(page, "New e-mail").fill(email);
  await getButton(page, "Save and send code").click();

  await verifyEmail(page, email);

  await expect(getText(page, "Homeowner · Verified")).toBeVisible();
  expect(await owner.api.get("/me")).toMatchObject({ email, isEmailVerified: true });
});

test("changes the password", async ({ page, owner }) => {
  await openAccountRow(page, "Change password");

  await getField(page, "New password").fill(NEW_PASSWORD);
  await getField(page, "Current password").fill(owner.password);
  await getButton(page, "Save password").click();

  await expect(getText(page, "Password saved")).toBeVisible();
  const { user } = await openAccount({ email: owner.email, password: NEW_PASSWORD });
  expect(user.id).toBe(owner.user.id);
});

test("deletes the account with a mailed code in place of the password", async ({ page, owner }) => {
  await openAccountRow(page, "Delete account");
  await getField(page, "Current password").fill("not the password");
  await getButton(page, "E-mail me a code instead").click();
  await fillCode(page, owner.email, { count: 2 });

  await getButton(page, "Delete my account").click();

  await expect(getField(page, "Home address")).toBeVisible();
  await expect(openAccount(owner)).rejects.toThrow("401");
});

test("stays signed in after a restart", async ({ page, owner }) => {
  await page.goto("/account");

  await expect(getText(page, owner.email)).toBeVisible();
});
