import { screen } from "@testing-library/react-native";
import { createEntry } from "../../../src/store/record/recordWrites";
import { FakeApiError } from "../../support/fakeServer";
import { fillField, pressButton, renderOwnerApp } from "../../support/renderApp";

test("signs out at once when everything has synced", async () => {
  await renderOwnerApp({ route: ["Account"] });

  await pressButton("Sign out");

  expect(await screen.findByLabelText("Home address")).toBeOnTheScreen();
});
