import { screen } from "@testing-library/react-native";
import { fillField, pressButton, renderOwnerApp } from "../../support/renderApp";
import { expireSession, signIn } from "./support/sessionActions";

const TYPED_TEXT = "Valve is behind the dryer";

async function renderExpiredForm() {
  const app = await renderOwnerApp({ route: ["EntryForm"] });
  await fillField("What was it for?", TYPED_TEXT);
  await expireSession(app);
  return app;
}

function queryCoveredText() {
  return screen.queryByDisplayValue(TYPED_TEXT, { includeHiddenElements: true });
}

test("asks for a sign-in with the same address and hides the open form", async () => {
  const { user } = await renderExpiredForm();

  expect(screen.getByLabelText("E-mail")).toHaveDisplayValue(user.email);
  expect(screen.queryByDisplayValue(TYPED_TEXT)).toBeNull();
});

test("returns the same user to the form with its text", async () => {
  const { server, user } = await renderExpiredForm();

  await signIn(server, server.addSession(user));

  expect(await screen.findByDisplayValue(TYPED_TEXT)).toBeOnTheScreen();
});

test("discards the form when another user signs in", async () => {
  const { server } = await renderExpiredForm();
  const otherSession = server.addUser({ email: "lee@example.com" });
  server.addHome(otherSession.user, { address: "9 Pine Road, Bend, OR 97701" });

  await signIn(server, otherSession);

  await screen.findByRole("tab", { name: "Home" });
  expect(queryCoveredText()).toBeNull();
});

test("discards the form on Switch account", async () => {
  await renderExpiredForm();

  await pressButton("Switch account");

  await screen.findByLabelText("Home address");
  expect(queryCoveredText()).toBeNull();
});

test("closes an open dialog when another user signs in", async () => {
  const app = await renderOwnerApp({ route: ["EntryForm"] });
  await fillField("What was it for?", TYPED_TEXT);
  await pressButton("Back");
  await screen.findByText("Keep editing");
  await expireSession(app);

  await signIn(app.server, app.server.addUser({ email: "lee@example.com" }));

  await screen.findByLabelText("Home address");
  expect(screen.queryByText("Keep editing", { includeHiddenElements: true })).toBeNull();
});

test("still asks for a sign-in after an offline restart", async () => {
  const app = await renderOwnerApp();
  await expireSession(app);
  await app.setOnline(false);

  await app.restart();

  expect(await screen.findByText(/Your session ended/)).toBeOnTheScreen();
});
