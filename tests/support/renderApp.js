import { useNavigation } from "@react-navigation/native";
import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { createRef, useImperativeHandle } from "react";
import { createApp } from "../../src/createApp";
import { selectRecordStatus } from "../../src/store/record/recordSelectors";
import { selectSessionStatus } from "../../src/store/session/sessionSlice";
import { startSession } from "../../src/store/session/sessionThunks";
import { createFakeServer } from "./fakeServer";
import { createFakeServices } from "./fakeServices";

const runningStores = new Set();

function closeApp(store) {
  store.close();
  runningStores.delete(store);
}

afterEach(() => runningStores.forEach(closeApp));

function NavigationProbe({ ref }) {
  const navigation = useNavigation();
  useImperativeHandle(ref, () => navigation, [navigation]);
  return null;
}

async function signIn(store, session) {
  await waitFor(() => expect(selectSessionStatus(store.getState())).not.toBe("restoring"));
  await store.dispatch(startSession(session));
  if (session.user.role === "owner") {
    await waitFor(() => expect(selectRecordStatus(store.getState())).not.toBe("loading"));
  }
}

/**
 * Renders the whole app against a fake server and fake device services.
 * @param [options.session] `{token, user}` from `server.addUser()`; without it the app is signed out
 * @param [options.route] `[name, params]` of a screen to open
 */
export async function renderApp({
  server = createFakeServer(),
  services = createFakeServices(server),
  session,
  route,
} = {}) {
  const { App, store } = createApp(services);
  runningStores.add(store);
  if (session) {
    await signIn(store, session);
  }

  const navigationRef = createRef();
  const { unmount } = render(
    <App>
      <NavigationProbe ref={navigationRef} />
    </App>,
  );
  await waitFor(() => expect(navigationRef.current?.isReady()).toBe(true));

  const navigate = (...args) => act(async () => navigationRef.current.navigate(...args));
  if (route) {
    await navigate(...route);
  }

  /** Closes the app and launches it again with the same storage. */
  function restart() {
    unmount();
    closeApp(store);
    return renderApp({ server, services });
  }

  return {
    server,
    services,
    store,
    navigate,
    restart,
    setOnline: (isOnline) => act(async () => services.connectivity.emit(isOnline)),
  };
}

/**
 * Renders the app for a signed-in owner with one home.
 * @param [options.arrange] called with `{server, services, user, home}` before the launch
 */
export async function renderOwnerApp({ user, home: homeValues, arrange, route } = {}) {
  const server = createFakeServer();
  const services = createFakeServices(server);
  const session = server.addUser(user);
  const home = server.addHome(session.user, homeValues);
  arrange?.({ server, services, user: session.user, home });
  return { ...(await renderApp({ server, services, session, route })), user: session.user, home };
}

export async function pressButton(name) {
  const button = await screen.findByRole("button", { name });
  // The handler's promise is not returned: it may be waiting for the answer to a dialog.
  await act(async () => {
    fireEvent.press(button);
  });
}

export async function fillField(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}
