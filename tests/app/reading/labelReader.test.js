import { screen } from "@testing-library/react-native";

import { fillField, pressButton, renderOwnerApp } from "../../support/renderApp";

const READING = {
  brand: "Whirlpool",
  model: "WDT730PAHZ0",
  serialNumber: "F82104537",
  manufactureYear: 2018,
  manufactureMonth: 5,
};

function openForm() {
  return renderOwnerApp({
    arrange: ({ server }) => server.on("POST /readings/label", () => READING),
    route: ["TagAppliance"],
  });
}

test("fills the brand, model and serial number", async () => {
  await openForm();

  await pressButton("Library");

  expect(await screen.findByDisplayValue("Whirlpool")).toBeOnTheScreen();
  expect(screen.getByLabelText("Model")).toHaveDisplayValue("WDT730PAHZ0");
  expect(screen.getByLabelText("Serial number")).toHaveDisplayValue("F82104537");
});

test("enters the manufacture year and says that the install year may be later", async () => {
  await openForm();

  await pressButton("Library");

  expect(await screen.findByText(/made in May 2018; change the year/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Year installed")).toHaveDisplayValue("2018");
});

test("keeps a typed install year", async () => {
  await openForm();
  await fillField("Year installed", "2020");

  await pressButton("Library");

  expect(await screen.findByText(/made in May 2018\./)).toBeOnTheScreen();
  expect(screen.getByLabelText("Year installed")).toHaveDisplayValue("2020");
});
