import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { fillField, pressButton, renderOwnerApp } from "../../support/renderApp";

const LEAD_CAUTION = /^Homes built before 1978/;

function renderGuide(issueCode, options) {
  return renderOwnerApp({ route: ["Guide", { issueCode }], ...options });
}

async function markDone(server) {
  await pressButton("Mark done");
  await waitFor(() => expect(server.listRequests("POST /entries")).toHaveLength(1));
  return server.listRequests("POST /entries")[0].body;
}

describe("the guide library", () => {
  test("finds and opens a guide offline with no diagnosis left", async () => {
    const { setOnline } = await renderOwnerApp({
      user: { freeDiagnosesUsed: 5 },
      route: ["GuideLibrary"],
    });
    await setOnline(false);

    await fillField("Search guides", "clogged drain");
    await pressButton(/Clogged drain/);

    expect(await screen.findByText("Pull the stopper")).toBeOnTheScreen();
  });

  test("shows only the chosen category", async () => {
    await renderOwnerApp({ route: ["GuideLibrary"] });
    await fillField("Search guides", "clogged drain");

    await act(async () => fireEvent.press(screen.getByRole("radio", { name: "Electrical" })));

    expect(screen.getByText("No guide matches")).toBeOnTheScreen();
  });
});

describe("a guide", () => {
  test("for a hazard starts with the stop banner", async () => {
    await renderGuide("outlet_overheating");

    expect(await screen.findByText("Stop and call a pro")).toBeOnTheScreen();
  });

  test.each([
    [1977, 1],
    [1978, 0],
  ])(
    "for drywall in a home built in %i shows %i lead cautions",
    async (yearBuilt, expectedCount) => {
      await renderGuide("drywall_crack", { home: { yearBuilt } });
      await screen.findByText("Always free");

      expect(screen.queryAllByText(LEAD_CAUTION)).toHaveLength(expectedCount);
    },
  );

  test("lets a step be checked off", async () => {
    await renderGuide("drain_clogged");

    fireEvent.press(await screen.findByRole("checkbox", { name: /^Step 2/ }));

    expect(screen.getByRole("checkbox", { checked: true })).toHaveAccessibleName(/^Step 2/);
  });

  test("with an unknown code leads to the library", async () => {
    await renderGuide("unknown_code");

    expect(await screen.findByRole("button", { name: "Browse free guides" })).toBeOnTheScreen();
  });
});

describe("Mark done", () => {
  function renderWithSystem(issueCode, kind) {
    return renderGuide(issueCode, {
      arrange: ({ server, home }) => server.addSystem(home, { kind }),
    });
  }

  test("adds a repair to the only system of the issue's kind", async () => {
    const { server } = await renderWithSystem("drain_clogged", "plumbing");

    expect(await markDone(server)).toMatchObject({
      type: "repair",
      description: "Fixed: Clogged drain",
      systemId: server.database.list("systems")[0].id,
    });
  });

  test("does not guess which appliance was repaired", async () => {
    const { server } = await renderWithSystem("appliance_arcing", "appliance");

    expect((await markDone(server)).systemId).toBeNull();
  });

  test("does not record a hazard as fixed", async () => {
    const { server } = await renderGuide("outlet_overheating");

    expect((await markDone(server)).description).toMatch(/^Made safe: /);
  });
});

test("the emergency page opens the steps of one emergency", async () => {
  await renderOwnerApp({ route: ["Emergency"] });

  await pressButton(/You smell gas/);

  expect(screen.getByText("Make no spark")).toBeOnTheScreen();
});
