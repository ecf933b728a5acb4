import { getButton, getText } from "./actions";
import { captureScreen } from "./screenshots";

/** Scrolls to `text`, and then captures the screen. */
export async function captureText(page, text, name) {
  await getText(page, text).first().scrollIntoViewIfNeeded();
  await captureScreen(page, name);
}

/** Captures the screen at `path` while `apiPath` loads, fails and cannot be reached. */
export async function captureQueryStates(page, { path, apiPath, name }) {
  const isApiUrl = (url) => url.origin === process.env.E2E_API_URL && url.pathname === apiPath;
  const holdNextRequest = () => new Promise((resolve) => page.route(isApiUrl, resolve));

  const firstRequest = holdNextRequest();
  await page.goto(path);
  const heldRoute = await firstRequest;
  await captureScreen(page, `${name}-loading`);

  const failure = { status: 500, json: { code: "internal_error" } };
  await page.route(isApiUrl, (route) => route.fulfill(failure));
  await heldRoute.fulfill(failure);
  await captureText(page, "That didn't load", `${name}-error`);

  await page.unroute(isApiUrl);
  await page.context().setOffline(true);
  await getButton(page, "Retry").click();
  await captureText(page, "Couldn't reach Homestamp", `${name}-offline`);
}
