import { act, fireEvent, screen } from "@testing-library/react-native";
import { FakeApiError } from "../../support/fakeServer";
import { closeKeyboard, openKeyboard } from "../../support/keyboard";
import { fillField, pressButton, renderOwnerApp } from "../../support/renderApp";
import { buildRequest, createPage, RIVERSIDE } from "./requestFixtures";

afterEach(closeKeyboard);

async function renderForm({ pros = [RIVERSIDE] } = {}) {
  const rows = {};
  const app = await renderOwnerApp({
    home: { address: "418 Alder St, Portland, OR 97214", zip: "97214", state: "OR" },
    arrange({ server, home }) {
      rows.system = server.addSystem(home, { kind: "plumbing", label: "Plumbing" });
      const repair = { type: "repair", description: "Snaked the drain", costCents: 14_500 };
      rows.entry = server.addEntry(home, { ...repair, systemId: rows.system.id });
      server.on("POST /pro-matches", () => ({ ...createPage(pros), isPositionUsed: false }));
      server.on("POST /requests", () => buildRequest());
      server.on("GET /requests/:id", () => buildRequest());
    },
    route: ["RequestForm", { issueCode: "sink_drain_leak" }],
  });
  return { ...app, ...rows, getSentBody: () => app.server.listRequests("POST /requests")[0].body };
}

test("sends the previewed pros and related history in one press", async () => {
  const { system, entry, getSentBody } = await renderForm();

  await pressButton("Send to 1 pro");

  expect(await screen.findByText("Your request")).toBeOnTheScreen();
  expect(getSentBody()).toMatchObject({
    proIds: [RIVERSIDE.id],
    systemId: system.id,
    entryIds: [entry.id],
    sharesCosts: false,
    sharesPhotos: false,
  });
});

test("leaves out an entry that the owner unchecks", async () => {
  const { getSentBody } = await renderForm();
  await pressButton("Choose entries");
  await act(async () =>
    fireEvent.press(screen.getByRole("checkbox", { name: "Snaked the drain" })),
  );
  await pressButton("Done");

  await pressButton("Send to 1 pro");

  expect(getSentBody().entryIds).toEqual([]);
});

test("shares a summary without the street when no pro is in range", async () => {
  const { services } = await renderForm({ pros: [] });

  await pressButton("Share a summary");

  const [summary] = services.sharing.shareText.mock.calls[0];
  expect(summary).toContain("Snaked the drain");
  expect(summary).not.toContain("Alder");
});

test("matches by the home's address when location is denied", async () => {
  await renderForm();

  await pressButton("Use my location");

  expect(await screen.findByText(/matched by your home's address/)).toBeOnTheScreen();
});

test("keeps the warning of a typed hazard above the open keyboard", async () => {
  await renderForm();
  await openKeyboard();

  await fillField("Details (optional)", "I smell gas");

  expect(screen.getByText(/^Possible gas leak\. /)).toBeOnTheScreen();
});

test("shows the new pros when a previewed one became unavailable", async () => {
  const { server } = await renderForm();
  await screen.findByText(RIVERSIDE.businessName);
  server.on("POST /pro-matches", () => createPage([{ ...RIVERSIDE, businessName: "Tabor Pipe" }]));
  server.on("POST /requests", () => Promise.reject(new FakeApiError(409, "pros_changed")));

  await pressButton("Send to 1 pro");

  expect(await screen.findByText("Tabor Pipe")).toBeOnTheScreen();
  expect(screen.getByText(/just became unavailable/)).toBeOnTheScreen();
});
