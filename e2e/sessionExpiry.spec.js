import { getButton, getField, getText } from "./support/actions";
import { openEntryForm, waitUntilSynced } from "./support/entries";
import { expect, test } from "./support/fixtures";
import { expireSession } from "./support/session";

const DESCRIPTION = "Valve is behind the dryer";

test("saves a form that was open when the session expired", async ({ page, owner }) => {
  await openEntryForm(page);
  await getField(page, "What was it for?").fill(DESCRIPTION);
  await expireSession(page);
  await expect(getText(page, /Your session ended/)).toBeVisible();

  await getField(page, "Password").fill(owner.password);
  await getButton(page, "Sign in").click();
  await getButton(page, "Save entry").click();

  await waitUntilSynced(page, DESCRIPTION);
});
