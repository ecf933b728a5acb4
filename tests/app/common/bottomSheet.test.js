import { isHiddenFromAccessibility, render, screen } from "@testing-library/react-native";
import { BackHandler } from "react-native";
import { PaperProvider } from "react-native-paper";
import { BottomSheet } from "../../../src/components/common";
import { pressButton, renderOwnerApp } from "../../support/renderApp";

test("Android back closes the sheet and not the screen below it", () => {
  const addListener = jest.spyOn(BackHandler, "addEventListener");
  const onClose = jest.fn();
  render(<BottomSheet visible title="Filter" onClose={onClose} />, { wrapper: PaperProvider });
  const [, handleBackPress] = addListener.mock.lastCall;

  const isHandled = handleBackPress();

  expect(onClose).toHaveBeenCalledTimes(1);
  expect(isHandled).toBe(true);
});

test("an open sheet hides the screen below it from screen readers", async () => {
  await renderOwnerApp({ route: ["Tabs", { screen: "Systems" }] });
  const tab = await screen.findByRole("tab", { name: "Systems" });

  await pressButton("Add a system or appliance");

  expect(isHiddenFromAccessibility(tab)).toBe(true);
});
