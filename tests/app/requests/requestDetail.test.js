import { describeHazard } from "@homestamp/domain/hazards/advice";
import { act, screen } from "@testing-library/react-native";
import { openURL } from "expo-linking";
import { FakeApiError } from "../../support/fakeServer";
import { pressButton, renderOwnerApp } from "../../support/renderApp";
import { buildRequest, JOB, QUOTE, REQUEST_ROUTE } from "./requestFixtures";

function renderDetail(fields) {
  return renderOwnerApp({
    arrange: ({ server }) => server.on("GET /requests/:id", () => buildRequest(fields)),
    route: REQUEST_ROUTE,
  });
}

async function acceptQuote() {
  await pressButton("Accept quote from Riverside Plumbing");
  await pressButton("Accept");
}

test("marks a quote above the fair range", async () => {
  await renderDetail({ status: "quoted", quotes: [{ ...QUOTE, amountCents: 36_000 }] });

  expect(await screen.findByText("Above fair range")).toBeOnTheScreen();
});

test("accepts the version of the quote that it shows", async () => {
  const { server } = await renderDetail({ status: "quoted", quotes: [QUOTE] });
  server.on("POST /quotes/:id/accept", () => buildRequest());

  await acceptQuote();

  expect(server.listRequests("POST /quotes/:id/accept")[0].body).toEqual({ version: 2 });
});

test("explains a revision and shows the new price", async () => {
  const { server } = await renderDetail({ status: "quoted", quotes: [QUOTE] });
  await screen.findByText("$185");
  const quotes = [{ ...QUOTE, amountCents: 25_000, version: 3 }];
  server.on("GET /requests/:id", () => buildRequest({ status: "quoted", quotes }));
  server.on("POST /quotes/:id/accept", () =>
    Promise.reject(new FakeApiError(409, "quote_revised")),
  );

  await acceptQuote();

  expect(await screen.findByText(/just changed this quote/)).toBeOnTheScreen();
  expect(await screen.findByText("$250")).toBeOnTheScreen();
});

test.each([
  ["open", 1],
  ["cancelled", 0],
])("with a hazard and the status %s shows %i stop banners", async (status, expectedCount) => {
  const snapshot = { ...buildRequest().snapshot, hazards: [describeHazard("gas_leak")] };

  await renderDetail({ status, cancelReason: "owner", snapshot });
  await screen.findByText("What was sent");

  expect(screen.queryAllByText("Stop and call a pro")).toHaveLength(expectedCount);
});

test.each([
  ["Yes, cancel", 1],
  ["Keep it", 0],
])("answering %j to Cancel request sends %i cancellations", async (answer, expectedCount) => {
  const { server } = await renderDetail();
  server.on("POST /requests/:id/cancel", () => buildRequest());

  await pressButton("Cancel request");
  await pressButton(answer);

  expect(server.listRequests("POST /requests/:id/cancel")).toHaveLength(expectedCount);
});

test("calls the pro of a scheduled job", async () => {
  await renderDetail({ status: "accepted", job: JOB });

  await pressButton("Call (503) 555-0142");

  expect(openURL).toHaveBeenCalledWith("tel:+15035550142");
});

test("downloads the entry of a job that was completed in the meantime", async () => {
  const { server, services, home } = await renderDetail({ status: "accepted", job: JOB });
  await screen.findByText(/Agree on a time/);
  const entry = server.addEntry(home, { type: "pro_job", source: "pro" });
  const job = { ...JOB, entryId: entry.id, finalCostCents: 18_500, completedOn: "2026-01-05" };
  server.on("GET /requests/:id", () => buildRequest({ status: "completed", job }));

  await act(async () => services.appState.emit(true));

  expect(await screen.findByRole("button", { name: "View entry" })).toBeOnTheScreen();
});

test("tells a buyer that the previous owner booked the job", async () => {
  await renderDetail({ status: "accepted", job: JOB, isInherited: true, pros: [] });

  expect(await screen.findByText(/previous owner booked this job/)).toBeOnTheScreen();
});
