import { randomUUID } from "node:crypto";
import { TOILET_TEXT } from "../tests/diagnoses/diagnosisFactories.js";
import { createApiClient, getBody } from "../tests/support/apiClient.js";
import { createEmail, createOwner, createUser } from "../tests/support/factories.js";
import { waitUntil } from "../tests/support/waitUntil.js";
import { startDeployment } from "./support/deployment.js";

let deployment;
let apis;
let database;

beforeAll(async () => {
  deployment = await startDeployment({
    processCount: 2,
    variables: { RATE_LIMIT_MULTIPLIER: "1" },
  });
  ({ apis } = deployment);
  ({ database } = deployment.dependencies);
});

afterAll(() => deployment.stop());

function waitForJobs(name) {
  const sql = "SELECT id FROM pgboss.job WHERE name = $1 AND state < 'completed'";
  return waitUntil(`no ${name} job is open`, async () => !(await database.queryOne(sql, [name])));
}

test("a token revoked on one process is refused by the other", async () => {
  const client = await createUser(apis[0]);
  const otherClient = createApiClient(apis[1].url, client.token);
  await otherClient.get("/me").expect(200);

  await client.post("/auth/logout");

  expect((await otherClient.get("/me")).status).toBe(401);
});

test("both processes count against one rate limit", async () => {
  const credentials = { email: createEmail(), password: "wrong password" };
  for (let count = 0; count < 10; count += 1) {
    await apis[count % 2].guest.post("/auth/login", credentials);
  }

  expect((await apis[0].guest.post("/auth/login", credentials)).status).toBe(429);
});

test("each mail is sent once", async () => {
  const emails = Array.from({ length: 20 }, createEmail);

  await Promise.all(
    emails.map((email, index) =>
      getBody(apis[index % 2].guest.post("/auth/code/request", { email })),
    ),
  );
  await waitForJobs("send-code");

  const recipients = deployment.inbox.messages
    .map(({ to }) => to)
    .filter((to) => emails.includes(to));
  expect(recipients.sort()).toEqual(emails.sort());
});

test("ten concurrent diagnoses with one free left complete exactly one", async () => {
  const { token, user, home } = await createOwner(apis[0]);
  await database.query("UPDATE users SET free_diagnoses_used = 4 WHERE id = $1", [user.id]);

  const responses = await Promise.all(
    Array.from({ length: 10 }, (_, index) =>
      createApiClient(apis[index % 2].url, token).post("/diagnoses", {
        id: randomUUID(),
        homeId: home.id,
        text: TOILET_TEXT,
      }),
    ),
  );

  expect(responses.filter(({ body }) => body.status === "done")).toHaveLength(1);
});

test("two processes that start together make one anchor for the date", async () => {
  await waitForJobs("anchor-records");

  expect(await database.query("SELECT DISTINCT count(*) FROM anchors GROUP BY date")).toEqual([
    { count: 1 },
  ]);
});
