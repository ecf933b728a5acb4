import { describeHazard } from "@homestamp/domain/hazards/advice";
import { act, fireEvent, screen } from "@testing-library/react-native";

import { FakeApiError, FakeNetworkError } from "../../support/fakeServer";
import { fillField, pressButton, renderOwnerApp } from "../../support/renderApp";
import { buildDiagnosis, buildPendingDiagnosis } from "./diagnosisFixtures";

function renderDiagnosis(diagnosis) {
  return renderOwnerApp({
    route: ["Diagnosis", { diagnosisId: diagnosis.id }],
    arrange: ({ server }) => server.on("GET /diagnoses/:id", () => diagnosis),
  });
}

async function chooseOption(name) {
  const option = await screen.findByRole("radio", { name });
  await act(async () => fireEvent.press(option));
}

describe("a result", () => {
  test("shows the issue, part, confidence, price, urgency and safety note", async () => {
    const { issue, part, safetyNote } = buildDiagnosis();
    await renderDiagnosis(buildDiagnosis());

    for (const text of [issue, part, "High confidence", "$130–$335", "Fix this week", safetyNote]) {
      expect(await screen.findByText(text)).toBeOnTheScreen();
    }
  });

  test.each([
    [["text"], 1],
    [["photos"], 0],
  ])(
    "based on %j shows the note about unrecognized photos %i times",
    async (basedOn, expectedCount) => {
      await renderDiagnosis(buildDiagnosis({ basedOn, photoIds: ["photo"] }));
      await screen.findByText("Clogged drain");

      expect(screen.queryAllByText(/wasn't recognized from the photos/)).toHaveLength(
        expectedCount,
      );
    },
  );

  test("switches to another likely cause", async () => {
    const diagnosis = buildDiagnosis();
    const { server } = await renderDiagnosis(diagnosis);
    server.on("PATCH /diagnoses/:id", ({ body }) => ({ ...diagnosis, ...body, confidence: null }));

    await pressButton(/Not quite it/);
    await pressButton(/Blocked main sewer line/);

    expect(await screen.findByText("Your choice")).toBeOnTheScreen();
  });

  test("carries a reported hazard into the guide of a harmless issue", async () => {
    await renderDiagnosis(
      buildDiagnosis({ urgency: "hazard", hazards: [describeHazard("gas_leak")] }),
    );

    await pressButton("DIY guide");
    await screen.findByText("Pull the stopper");

    expect(screen.getByText("Stop and call a pro")).toBeOnTheScreen();
  });
});

describe("a question", () => {
  const ROUTE = "POST /diagnoses/:id/answers";

  test("is answered with one tap", async () => {
    const pending = buildPendingDiagnosis();
    const { server } = await renderDiagnosis(pending);
    server.on(ROUTE, () => buildDiagnosis({ id: pending.id, answerCount: 1 }));

    await chooseOption("Only one");

    expect(await screen.findByText("Clogged drain")).toBeOnTheScreen();
    expect(server.listRequests(ROUTE)[0].body).toEqual({ questionId: "drains", optionId: "one" });
  });

  test("is replaced when the server already has an answer to it", async () => {
    const pending = buildPendingDiagnosis();
    const { server } = await renderDiagnosis(pending);
    await screen.findByRole("radio", { name: "Several" });
    server.on("GET /diagnoses/:id", () => buildDiagnosis({ id: pending.id, answerCount: 1 }));
    server.on(ROUTE, () => Promise.reject(new FakeApiError(409, "question_not_open")));

    await chooseOption("Several");

    expect(await screen.findByText("Clogged drain")).toBeOnTheScreen();
  });

  test("stays open when the answer does not reach the server", async () => {
    const { server } = await renderDiagnosis(buildPendingDiagnosis());
    server.on(ROUTE, () => Promise.reject(new FakeNetworkError()));

    await chooseOption("Several");

    expect(await screen.findByText(/^Couldn't reach Homestamp/)).toBeOnTheScreen();
    expect(screen.getByRole("radio", { name: "Several" })).toBeEnabled();
  });
});

describe("a failure", () => {
  const failed = buildDiagnosis({
    status: "failed",
    failureReason: "undecided",
    photoIds: ["photo"],
  });

  test("is retried with the same id and photos and the new description", async () => {
    const { server } = await renderDiagnosis(failed);
    server.on("POST /diagnoses", ({ body }) => buildDiagnosis(body));

    await fillField("Where is it, and what does it do?", "The bathroom sink is slow");
    await pressButton("Try again");
    await screen.findByText("Clogged drain");

    const [{ body }] = server.listRequests("POST /diagnoses");
    expect(body).toMatchObject({
      id: failed.id,
      photoIds: ["photo"],
      text: "The bathroom sink is slow",
    });
  });

  test("links to the free guides", async () => {
    await renderDiagnosis(failed);
    await screen.findByText("Couldn't diagnose—try again");

    await pressButton(/^DIY guides/);

    expect(await screen.findByLabelText("Search guides")).toBeOnTheScreen();
  });
});

describe("the history", () => {
  function renderHistory(listPage) {
    return renderOwnerApp({
      route: ["DiagnosisHistory"],
      arrange: ({ server }) => server.on("GET /diagnoses", listPage),
    });
  }

  test("invites a first diagnosis when it is empty", async () => {
    await renderHistory(() => ({ items: [], nextCursor: null }));

    expect(await screen.findByRole("button", { name: "Diagnose a problem" })).toBeOnTheScreen();
  });

  test("loads older diagnoses", async () => {
    await renderHistory(({ params }) =>
      params.cursor
        ? { items: [buildPendingDiagnosis()], nextCursor: null }
        : { items: [buildDiagnosis()], nextCursor: "cursor" },
    );

    await pressButton("Show more");

    expect(await screen.findByText(/Needs an answer/)).toBeOnTheScreen();
  });
});
