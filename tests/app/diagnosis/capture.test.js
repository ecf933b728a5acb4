import { describeHazard } from "@homestamp/domain/hazards/advice";
import { screen } from "@testing-library/react-native";
import { openURL } from "expo-linking";

import { FakeApiError, FakeNetworkError } from "../../support/fakeServer";
import { closeKeyboard, openKeyboard } from "../../support/keyboard";
import { fillField, pressButton, renderOwnerApp } from "../../support/renderApp";
import { buildDiagnosis } from "./diagnosisFixtures";

const TEXT_LABEL = "What did you notice? (optional)";
const ROUTE = "POST /diagnoses";

function renderDiagnoseTab(user) {
  return renderOwnerApp({
    user,
    route: ["Tabs", { screen: "Diagnose" }],
    arrange: ({ server }) => server.on(ROUTE, ({ body }) => buildDiagnosis(body)),
  });
}

async function submitProblem(text = "The sink is slow") {
  await fillField(TEXT_LABEL, text);
  await pressButton("Diagnose");
}

function failRequests(server, error) {
  return server.on(ROUTE, () => Promise.reject(error));
}

function listSentIds(server) {
  return server.listRequests(ROUTE).map(({ body }) => body.id);
}

afterEach(closeKeyboard);

test.each([
  [{ freeDiagnosesUsed: 2 }, "3 free left"],
  [{ freeDiagnosesUsed: 5, diagnosisCredits: 2 }, "2 paid left"],
  [{ plan: "plus" }, "Plus"],
])("shows the quota of %j as %s", async (user, expectedText) => {
  await renderDiagnoseTab(user);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

describe("submitting", () => {
  test("needs a photo or a description", async () => {
    await renderDiagnoseTab();

    await submitProblem("  ");

    expect(await screen.findByText("Add a photo or describe the problem.")).toBeOnTheScreen();
  });

  test("uploads the photo and sends its id", async () => {
    const { server } = await renderDiagnoseTab();
    await pressButton("Library");
    await screen.findByRole("button", { name: /^Remove photo/ });

    await pressButton("Diagnose");
    await screen.findByText("Clogged drain");

    const [upload] = server.listRequests("POST /photos");
    expect(server.listRequests(ROUTE)[0].body.photoIds).toEqual([upload.body.id]);
  });

  test("times out after 30 s", async () => {
    const { services } = await renderOwnerApp({
      route: ["Tabs", { screen: "Diagnose" }],
      arrange: (app) => jest.spyOn(app.services, "httpAdapter"),
    });

    await submitProblem();

    expect(services.httpAdapter).toHaveBeenCalledWith(
      expect.objectContaining({ url: "/diagnoses", timeout: 30_000 }),
    );
  });

  test("keeps the description when no reply arrives", async () => {
    const { server } = await renderDiagnoseTab();
    failRequests(server, new FakeNetworkError());

    await submitProblem();

    expect(await screen.findByText("Couldn't diagnose—try again")).toBeOnTheScreen();
    expect(screen.getByLabelText(TEXT_LABEL)).toHaveDisplayValue("The sink is slow");
  });

  test("reuses the id when the lost reply had used the last free diagnosis", async () => {
    const { server, user } = await renderDiagnoseTab({ freeDiagnosesUsed: 4 });
    const restoreServer = failRequests(server, new FakeNetworkError());
    await fillField(TEXT_LABEL, "The sink is slow");
    server.on("GET /me", () => ({ ...user, freeDiagnosesUsed: 5 }));
    await pressButton("Diagnose");
    await screen.findByText("0 free left");
    restoreServer();

    await pressButton("Diagnose");
    await screen.findByText("Clogged drain");

    const [firstId, secondId] = listSentIds(server);
    expect(secondId).toBe(firstId);
  });

  test("uses a new id for the next problem", async () => {
    const { server } = await renderDiagnoseTab();
    await submitProblem();
    await pressButton("Back");

    await submitProblem("The tub is slow");
    await screen.findByText("Clogged drain");

    expect(new Set(listSentIds(server)).size).toBe(2);
  });

  test("opens the purchase sheet without a request when nothing is left", async () => {
    const { server } = await renderDiagnoseTab({ freeDiagnosesUsed: 5 });

    await submitProblem();

    expect(await screen.findByText("You've used your 5 free diagnoses")).toBeOnTheScreen();
    expect(listSentIds(server)).toEqual([]);
  });

  test("shows the hazards of a 402 on the purchase sheet", async () => {
    const { server } = await renderDiagnoseTab();
    const hazard = describeHazard("gas_leak");
    const error = Object.assign(new FakeApiError(402, "payment_required"), {
      details: { hazards: [hazard] },
    });
    failRequests(server, error);

    await submitProblem();

    expect(await screen.findByText(hazard.advice)).toBeOnTheScreen();
  });
});

describe("typing", () => {
  test("a hazard shows the stop banner with no diagnosis left", async () => {
    await renderDiagnoseTab({ freeDiagnosesUsed: 5 });

    await fillField(TEXT_LABEL, "I smell gas");

    expect(screen.getByText("Stop and call a pro")).toBeOnTheScreen();
  });

  test("a negated hazard shows no banner", async () => {
    await renderDiagnoseTab();

    await fillField(TEXT_LABEL, "The furnace is off but there is no gas smell");

    expect(screen.queryByText("Stop and call a pro")).toBeNull();
  });

  test("a hazard offers to call 911", async () => {
    await renderDiagnoseTab();
    await fillField(TEXT_LABEL, "I smell gas");

    await pressButton("Call 911");

    expect(openURL).toHaveBeenCalledWith("tel:911");
  });

  test("a hazard keeps a warning above the open keyboard", async () => {
    await renderDiagnoseTab();
    await fillField(TEXT_LABEL, "I smell gas");

    await openKeyboard();

    expect(screen.getByText(/^Possible gas leak\. /)).toBeOnTheScreen();
  });
});
