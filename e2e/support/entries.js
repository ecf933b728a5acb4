import { randomUUID } from "node:crypto";
import { createRequire } from "node:module";
import path from "node:path";
import { addDays, getLocalDate } from "@homestamp/domain/dates";
import { expect } from "@playwright/test";
import { getButton, getField, openTab } from "./actions";

/** The server's image library, for making and inspecting test photos. */
export const sharp = createRequire(path.join(__dirname, "../../backend/package.json"))("sharp");

/** The date `dayCount` days before today in the time zone of the test browser and homes. */
export function getDateDaysAgo(dayCount) {
  return addDays(getLocalDate(new Date(), "America/Los_Angeles"), -dayCount);
}

export function createJpeg({ width = 64, height = 48, orientation = 1 } = {}) {
  const image = sharp({ create: { width, height, channels: 3, background: "peru" } });
  return image.withMetadata({ orientation }).jpeg().toBuffer();
}

/** Adds an entry through the API, as another device would. */
export function postEntry({ api, home }, values) {
  const defaults = { type: "repair", date: getDateDaysAgo(0), description: "Fixed the faucet" };
  return api.post("/entries", { id: randomUUID(), homeId: home.id, ...defaults, ...values });
}

/** @param {"entries" | "systems" | "tasks"} resource */
export async function listRows({ api, home }, resource) {
  return (await api.get(`/${resource}?homeId=${home.id}`)).items;
}

export async function listOwnEntries({ api, home }) {
  const { items } = await api.get(`/entries?homeId=${home.id}&limit=500`);
  return items.filter((entry) => entry.source === "owner");
}

export function getEntryRow(page, description) {
  return page.getByTestId("timeline-entry").getByRole("button").filter({ hasText: description });
}

export async function openEntryForm(page) {
  await openTab(page, "Timeline");
  await getButton(page, "Add entry").click();
}

export async function addCameraPhoto(page) {
  await getButton(page, "Camera").click();
  await getButton(page, "Take photo").click();
  await expect(getButton(page, "Camera")).toBeVisible();
  await expect(getButton(page, "Remove photo 1")).toBeVisible();
}

export async function saveEntry(page, description) {
  await getField(page, "What was it for?").fill(description);
  await getButton(page, "Save entry").click();
  await expect(getEntryRow(page, description)).toBeVisible();
}

/** Edits an entry from the timeline and returns to the timeline. */
export async function editDescription(page, description, newDescription) {
  await getEntryRow(page, description).click();
  await getButton(page, "Edit").click();
  await getField(page, "What was it for?").fill(newDescription);
  await getButton(page, "Save changes").click();
  await expect(page.getByRole("heading", { name: newDescription })).toBeVisible();
  await getButton(page, "Back").click();
}

export async function waitUntilSynced(page, description) {
  await expect(getEntryRow(page, description)).toBeVisible();
  await expect(getEntryRow(page, description)).not.toContainText("Pending");
}

/** Playwright's touchscreen can only tap, so this sends Chromium the touch events of a drag. */
export async function swipeLeft(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  const page = locator.page();
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, touchPoints) =>
    session.send("Input.dispatchTouchEvent", { type, touchPoints });
  const getPoint = (distance) => ({ x: x + width - 20 - distance, y: y + height / 2 });

  await sendTouch("touchStart", [getPoint(0)]);
  for (let distance = 20; distance <= 200; distance += 20) {
    await sendTouch("touchMove", [getPoint(distance)]);
  }
  await sendTouch("touchEnd", []);
}
