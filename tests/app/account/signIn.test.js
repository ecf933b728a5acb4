import { screen } from "@testing-library/react-native";
import { FakeApiError } from "../../support/fakeServer";
import { fillField, pressButton, renderApp } from "../../support/renderApp";

async function submitSignIn(email) {
  await fillField("E-mail", email);
  await fillField("Password", "correct horse");
  await pressButton("Sign in");
}

test.each([
  [401, "wrong_credentials", "The e-mail or password is wrong."],
  [429, "rate_limited", "Too many tries. Wait a few minutes, then try again."],
])("explains a %i %s reply", async (status, code, expectedText) => {
  const { server } = await renderApp({ route: ["SignIn"] });
  server.on("POST /auth/login", () => {
    throw new FakeApiError(status, code);
  });

  await submitSignIn("dana@example.com");

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test("sends no request for a malformed e-mail address", async () => {
  const { server } = await renderApp({ route: ["SignIn"] });

  await submitSignIn("dana@example");

  expect(await screen.findByText(/Enter an address such as/)).toBeOnTheScreen();
  expect(server.listRequests("POST /auth/login")).toEqual([]);
});

test("stores the token in the token storage", async () => {
  const { server, services } = await renderApp({ route: ["SignIn"] });
  const session = server.addUser();
  server.on("POST /auth/login", () => session);

  await submitSignIn(" Dana@Example.com ");

  await screen.findByRole("button", { name: "Account" });
  expect(await services.tokenStorage.getToken()).toBe(session.token);
});
