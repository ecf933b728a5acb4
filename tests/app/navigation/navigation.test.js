import { act, screen } from "@testing-library/react-native";
import { getInitialURL } from "expo-linking";
import { createFakeServer } from "../../support/fakeServer";
import { pressButton, renderApp, renderOwnerApp } from "../../support/renderApp";

const findHeading = (name) => screen.findByRole("heading", { name });

test("starts an owner who has no home at address entry", async () => {
  const server = createFakeServer();

  await renderApp({ server, session: server.addUser() });

  expect(await screen.findByLabelText("Home address")).toBeOnTheScreen();
});

test("opens a link from a cold start", async () => {
  const { restart } = await renderOwnerApp();
  getInitialURL.mockResolvedValueOnce("homestamp://account/appearance");

  await restart();

  expect(await findHeading("Appearance")).toBeOnTheScreen();
});

test("goes back from a linked screen to the tabs", async () => {
  getInitialURL.mockResolvedValueOnce("homestamp://account/appearance");
  await renderOwnerApp();

  await pressButton("Back");

  expect(await screen.findByRole("tab", { name: "Home", selected: true })).toBeOnTheScreen();
});

test("does not open an account link for a guest", async () => {
  getInitialURL.mockResolvedValueOnce("homestamp://account/delete");

  await renderApp();

  expect(await screen.findByLabelText("Home address")).toBeOnTheScreen();
});

test("opens the path of the reminder that launched the app", async () => {
  await renderOwnerApp({
    arrange: ({ services }) => services.reminders.takeLaunchPath.mockReturnValueOnce("account"),
  });

  expect(await findHeading("Account")).toBeOnTheScreen();
});

test("opens the path of a reminder while the app is running", async () => {
  const { services } = await renderOwnerApp();

  await act(async () => services.reminders.open("account"));

  expect(await findHeading("Account")).toBeOnTheScreen();
});
