import { createApiClient, getBody } from "../support/apiClient.js";
import { createEmail, createUser, PASSWORD } from "../support/factories.js";
import { useTestServer } from "../support/testServer.js";

const server = useTestServer();

const signUp = (body) => server.guest.post("/auth/signup", { password: PASSWORD, ...body });

test("returns a token for a free, unverified owner", async () => {
  const { token } = await getBody(signUp({ email: createEmail() }));

  const user = await getBody(createApiClient(server.url, token).get("/me"));

  expect(user).toMatchObject({ role: "owner", plan: "free", isEmailVerified: false });
});

test("returns 409 for a taken address in another letter case", async () => {
  const { user } = await createUser(server);

  const response = await signUp({ email: ` ${user.email.toUpperCase()} ` });

  expect([response.status, response.body.code]).toEqual([409, "email_taken"]);
});

test.each([
  ["email", "no-at-sign"],
  ["email", "a@example.com, b@example.com"],
  ["email", "a@example.com\r\nBcc: b@example.com"],
  ["password", "short"],
  ["role", "admin"],
])("returns 400 naming %s when it is %j", async (fieldName, value) => {
  const response = await signUp({ email: createEmail(), [fieldName]: value });

  expect([response.status, Object.keys(response.body.fieldErrors)]).toEqual([400, [fieldName]]);
});

test("stores the password as an Argon2id hash", async () => {
  const { user } = await createUser(server);

  const row = await server.database.queryOne("SELECT * FROM users WHERE id = $1", [user.id]);

  expect(row.passwordHash).toMatch(/^\$argon2id\$/);
});

test("does not store the token itself", async () => {
  const { token } = await createUser(server);

  expect(JSON.stringify(await server.database.query("SELECT * FROM tokens"))).not.toContain(token);
});

test("returns 429 for the 21st sign-up of one address in a day", async () => {
  const email = createEmail();
  for (let count = 0; count < 20; count += 1) {
    const { user } = await getBody(signUp({ email }));
    await server.database.query("DELETE FROM users WHERE id = $1", [user.id]);
  }

  expect((await signUp({ email })).status).toBe(429);
});
