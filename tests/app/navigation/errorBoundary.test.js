import { act, screen } from "@testing-library/react-native";
import { getInitialURL } from "expo-linking";
import { AppearanceScreen } from "../../../src/screens/account/AppearanceScreen";
import { createEntry } from "../../../src/store/record/recordWrites";
import { selectUnsyncedCount } from "../../../src/store/syncQueue/syncSelectors";
import { pressButton, renderOwnerApp } from "../../support/renderApp";

jest.mock("../../../src/screens/account/AppearanceScreen");

beforeEach(() => {
  getInitialURL.mockResolvedValue(null);
  // React logs the error that the boundary catches.
  jest.spyOn(console, "error").mockReturnValue();
  AppearanceScreen.mockImplementation(() => {
    throw new Error("Simulated render error");
  });
});

test("keeps the sync queue when a screen crashes and the app is reopened", async () => {
  const { store, navigate, setOnline } = await renderOwnerApp();
  await setOnline(false);
  const entry = { type: "note", date: "2020-05-01", description: "Valve is behind the dryer" };
  await act(() => store.dispatch(createEntry(entry)));

  await navigate("Appearance");
  await pressButton("Reopen Homestamp");

  expect(await screen.findByRole("tab", { name: "Home" })).toBeOnTheScreen();
  expect(selectUnsyncedCount(store.getState())).toBe(1);
});

test("does not reopen the launch link whose screen crashed", async () => {
  const { navigate } = await renderOwnerApp();
  // The phone returns the same launch URL for the life of the process.
  getInitialURL.mockResolvedValue("homestamp://account/appearance");
  await navigate("Appearance");

  await pressButton("Reopen Homestamp");

  expect(await screen.findByRole("tab", { name: "Home" })).toBeOnTheScreen();
});
