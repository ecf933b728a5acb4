import { test as baseTest, expect } from "@playwright/test";
import testAccounts from "../../dev/testAccounts.json";
import { signInToTabs } from "./actions";
import { createApiClient, createOwner, openAccount } from "./api";

/** Points the preview at the test server, and collects its uncaught errors in `pageErrors`. */
async function prepareContext(context, pageErrors) {
  context.on("weberror", (webError) => pageErrors.push(webError.error().stack));
  await context.addInitScript((apiUrl) => {
    globalThis.HOMESTAMP_API_URL = apiUrl;
  }, process.env.E2E_API_URL);
}

export const test = baseTest.extend({
  baseURL: process.env.E2E_PREVIEW_URL,

  async context({ context }, use) {
    const pageErrors = [];
    await prepareContext(context, pageErrors);
    await use(context);
    expect(pageErrors).toEqual([]);
  },

  /** A client with no token. */
  api: createApiClient(),

  /** A new owner with a home, signed in on `page`. */
  async owner({ page }, use) {
    const owner = await createOwner();
    await signInToTabs(page, owner);
    await use(owner);
  },

  /** The sample owner, signed in on `page`. Tests share this account, so they only read it. */
  async sampleOwner({ page }, use) {
    const account = await openAccount(testAccounts.owner);
    const { items: homes } = await account.api.get("/homes");
    await signInToTabs(page, account);
    await use({ ...account, home: homes[0] });
  },

  /** A page with storage of its own, not signed in. */
  async secondPhone({ browser }, use) {
    const pageErrors = [];
    const context = await browser.newContext();
    await prepareContext(context, pageErrors);
    await use(await context.newPage());
    await context.close();
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
