import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { StatusBar } from "expo-status-bar";
import { createEntry } from "../../../src/store/record/recordWrites";
import { FakeApiError } from "../../support/fakeServer";
import { fillField, pressButton, renderOwnerApp } from "../../support/renderApp";

test("signs out at once when everything has synced", async () => {
  await renderOwnerApp({ route: ["Account"] });

  await pressButton("Sign out");

  expect(await screen.findByLabelText("Home address")).toBeOnTheScreen();
});

test("warns before a sign-out that would lose an unsynced entry", async () => {
  const { store, setOnline } = await renderOwnerApp({ route: ["Account"] });
  await setOnline(false);
  const entry = { type: "note", date: "2020-05-01", description: "Valve is behind the dryer" };
  await act(() => store.dispatch(createEntry(entry)));

  await pressButton("Sign out");

  expect(await screen.findByText("1 change hasn't synced")).toBeOnTheScreen();
  expect(screen.queryByLabelText("Home address")).not.toBeOnTheScreen();
});

test("uses a light status bar in the dark appearance", async () => {
  await renderOwnerApp({ route: ["Appearance"] });

  await act(async () => fireEvent.press(screen.getByRole("radio", { name: "Dark" })));

  expect(screen.UNSAFE_getByType(StatusBar).props.style).toBe("light");
});

test("asks for the password before changing a verified address", async () => {
  const { server } = await renderOwnerApp({ route: ["ChangeEmail"] });
  await fillField("New e-mail", "new@example.com");

  await pressButton("Save and send code");

  expect(await screen.findByText("Please fill this in.")).toBeOnTheScreen();
  expect(server.listRequests("PUT /me/email")).toEqual([]);
});

describe("Verify e-mail", () => {
  function renderVerifyEmail(createdAt) {
    return renderOwnerApp({
      user: { isEmailVerified: false, createdAt },
      arrange: ({ server }) => server.on("POST /auth/code/request", () => ({})),
      route: ["VerifyEmail"],
    });
  }

  test("mails a new code when the code from sign-up has expired", async () => {
    const { user } = await renderVerifyEmail("2020-01-01T00:00:00.000Z");

    expect(await screen.findByText(`Code sent to ${user.email}`)).toBeOnTheScreen();
  });

  test("keeps the code of a sign-up that just happened", async () => {
    const { server } = await renderVerifyEmail(new Date().toISOString());

    await screen.findByText("Check your e-mail");

    expect(server.listRequests("POST /auth/code/request")).toEqual([]);
  });
});

test("stays signed in when account deletion gets a wrong password", async () => {
  const { server, services } = await renderOwnerApp({ route: ["DeleteAccount"] });
  server.on("POST /me/deletion", () => {
    throw new FakeApiError(403, "wrong_password");
  });
  await fillField("Current password", "not the password");

  await pressButton("Delete my account");

  expect(await screen.findByText("That password is wrong.")).toBeOnTheScreen();
  expect(await services.tokenStorage.getToken()).not.toBeNull();
});

test("offers the export before deleting the account", async () => {
  await renderOwnerApp({ route: ["DeleteAccount"] });

  expect(await screen.findByRole("button", { name: /Keep a copy/ })).toBeOnTheScreen();
});

test("tells a Plus member that deletion does not cancel the subscription", async () => {
  await renderOwnerApp({ user: { plan: "plus" }, route: ["DeleteAccount"] });

  expect(await screen.findByText(/doesn't cancel Plus/)).toBeOnTheScreen();
});

test("removes downloaded exports at sign-out", async () => {
  const { services } = await renderOwnerApp({ route: ["Account"] });

  await pressButton("Sign out");

  await waitFor(() => expect(services.sharing.removeDownloads).toHaveBeenCalled());
});
