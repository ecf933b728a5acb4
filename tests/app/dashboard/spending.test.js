import { screen } from "@testing-library/react-native";
import { pressButton, renderOwnerApp } from "../../support/renderApp";
import { fixDateForEachTest } from "./support";

fixDateForEachTest();

function renderSpending() {
  return renderOwnerApp({
    route: ["Spending"],
    arrange({ server, home }) {
      const { id: systemId } = server.addSystem(home);
      server.addEntry(home, {
        description: "Flashing",
        date: "2025-04-01",
        costCents: 74000,
        systemId,
      });
      server.addEntry(home, {
        description: "Shingles",
        date: "2026-04-01",
        costCents: 36000,
        systemId,
      });
      server.addEntry(home, { description: "Paint", date: "2026-07-01", costCents: 4050 });
    },
  });
}

test("totals every year at first", async () => {
  await renderSpending();

  expect(await screen.findByText("$1,140.50")).toBeOnTheScreen();
});

test("a year and a system lead to only their entries", async () => {
  await renderSpending();

  await pressButton("2026: $400.50");
  await pressButton("Roof");

  expect(await screen.findByText("Shingles")).toBeOnTheScreen();
  expect(screen.queryByText(/^(Flashing|Paint)$/)).toBeNull();
});

test("without costs it offers to snap a receipt", async () => {
  await renderOwnerApp({ route: ["Spending"] });

  expect(await screen.findByText("No costs yet")).toBeOnTheScreen();
});
