import { getButton, getField, getText } from "../support/actions";
import { test } from "../support/fixtures";
import { captureScreen, captureText } from "../support/screenshots";
import { expireSession } from "../support/session";

const GUEST_SCREENS = [
  { name: "sign-in", path: "/sign-in", text: "Welcome back" },
  { name: "sign-up-pro", path: "/sign-up?role=pro", text: "Get jobs near you" },
  { name: "code-sign-in", path: "/sign-in/code", text: "No password needed" },
  { name: "password-reset", path: "/sign-in/reset", text: "Forgot your password?" },
];

const ACCOUNT_SCREENS = [
  { name: "account", path: "/account", text: "Sign out" },
  { name: "appearance", path: "/account/appearance", text: "Match my phone" },
  { name: "verify-email", path: "/account/verify-email", text: "Check your e-mail" },
  { name: "change-email", path: "/account/email", text: "Use another e-mail" },
  { name: "change-password", path: "/account/password", text: "Choose a new password" },
  { name: "delete-account", path: "/account/delete", text: "This can't be undone" },
];

async function captureScreens(page, screens) {
  for (const { name, path, text } of screens) {
    await page.goto(path);
    await getText(page, text).waitFor();
    await captureScreen(page, name);
  }
}

test("sign-in screens", async ({ page }) => {
  await captureScreens(page, GUEST_SCREENS);

  await getField(page, "E-mail").fill("dana@example.com");
  await getButton(page, "Send code").click();
  await getField(page, "New password").waitFor();
  await captureScreen(page, "password-reset-code");
});

test("sign-in with a wrong password, and offline", async ({ page, context }) => {
  await page.goto("/sign-in");
  await getField(page, "E-mail").fill("nobody@example.com");
  await getField(page, "Password").fill("not the password");
  await getButton(page, "Sign in").click();
  await captureText(page, "The e-mail or password is wrong.", "sign-in-error");

  await context.setOffline(true);
  await getButton(page, "Sign in").click();
  await captureText(page, "Couldn't reach Homestamp", "sign-in-offline");
});

test("sign-in after the session expired", async ({ page, owner }) => {
  await expireSession(page);
  await getField(page, "Password").fill(owner.password);
  await captureText(page, /Your session ended/, "sign-in-expired");
});

test("account screens", async ({ page, context, owner }) => {
  await page.goto("/account");
  await captureText(page, "Delete account", "account-end");
  await captureScreens(page, ACCOUNT_SCREENS);

  await context.setOffline(true);
  await getField(page, "Current password").fill(owner.password);
  await getButton(page, "Delete my account").click();
  await page.getByRole("alert").waitFor();
  await captureScreen(page, "delete-account-offline");
});

test("camera, and sign-out with an unsynced entry", async ({ page, context, owner }) => {
  await getText(page, owner.home.address.split(",")[0]).waitFor();
  await context.setOffline(true);
  await getButton(page, "Snap receipt").click();
  await getButton(page, "Take photo").waitFor();
  await captureScreen(page, "camera");

  await getButton(page, "Take photo").click();
  await getButton(page, "Remove photo 1").waitFor();
  await getButton(page, "Save entry").click();
  await getButton(page, "Account").click();
  await getButton(page, "Sign out").click();
  await getButton(page, "Sign out anyway").click({ trial: true });
  await captureScreen(page, "sign-out-unsynced");
});
