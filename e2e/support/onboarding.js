import { getButton, getField } from "./actions";
import { PASSWORD, waitForCode } from "./api";

export async function openPrefillReview(page, address) {
  await page.goto("/");
  await getField(page, "Home address").fill(address);
  await getField(page, "Home address").press("Enter");
  await getField(page, "Year built").waitFor();
}

export async function submitSignUp(page, email) {
  await getField(page, "E-mail").fill(email);
  await getField(page, "Password").fill(PASSWORD);
  await getButton(page, "Create account").click();
}

/** Enters the newest code, once the inbox of `email` holds `count` messages. */
export async function fillCode(page, email, { count } = {}) {
  await getField(page, "6-digit code").fill(await waitForCode(email, { count }));
}

export async function verifyEmail(page, email) {
  await fillCode(page, email);
  await getButton(page, "Verify").click();
}

export async function readScore(page) {
  const dial = page.getByRole("img", { name: /^Home Score \d+/ });
  return Number(/\d+/.exec(await dial.getAttribute("aria-label"))[0]);
}
