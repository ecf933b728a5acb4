import { screen } from "@testing-library/react-native";

import { FakeNetworkError } from "../../support/fakeServer";
import { fillField, pressButton, renderOwnerApp } from "../../support/renderApp";
import { buildDiagnosis, buildPendingDiagnosis } from "./diagnosisFixtures";

const LINK_NAME = /^We can miss hazards/;

test.each([
  ["a result with no hazard", buildDiagnosis(), "Clogged drain"],
  ["a question", buildPendingDiagnosis(), /^Question 1/],
  ["a failure", buildDiagnosis({ status: "failed", failureReason: "undecided" }), "Try again"],
])("%s opens emergency help in one press", async (_state, diagnosis, stateText) => {
  await renderOwnerApp({
    route: ["Diagnosis", { diagnosisId: diagnosis.id }],
    arrange: ({ server }) => server.on("GET /diagnoses/:id", () => diagnosis),
  });
  await screen.findByText(stateText);

  await pressButton(LINK_NAME);

  expect(await screen.findByText("You smell gas")).toBeOnTheScreen();
});

test("a diagnosis with no reply opens emergency help in one press", async () => {
  const { server } = await renderOwnerApp({ route: ["Tabs", { screen: "Diagnose" }] });
  server.on("POST /diagnoses", () => {
    throw new FakeNetworkError();
  });
  await fillField("What did you notice? (optional)", "The sink is slow");
  await pressButton("Diagnose");
  await screen.findByText("Couldn't diagnose—try again");

  await pressButton(LINK_NAME);

  expect(await screen.findByText("You smell gas")).toBeOnTheScreen();
});
