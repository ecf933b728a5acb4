import { expect } from "@playwright/test";

// These locate by role, which skips the hidden screens below the current one.

export function getButton(page, name) {
  return page.getByRole("button", { name, exact: typeof name === "string" });
}

export function getField(page, name) {
  return page.getByRole("textbox", { name, exact: true });
}

export function getText(page, text) {
  return page.getByText(text).filter({ visible: true });
}

export function openTab(page, name) {
  return page.getByRole("tab", { name }).click();
}

export function goBack(page) {
  return getButton(page, "Back").click();
}

export function pickOption(page, fieldLabel, optionLabel) {
  return page.getByRole("combobox", { name: fieldLabel }).selectOption({ label: optionLabel });
}

/** @param {string} date "YYYY-MM-DD" */
export async function pickDate(page, fieldLabel, date) {
  await getButton(page, fieldLabel).click();
  await page.getByLabel("Calendar").fill(date);
  await getButton(page, "Done").click();
}

export async function signIn(page, { email, password }) {
  await page.goto("/sign-in");
  await getField(page, "E-mail").fill(email);
  await getField(page, "Password").fill(password);
  await getButton(page, "Sign in").click();
  await expect(page.getByText("Welcome back")).toHaveCount(0);
}

/** Signs in an account that has tabs: an owner with a home, or a pro. */
export async function signInToTabs(page, credentials) {
  await signIn(page, credentials);
  await expect(page.getByRole("tablist")).toBeVisible();
}

export async function waitForToastToClose(page, text) {
  await expect(getText(page, text)).toHaveCount(0);
}
