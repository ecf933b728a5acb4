import { getButton, getField, getText } from "../support/actions";
import { createOwner, takeEmail, takeSampleHome } from "../support/api";
import { test } from "../support/fixtures";
import { openPrefillReview, submitSignUp } from "../support/onboarding";
import { captureScreen } from "../support/screenshots";

test("address entry to sign-up", async ({ page }) => {
  await page.goto("/");
  await getField(page, "Home address").waitFor();
  await captureScreen(page, "address-empty");

  await getField(page, "Home address").fill("418 ald");
  await getButton(page, /418 Alder Street/).waitFor();
  await captureScreen(page, "address-suggestions");

  await getButton(page, /418 Alder Street/).click();
  await getField(page, "Year built").waitFor();
  await captureScreen(page, "prefill-filled");

  await getButton(page, "Continue").click();
  await getField(page, "E-mail").waitFor();
  await captureScreen(page, "sign-up");

  await getField(page, "E-mail").fill("dana@example");
  await getField(page, "Password").fill("short");
  await getButton(page, "Create account").click();
  await getText(page, "Use at least 8 characters.").waitFor();
  await captureScreen(page, "sign-up-error");
});

test("address entry without a match", async ({ page, context }) => {
  await page.goto("/");
  await getField(page, "Home address").fill("418 Adler Street, Portland, OR 97214");
  await context.setOffline(true);
  await getField(page, "Home address").press("Enter");
  await getButton(page, "Retry").waitFor();
  await captureScreen(page, "address-offline");

  await context.setOffline(false);
  await getButton(page, "Retry").click();
  await getText(page, "Did you mean").waitFor();
  await captureScreen(page, "address-did-you-mean");

  await getButton(page, /Use the address as typed/).click();
  await getField(page, "Year built").fill("19");
  await getButton(page, "Continue").click();
  await getText(page, "Enter a year").waitFor();
  await captureScreen(page, "prefill-manual-error");
});

test("claimed address", async ({ page }) => {
  const holder = await createOwner();
  await openPrefillReview(page, holder.home.address);
  await getButton(page, "Continue").click();
  await submitSignUp(page, await takeEmail());
  await getText(page, "This home already has a record").waitFor();
  await captureScreen(page, "address-claimed");
});

test("saving the home while the server is unreachable", async ({ page }) => {
  await openPrefillReview(page, (await takeSampleHome()).address);
  await page.route("**/homes", (route) => route.abort());
  await getButton(page, "Continue").click();
  await submitSignUp(page, await takeEmail());
  await getText(page, "we'll keep trying").waitFor();
  await captureScreen(page, "home-setup-delayed");
});
