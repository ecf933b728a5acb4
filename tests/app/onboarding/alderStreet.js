import { createFakeServer } from "../../support/fakeServer";
import { fillField, pressButton, renderApp } from "../../support/renderApp";

const address = "418 Alder Street, Portland, OR 97214";

export const ALDER_SUGGESTION = {
  address,
  street: "418 Alder Street",
  locality: "Portland, OR 97214",
  isSample: true,
};

export const ALDER_RECORD = {
  address,
  yearBuilt: 1964,
  sqft: 1840,
  beds: 3,
  baths: 2.5,
  heating: "forced_air",
  roofYear: null,
  lat: 45.51,
  lng: -122.64,
  source: { name: "Sample County Assessor", isSample: true },
};

/** Launches the app as a guest and chooses 418 Alder Street from the suggestions. */
export async function renderPrefillReview() {
  const server = createFakeServer();
  server.on("GET /addresses", () => ({ items: [ALDER_SUGGESTION] }));
  server.on("GET /lookup", () => ALDER_RECORD);
  const app = await renderApp({ server });
  await fillField("Home address", "418 ald");
  await pressButton(/418 Alder Street/);
  return app;
}
