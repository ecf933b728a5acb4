import { screen } from "@testing-library/react-native";
import { fillField, pressButton, renderOwnerApp } from "../../support/renderApp";
import { fixDateForEachTest, pickOption, TODAY, waitForRows } from "./support";

const WATER_HEATER = {
  kind: "water_heater",
  subtype: "gas_tank",
  label: "Water heater",
  installYear: 2018,
  expectedLifeYears: 10,
  brand: "Rheem",
  serialNumber: "Q141812345",
};

fixDateForEachTest();

async function renderWaterHeater(routeName, arrangeMore) {
  let system;
  const app = await renderOwnerApp({
    arrange({ server, home }) {
      system = server.addSystem(home, WATER_HEATER);
      arrangeMore?.({ server, home, system });
    },
  });
  await app.navigate(routeName, { screen: "Systems", systemId: system.id });
  return app;
}

test("a system's card states its age, health and forecast", async () => {
  await renderWaterHeater("Tabs");

  const card = await screen.findByRole("button", { name: /9 of 10 years/ });

  expect(card).toHaveTextContent(/Replace soon.*Plan for 2028/);
});

test("each bar of the ten-year chart has a text equivalent", async () => {
  await renderWaterHeater("Tabs");

  expect(await screen.findByLabelText("2028: about $1,850 for water heater")).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/nothing expected/)).toHaveLength(9);
});

test("picking a type fills in its name and expected life", async () => {
  const { server } = await renderOwnerApp({ route: ["SystemForm"] });

  await pickOption("Category", "Plumbing");
  await pickOption("Type", "Sump pump");
  await pressButton("Save system");

  await waitForRows(server, "systems", [
    { kind: "plumbing", label: "Sump pump", expectedLifeYears: 8 },
  ]);
});

test("picking a type keeps a name that the owner typed", async () => {
  await renderOwnerApp({ route: ["SystemForm"] });

  await fillField("Name", "Upstairs AC");
  await pickOption("Type", "Central air conditioner");

  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Upstairs AC");
});

test("a future install year is refused beside the field", async () => {
  await renderWaterHeater("SystemForm");

  await fillField("Year installed", "2031");
  await pressButton("Save system");

  expect(await screen.findByText("Enter a year from 1600 to 2027.")).toBeOnTheScreen();
});

test("tagging an appliance creates its system and a linked entry that wins the day", async () => {
  const { server, services } = await renderOwnerApp({
    route: ["TagAppliance", { subtype: "dryer" }],
  });

  await pressButton("Save appliance");

  await waitForRows(server, "entries", [{ type: "appliance", winDate: TODAY }]);
  const [{ systemId }] = server.database.list("entries");
  expect(server.database.list("systems")).toMatchObject([{ id: systemId, label: "Dryer" }]);
  expect(services.haptics.notifyStreak).toHaveBeenCalledTimes(1);
});

test("tagging an existing system's label adds no second system", async () => {
  const { server } = await renderWaterHeater("TagAppliance");

  await fillField("Model", " XG50T06 ");
  await pressButton("Save appliance");

  await waitForRows(server, "systems", [{ ...WATER_HEATER, model: "XG50T06" }]);
});

test("Replaced restarts the age and keeps the old unit's details in the entry", async () => {
  const { server } = await renderWaterHeater("SystemReplacement");

  await pressButton("Save replacement");

  const description =
    "Replaced water heater\nThe old one: Rheem, serial number Q141812345, installed 2018";
  await waitForRows(server, "entries", [{ type: "repair", description }]);
  await waitForRows(server, "systems", [{ installYear: 2027, brand: null, serialNumber: null }]);
});

test("replacing with another type takes that type's expected life", async () => {
  const { server } = await renderWaterHeater("SystemReplacement");

  await pickOption("Type", "Tankless water heater");
  await pressButton("Save replacement");

  await waitForRows(server, "systems", [{ subtype: "tankless", expectedLifeYears: 20 }]);
});

test("removing a system archives its tasks and keeps its entries", async () => {
  const { server } = await renderWaterHeater("SystemDetail", ({ server, home, system }) => {
    server.addTask(home, { systemId: system.id, dueOn: "2027-03-01" });
    server.addEntry(home, { systemId: system.id, date: "2026-03-01" });
  });

  await pressButton("Remove this system");
  await pressButton("Remove");

  await waitForRows(server, "systems", [{ isArchived: true }]);
  await waitForRows(server, "tasks", [{ isArchived: true }]);
  await waitForRows(server, "entries", [{ deletedAt: null }]);
});
