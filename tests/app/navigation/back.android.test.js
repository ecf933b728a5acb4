import { act, screen } from "@testing-library/react-native";
import { BackHandler, DeviceEventEmitter } from "react-native";
import { fillField, pressButton, renderOwnerApp } from "../../support/renderApp";
import { expireSession, signIn } from "./support/sessionActions";

const pressBack = () => act(async () => DeviceEventEmitter.emit("hardwareBackPress"));

afterEach(() => jest.restoreAllMocks());

test("closes the screen on top", async () => {
  await renderOwnerApp({ route: ["Appearance"] });

  await pressBack();

  expect(await screen.findByRole("tab", { name: "Home" })).toBeOnTheScreen();
});

test("leaves the app from the first tab", async () => {
  const exitApp = jest.spyOn(BackHandler, "exitApp").mockReturnValue();
  await renderOwnerApp();

  await pressBack();

  expect(exitApp).toHaveBeenCalledTimes(1);
});

test("closes a sheet and not the screen below it", async () => {
  await renderOwnerApp({ route: ["Tabs", { screen: "Systems" }] });
  await pressButton("Add a system or appliance");

  await pressBack();

  expect(screen.getByRole("tab", { name: "Systems", selected: true })).toBeOnTheScreen();
});

test("asks before discarding typed text", async () => {
  await renderOwnerApp({ route: ["EntryForm"] });
  await fillField("What was it for?", "New flapper");

  await pressBack();

  expect(await screen.findByRole("button", { name: "Keep editing" })).toBeOnTheScreen();
});

test("does not close a screen that the sign-in of an expired session covers", async () => {
  const app = await renderOwnerApp({ route: ["Appearance"] });
  await expireSession(app);

  await pressBack();
  await signIn(app.server, app.server.addSession(app.user));

  expect(await screen.findByRole("heading", { name: "Appearance" })).toBeOnTheScreen();
});
