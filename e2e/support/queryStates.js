import { getButton } from "./actions";
import { captureLocator, captureText } from "./screenshots";

const SERVER_ERROR = { status: 500, json: { code: "internal_error" } };

/** Holds the requests for `apiPath`. Resolves to a function that fails them, and all later ones. */
export async function holdRequests(page, apiPath) {
  const isApiUrl = (url) => url.origin === process.env.E2E_API_URL && url.pathname === apiPath;
  let failRequests;
  const failure = new Promise((resolve) => (failRequests = resolve));
  await page.route(isApiUrl, (route) => failure.then(() => route.fulfill(SERVER_ERROR)));
  return failRequests;
}

export function captureSkeleton(page, name) {
  return captureLocator(page.getByRole("progressbar", { name: "Loading" }), name);
}

/**
 * Captures a screen while `apiPath` loads, fails and cannot be reached.
 * @param {string} options.path the screen's URL path
 * @param {RegExp} [options.buttonName] the button at `path` that opens a screen with no path
 */
export async function captureQueryStates(page, { path, buttonName, apiPath, name }) {
  const failRequests = await holdRequests(page, apiPath);
  await page.goto(path);
  if (buttonName) await getButton(page, buttonName).click();
  await captureSkeleton(page, `${name}-loading`);

  failRequests();
  await captureText(page, "That didn't load", `${name}-error`);

  await page.unrouteAll();
  await page.context().setOffline(true);
  await getButton(page, "Retry").click();
  await captureText(page, "Couldn't reach Homestamp", `${name}-offline`);
  await page.context().setOffline(false);
}
