import { act, screen } from "@testing-library/react-native";
import { fillField, pressButton } from "../../../support/renderApp";

/** Revokes the token and returns the app to the foreground, where its next request gets a 401. */
export async function expireSession({ server, services }) {
  server.revokeToken(await services.tokenStorage.getToken());
  await act(async () => services.appState.emit(true));
  await screen.findByText(/Your session ended/);
}

/** Submits the sign-in form, to which the server answers with `session`. */
export async function signIn(server, session) {
  server.on("POST /auth/login", () => session);
  await fillField("Password", "correct horse");
  await pressButton("Sign in");
}
