import { getBody } from "../support/apiClient.js";
import { createEmail, createUser, PASSWORD, readMailedCode } from "../support/factories.js";
import { DAY_MS } from "../support/fakeClock.js";
import { useTestServer } from "../support/testServer.js";

const server = useTestServer();

const logIn = (email, password = PASSWORD) => server.guest.post("/auth/login", { email, password });
const logInWithCode = (email, code) => server.guest.post("/auth/code/verify", { email, code });
const getOtherCode = (code) => (code === "000000" ? "000001" : "000000");

async function requestCode(email) {
  await getBody(server.guest.post("/auth/code/request", { email }));
  return readMailedCode(server, email);
}

describe("password sign-in", () => {
  test("returns the account for the right password", async () => {
    const { user } = await createUser(server);

    expect((await getBody(logIn(user.email))).user.id).toBe(user.id);
  });

  test("gives the same 401 for a wrong password and an unknown address", async () => {
    const { user } = await createUser(server);

    const wrongPassword = await logIn(user.email, "wrong password");
    const unknownAddress = await logIn(createEmail());

    expect(wrongPassword.status).toBe(401);
    expect(unknownAddress.body).toEqual(wrongPassword.body);
  });

  test("returns 429 after 10 failures, also for the right password", async () => {
    const { user } = await createUser(server);
    for (let count = 0; count < 10; count += 1) await logIn(user.email, "wrong password");

    const response = await logIn(user.email);

    expect(response.status).toBe(429);
    expect(Number(response.headers["retry-after"])).toBeGreaterThan(0);
  });

  test("does not count a success against the failure limit", async () => {
    const { user } = await createUser(server);
    for (let count = 0; count < 10; count += 1) await logIn(user.email);

    expect((await logIn(user.email)).status).toBe(200);
  });
});

describe("code sign-in", () => {
  test("creates a verified account for a new address", async () => {
    const email = createEmail();

    const { user } = await getBody(logInWithCode(email, await requestCode(email)));

    expect(user).toMatchObject({ email, isEmailVerified: true, hasPassword: false });
  });

  test("accepts a code typed with a space", async () => {
    const email = createEmail();
    const code = await requestCode(email);

    expect((await logInWithCode(email, `${code.slice(0, 3)} ${code.slice(3)}`)).status).toBe(200);
  });

  test("accepts a code once when it is sent twice at the same time", async () => {
    const email = createEmail();
    const code = await requestCode(email);

    const responses = await Promise.all([logInWithCode(email, code), logInWithCode(email, code)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 401]);
  });

  test("refuses a code after 10 minutes", async () => {
    const email = createEmail();
    const code = await requestCode(email);

    server.clock.advance(10 * 60 * 1000);

    expect((await logInWithCode(email, code)).status).toBe(401);
  });

  test.each([
    [4, 200],
    [5, 401],
  ])(
    "after %i wrong attempts responds to the right code with %i",
    async (count, expectedStatus) => {
      const email = createEmail();
      const code = await requestCode(email);
      for (let index = 0; index < count; index += 1) await logInWithCode(email, getOtherCode(code));

      expect((await logInWithCode(email, code)).status).toBe(expectedStatus);
    },
  );

  test("returns 429 for a sixth code request in a row", async () => {
    const email = createEmail();
    for (let count = 0; count < 5; count += 1) await requestCode(email);

    expect((await server.guest.post("/auth/code/request", { email })).status).toBe(429);
  });

  test("revokes the password and tokens when it is the first verification", async () => {
    const earlierClient = await createUser(server, { isEmailVerified: false });
    const { email } = earlierClient.user;

    const session = await getBody(logInWithCode(email, await requestCode(email)));

    expect(session.wasPasswordRevoked).toBe(true);
    expect((await earlierClient.get("/me")).status).toBe(401);
    expect((await logIn(email)).status).toBe(401);
  });

  test("keeps the password of a verified account", async () => {
    const { email } = (await createUser(server)).user;

    await logInWithCode(email, await requestCode(email));

    expect((await logIn(email)).status).toBe(200);
  });
});

describe("password reset", () => {
  const resetPassword = (email, code) =>
    server.guest.post("/auth/password/reset", { email, code, password: "a new password" });

  test("replaces the password", async () => {
    const { email } = (await createUser(server)).user;

    await resetPassword(email, await requestCode(email));

    expect((await logIn(email, "a new password")).status).toBe(200);
    expect((await logIn(email)).status).toBe(401);
  });

  test("revokes the other tokens", async () => {
    const client = await createUser(server);

    await resetPassword(client.user.email, await requestCode(client.user.email));

    expect((await client.get("/me")).status).toBe(401);
  });

  test("refuses a code that was mailed to another address", async () => {
    const { email } = (await createUser(server)).user;
    server.dependencies.jobQueue.clear();

    expect((await resetPassword(email, await requestCode(createEmail()))).status).toBe(401);
  });
});

describe("tokens", () => {
  test("sign-out revokes the token", async () => {
    const client = await createUser(server);

    await client.post("/auth/logout");

    expect((await client.get("/me")).status).toBe(401);
  });

  test("a token expires after 180 days without use", async () => {
    const client = await createUser(server);

    server.clock.advance(180 * DAY_MS);

    expect((await client.get("/me")).status).toBe(401);
  });

  test("GET /me extends the token", async () => {
    const client = await createUser(server);
    server.clock.advance(170 * DAY_MS);
    await client.get("/me");

    server.clock.advance(170 * DAY_MS);

    expect((await client.get("/me")).status).toBe(200);
  });
});
