import { createApiClient } from "./api";

/** Revokes the page's token, then returns the app to the foreground so that it notices. */
export async function expireSession(page) {
  const token = await page.evaluate(() => globalThis.devServices.tokenStorage.getToken());
  await createApiClient(token).post("/auth/logout");
  await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
}
