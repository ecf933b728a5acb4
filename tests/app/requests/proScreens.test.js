import { screen } from "@testing-library/react-native";
import { openURL } from "expo-linking";
import { FakeApiError } from "../../support/fakeServer";
import { fillField, pressButton } from "../../support/renderApp";
import { buildRequest, JOB, PROFILE, QUOTE, renderProApp, REQUEST_ROUTE } from "./requestFixtures";

describe("inbox", () => {
  test.each([
    ["Set up your business", { profile: null }],
    ["Verify your e-mail", { user: { isEmailVerified: false } }],
    ["Your account is suspended", { profile: { ...PROFILE, isSuspended: true } }],
  ])("shows %j in place of the requests", async (expectedTitle, options) => {
    const { server } = await renderProApp(options);

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
    expect(server.listRequests("GET /pro/requests")).toEqual([]);
  });

  test("resumes a paused pro", async () => {
    const { server } = await renderProApp({ profile: { ...PROFILE, isAcceptingJobs: false } });

    await pressButton("Resume");

    expect(screen.queryByText("You aren't getting new requests.")).toBeNull();
    expect(server.listRequests("PUT /pro/profile")[0].body.isAcceptingJobs).toBe(true);
  });

  test("loads again on the return from a request", async () => {
    const { server } = await renderProApp();
    await pressButton(/^View and quote/);
    server.on("GET /pro/requests", () => ({ items: [], nextCursor: null }));

    await pressButton("Back");

    expect(await screen.findByText("No open requests")).toBeOnTheScreen();
  });
});

describe("quote form", () => {
  test("keeps the typed price when another quote was accepted first", async () => {
    const { server } = await renderProApp({ route: REQUEST_ROUTE });
    server.on("POST /quotes", () =>
      Promise.reject(new FakeApiError(409, "quote_already_accepted")),
    );
    await pressButton("Write a quote");
    await fillField("Total price", "185.50");

    await pressButton("Send quote");

    expect(await screen.findByText(/already been accepted/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Total price")).toHaveDisplayValue("185.50");
  });

  test("revises an existing quote", async () => {
    const request = buildRequest({ status: "quoted", stage: "quoted", quotes: [QUOTE] });
    const { server } = await renderProApp({ request, route: REQUEST_ROUTE });
    server.on("PATCH /quotes/:id", () => QUOTE);
    await pressButton("Revise quote");
    await fillField("Total price", "$1,284.50");

    await pressButton("Update quote");

    expect(server.listRequests("PATCH /quotes/:id")[0].body.amountCents).toBe(128_450);
  });
});

test.each([
  ["new", "Decline request", "Decline", "POST /requests/:id/decline"],
  ["quoted", "Withdraw quote", "Withdraw", "POST /requests/:id/decline"],
  ["scheduled", "Cancel job", "Yes, cancel", "POST /requests/:id/cancel"],
])("a %s request ends with %j", async (stage, buttonName, confirmLabel, expectedRoute) => {
  const request = buildRequest({ stage });
  const { server } = await renderProApp({ request, route: REQUEST_ROUTE });
  server.on(expectedRoute, () => request);

  await pressButton(buttonName);
  await pressButton(confirmLabel);

  expect(server.listRequests(expectedRoute)).toHaveLength(1);
});

test("opens a job's address in the phone's maps app", async () => {
  const contact = { address: "418 Alder St #2, Portland, OR 97214", phone: null, email: null };
  const request = buildRequest({ status: "accepted", stage: "scheduled", job: JOB, contact });
  await renderProApp({ request, route: REQUEST_ROUTE });

  await pressButton("Directions");

  expect(openURL).toHaveBeenCalledWith(
    expect.stringMatching(/^(maps|geo):.*=418%20Alder%20St%20%232%2C%20Portland/),
  );
});

describe("complete job", () => {
  async function openCompletionForm() {
    const request = buildRequest({ status: "accepted", stage: "scheduled", job: JOB });
    const app = await renderProApp({ request, route: REQUEST_ROUTE });
    app.server.on("POST /requests/:id/complete", () => request);
    await pressButton("Complete job");
    await fillField("Work done", "Replaced the trap");
    return app;
  }

  test("asks for the reason of a higher cost", async () => {
    const { server } = await openCompletionForm();
    await fillField("Final cost", "185.01");

    await pressButton("Add to the record");

    expect(await screen.findByText("Please fill this in.")).toBeOnTheScreen();
    expect(server.listRequests("POST /requests/:id/complete")).toEqual([]);
  });

  test("needs no reason once the cost is lowered again", async () => {
    const { server } = await openCompletionForm();
    await fillField("Final cost", "200");
    await fillField("Final cost", "180");

    await pressButton("Add to the record");

    expect(server.listRequests("POST /requests/:id/complete")[0].body).toEqual({
      finalCostCents: 18_000,
      workDone: "Replaced the trap",
      invoicePhotoId: null,
    });
  });
});
