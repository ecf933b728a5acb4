import { screen } from "@testing-library/react-native";
import { createFakeServer, FakeApiError, FakeNetworkError } from "../../support/fakeServer";
import { fillField, pressButton, renderApp } from "../../support/renderApp";
import { ALDER_RECORD, ALDER_SUGGESTION, renderPrefillReview } from "./alderStreet";

async function submitAddress(handleLookup) {
  const server = createFakeServer();
  server.on("GET /addresses", () => ({ items: [] }));
  server.on("GET /lookup", handleLookup);
  await renderApp({ server });
  await fillField("Home address", "418 Adler St");
  await pressButton(/Use the address as typed/);
  return server;
}

function createMissHandler(details) {
  return () => {
    throw Object.assign(new FakeApiError(404, "address_not_found"), { details });
  };
}

test("opens Prefill Review from a suggestion", async () => {
  await renderPrefillReview();

  expect(await screen.findByLabelText("Year built")).toHaveDisplayValue("1964");
});

test("opens empty fields for an address with no public record", async () => {
  const locatedAddress = "418 Adler Street, Portland, OR 97214";

  await submitAddress(createMissHandler({ locatedAddress, suggestions: [] }));

  expect(await screen.findByLabelText("Year built")).toHaveDisplayValue("");
});

test("offers a similar address without substituting it", async () => {
  await submitAddress(createMissHandler({ locatedAddress: null, suggestions: [ALDER_SUGGESTION] }));

  expect(await screen.findByText("Did you mean")).toBeOnTheScreen();
  expect(screen.queryByLabelText("Year built")).not.toBeOnTheScreen();
});

test("asks for the missing parts of an address that cannot be located", async () => {
  await submitAddress(createMissHandler({ locatedAddress: null, suggestions: [] }));

  expect(await screen.findByText(/house number, street and ZIP code/)).toBeOnTheScreen();
});

test("retries a lookup that failed for lack of a connection", async () => {
  const server = await submitAddress(() => {
    throw new FakeNetworkError();
  });
  await screen.findByText("Needs a connection to look up your home");
  server.on("GET /lookup", () => ALDER_RECORD);

  await pressButton("Retry");

  expect(await screen.findByText("From public records")).toBeOnTheScreen();
});
