import { act, screen } from "@testing-library/react-native";
import { getInitialURL } from "expo-linking";
import { signOut, startSession } from "../../../src/store/session/sessionThunks";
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

describe("a link opened while signed out", () => {
  async function openLinkAndSignIn(url) {
    getInitialURL.mockResolvedValueOnce(url);
    const { server, store } = await renderApp();
    const session = server.addUser();
    server.addHome(session.user);
    const signIn = () => act(() => store.dispatch(startSession(server.addSession(session.user))));
    await signIn();
    return { store, signIn };
  }

  test("opens after sign-in", async () => {
    await openLinkAndSignIn("homestamp://account/appearance");

    expect(await findHeading("Appearance")).toBeOnTheScreen();
  });

  test("does not open again after a second sign-in", async () => {
    const { store, signIn } = await openLinkAndSignIn("homestamp://account/appearance");
    await findHeading("Appearance");
    await act(() => store.dispatch(signOut()));

    await signIn();

    expect(await screen.findByRole("tab", { name: "Home", selected: true })).toBeOnTheScreen();
  });
});

test("opens the emergency page for a guest", async () => {
  getInitialURL.mockResolvedValueOnce("homestamp://emergency");

  await renderApp();

  expect(await screen.findByRole("button", { name: "Call 911" })).toBeOnTheScreen();
});

describe("an owner who has no home", () => {
  function renderWithoutHome(url) {
    getInitialURL.mockResolvedValueOnce(url);
    const server = createFakeServer();
    return renderApp({ server, session: server.addUser() });
  }

  test("stays at address entry when a link needs a home", async () => {
    await renderWithoutHome("homestamp://export");

    expect(await screen.findByLabelText("Home address")).toBeOnTheScreen();
  });

  test("reads a guide without the actions that need a home", async () => {
    await renderWithoutHome("homestamp://guides/drain_clogged");

    expect(await screen.findByText("Always free")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /Mark done|Get a pro/ })).toBeNull();
  });
});
