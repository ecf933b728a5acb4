import { getButton } from "./actions";
import { holdRequests } from "./queryStates";
import { captureLocator, captureText } from "./screenshots";

/** Captures a filled form while its request to `apiPath` is in flight, and after it has failed. */
export async function captureSubmitStates(page, { buttonName, apiPath, name }) {
  const failRequests = await holdRequests(page, apiPath);
  await getButton(page, buttonName).click();
  await captureLocator(page.getByRole("button", { disabled: true }), `${name}-sending`);

  failRequests();
  await captureText(page, "had a problem on its side", `${name}-error`);
  await page.unrouteAll();
}
