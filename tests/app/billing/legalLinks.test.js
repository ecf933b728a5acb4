import { fireEvent, screen } from "@testing-library/react-native";
import { openURL } from "expo-linking";

import { renderOwnerApp } from "../../support/renderApp";

const PURCHASE_ROUTE = ["Purchase", { reason: "plan" }];

test.each([
  ["Terms of use", PURCHASE_ROUTE, "terms"],
  ["Privacy policy", PURCHASE_ROUTE, "privacy"],
  ["Privacy policy", ["Account"], "privacy"],
])("%s on %j opens the operator's page", async (name, route, page) => {
  const { services } = await renderOwnerApp({ route });

  fireEvent.press(await screen.findByRole("link", { name }));

  expect(openURL).toHaveBeenLastCalledWith(services.legalUrls[page]);
});

test("says so when the phone cannot open the page", async () => {
  await renderOwnerApp({ route: ["Account"] });
  openURL.mockRejectedValueOnce(new Error("no activity handles the intent"));

  fireEvent.press(await screen.findByRole("link", { name: "Terms of use" }));

  expect(await screen.findByText("This device has no app for that.")).toBeOnTheScreen();
});
