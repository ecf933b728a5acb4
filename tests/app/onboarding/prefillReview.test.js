import { screen } from "@testing-library/react-native";
import { fillField, pressButton } from "../../support/renderApp";
import { renderPrefillReview } from "./alderStreet";

const LAST_YEAR = String(new Date().getFullYear() - 1);

test("names the source and marks sample data", async () => {
  await renderPrefillReview();

  expect(await screen.findByText("Source: Sample County Assessor.")).toBeOnTheScreen();
  expect(screen.getByText("Sample data")).toBeOnTheScreen();
});

test("raises the score when a fact is added", async () => {
  await renderPrefillReview();
  await screen.findByLabelText("Home Score 16 of 100");

  await fillField("Roof year", LAST_YEAR);

  expect(await screen.findByLabelText("Home Score 25 of 100")).toBeOnTheScreen();
});

test("gives no points for a year that is out of range", async () => {
  await renderPrefillReview();

  await fillField("Roof year", "19");

  expect(screen.getByLabelText("Home Score 16 of 100")).toBeOnTheScreen();
});

test("does not continue while a fact is invalid", async () => {
  await renderPrefillReview();
  await fillField("Bedrooms", "2.5");

  await pressButton("Continue");

  expect(await screen.findByText("Enter a whole number.")).toBeOnTheScreen();
  expect(screen.queryByLabelText("E-mail")).not.toBeOnTheScreen();
});

test("keeps an edited draft across a restart", async () => {
  const { restart } = await renderPrefillReview();
  await fillField("Square feet", "2,100");

  await restart();
  await pressButton(/418 Alder Street/);

  expect(await screen.findByLabelText("Square feet")).toHaveDisplayValue("2,100");
});
