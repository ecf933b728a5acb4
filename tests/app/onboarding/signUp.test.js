import { screen, waitFor } from "@testing-library/react-native";
import { FakeApiError, FakeNetworkError } from "../../support/fakeServer";
import { fillField, pressButton } from "../../support/renderApp";
import { ALDER_RECORD, renderPrefillReview } from "./alderStreet";

function rejectWith(error) {
  return () => {
    throw error;
  };
}

async function submitSignUp() {
  await pressButton("Continue");
  await fillField("E-mail", "dana@example.com");
  await fillField("Password", "correct horse");
  await pressButton("Create account");
}

test("uploads the edited draft after sign-up", async () => {
  const { server } = await renderPrefillReview();
  server.on("POST /auth/signup", () => server.addUser());
  await fillField("Bedrooms", "4");

  await submitSignUp();

  await screen.findByRole("tab", { name: "Home" });
  const [{ body }] = server.listRequests("POST /homes");
  expect(body).toMatchObject({ address: ALDER_RECORD.address, yearBuilt: 1964, beds: 4 });
});

test("shows a taken e-mail beside its field and keeps what was typed", async () => {
  const { server } = await renderPrefillReview();
  server.on("POST /auth/signup", rejectWith(new FakeApiError(409, "email_taken")));

  await submitSignUp();

  expect(await screen.findByText("This e-mail already has an account.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Password")).toHaveDisplayValue("correct horse");
});

test("keeps the draft after a failed sign-up and a restart", async () => {
  const { server, restart } = await renderPrefillReview();
  server.on("POST /auth/signup", rejectWith(new FakeNetworkError()));
  await submitSignUp();
  await screen.findByText(/Couldn't reach Homestamp/);

  await restart();

  expect(await screen.findByRole("button", { name: /418 Alder Street/ })).toBeOnTheScreen();
});

test("does not submit the form on reconnect when the user has not", async () => {
  const { server, setOnline } = await renderPrefillReview();
  await pressButton("Continue");
  await fillField("E-mail", "dana@example.com");
  await fillField("Password", "correct horse");

  await setOnline(false);
  await setOnline(true);

  expect(server.listRequests("POST /auth/signup")).toEqual([]);
});

describe("when another account holds the address", () => {
  async function signUpWithClaimedAddress({ otherAddress } = {}) {
    const { server } = await renderPrefillReview();
    const session = server.addUser();
    if (otherAddress) {
      server.addHome(session.user, { address: otherAddress });
    }
    server.on("POST /auth/signup", () => session);
    server.on("POST /homes", rejectWith(new FakeApiError(409, "address_claimed")));
    server.on("POST /homes/claims", () => null);
    await submitSignUp();
    return server;
  }

  test("sends the holder a request for the address", async () => {
    const server = await signUpWithClaimedAddress();

    await pressButton("Ask for the record");

    await waitFor(() => expect(server.listRequests("POST /homes/claims")).toHaveLength(1));
    expect(server.listRequests("POST /homes/claims")[0].body.address).toBe(ALDER_RECORD.address);
  });

  test("returns to address entry when the draft is discarded", async () => {
    await signUpWithClaimedAddress();

    await pressButton("Discard this home");
    await pressButton("Discard");

    expect(await screen.findByLabelText("Home address")).toBeOnTheScreen();
  });

  test("warns before a sign-out that would lose the draft", async () => {
    await signUpWithClaimedAddress();
    await screen.findByText("This home already has a record");

    await pressButton("Account");
    await pressButton("Sign out");

    expect(await screen.findByText("1 change hasn't synced")).toBeOnTheScreen();
  });

  test("tells an owner who has another home", async () => {
    await signUpWithClaimedAddress({ otherAddress: "9 Elm Court, Salem, OR 97301" });

    await pressButton("See why");

    expect(await screen.findByText("This home already has a record")).toBeOnTheScreen();
  });
});
