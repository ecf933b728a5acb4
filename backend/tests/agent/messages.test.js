import { randomUUID } from "node:crypto";
import { setPlan } from "../billing/billingFactories.js";
import { createDiagnosis } from "../diagnoses/diagnosisFactories.js";
import { getBody } from "../support/apiClient.js";
import { createEntry, createOwner } from "../support/factories.js";
import { useTestServer } from "../support/testServer.js";
import {
  createMessage,
  createPlusOwner,
  listMessages,
  postMessage,
  TOTAL_QUESTION,
} from "./agentFactories.js";

const server = useTestServer();
const GUTTERS_REPORT = "I cleaned the gutters yesterday, $120";
let owner;

beforeEach(async () => {
  owner = await createPlusOwner(server);
});

describe("an answer", () => {
  test("gives the total of one 32500-cent entry as $325.00", async () => {
    await createEntry(owner, { costCents: 32500 });

    expect((await createMessage(owner, TOTAL_QUESTION)).text).toContain("$325.00");
  });

  test("links the entries behind it", async () => {
    const entry = await createEntry(owner, { costCents: 32500 });

    const { links } = await createMessage(owner, TOTAL_QUESTION);

    expect(links).toEqual([expect.objectContaining({ kind: "entry", id: entry.id })]);
  });

  test("leaves out a deleted entry", async () => {
    await createEntry(owner, { costCents: 1000 });
    const deleted = await createEntry(owner, { costCents: 500 });
    await owner.delete(`/entries/${deleted.id}`);

    expect((await createMessage(owner, TOTAL_QUESTION)).text).toContain("$10.00");
  });

  test("continues the previous question", async () => {
    await createEntry(owner, {
      description: "Furnace igniter",
      date: "2025-02-03",
      costCents: 21400,
    });
    await createEntry(owner, { description: "Roof patch", date: "2025-04-01", costCents: 5000 });
    await createMessage(owner, "What did I spend on the furnace last year?");

    expect((await createMessage(owner, "and in 2025?")).text).toContain("$214.00");
  });

  test("gives the score that the dashboard shows", async () => {
    await createEntry(owner, { costCents: 1000, capturedOn: "2027-01-10" });
    const { items } = await getBody(owner.get("/homes"));

    const { text } = await createMessage(owner, "What's my score?");

    expect(text).toContain(`is ${items[0].score} out of 100`);
  });

  test("links a past diagnosis", async () => {
    const diagnosis = await createDiagnosis(owner);

    const { links } = await createMessage(owner, "Show my diagnoses");

    expect(links).toEqual([{ kind: "diagnosis", id: diagnosis.id, label: diagnosis.issue }]);
  });

  test("names the changes that the phone had not synced", async () => {
    const { text } = await createMessage(owner, TOTAL_QUESTION, { unsyncedChangeCount: 2 });

    expect(text).toContain("leaves out 2 changes");
  });
});

describe("a draft", () => {
  test("saves no entry", async () => {
    await createMessage(owner, GUTTERS_REPORT);

    expect((await getBody(owner.get(`/entries?homeId=${owner.home.id}`))).items).toEqual([]);
  });

  test("is a valid body for POST /entries", async () => {
    const { draft } = await createMessage(owner, GUTTERS_REPORT);

    const entry = await createEntry(owner, draft);

    expect(entry).toMatchObject({ description: "Cleaned the gutters", costCents: 12000 });
  });

  test("counts yesterday in the home's time zone", async () => {
    server.clock.set("2027-01-11T05:00:00Z");

    expect((await createMessage(owner, GUTTERS_REPORT)).draft.date).toBe("2027-01-09");
  });
});

describe("the chat", () => {
  test("lists the question and its answer, newest first", async () => {
    const answer = await createMessage(owner, TOTAL_QUESTION);

    expect(await listMessages(owner)).toEqual([
      answer,
      expect.objectContaining({ role: "user", text: TOTAL_QUESTION, status: "sent" }),
    ]);
  });

  test("stores one answer for concurrent repeats of an id", async () => {
    const fields = { id: randomUUID() };

    const answers = await Promise.all(
      [1, 2, 3].map(() => createMessage(owner, GUTTERS_REPORT, fields)),
    );

    expect(answers).toEqual(Array(3).fill((await listMessages(owner))[0]));
  });

  test("continues on a second page", async () => {
    for (let index = 0; index < 26; index += 1) await createMessage(owner, `Question ${index}`);
    const url = `/agent/messages?homeId=${owner.home.id}`;
    const { nextCursor } = await getBody(owner.get(url));

    const { items } = await getBody(owner.get(`${url}&cursor=${nextCursor}`));

    expect(items.filter(({ role }) => role === "user").map(({ text }) => text)).toEqual([
      "Question 0",
    ]);
  });

  test("is empty after it is cleared", async () => {
    await createMessage(owner, TOTAL_QUESTION);

    await owner.delete(`/agent/messages?homeId=${owner.home.id}`).expect(204);

    expect(await listMessages(owner)).toEqual([]);
  });

  test("refuses a blank message", async () => {
    expect((await postMessage(owner, "  \n")).status).toBe(400);
  });
});

describe("without Plus", () => {
  test("a question gives 402 and is not stored", async () => {
    const freeOwner = await createOwner(server);

    const response = await postMessage(freeOwner, TOTAL_QUESTION);

    expect([response.status, response.body.code]).toEqual([402, "payment_required"]);
    expect(await listMessages(freeOwner)).toEqual([]);
  });

  test("the old chat stays readable", async () => {
    await createMessage(owner, TOTAL_QUESTION);

    await setPlan(owner, { plan: "free" });

    expect(await listMessages(owner)).toHaveLength(2);
  });

  test("a hazard gets safety advice", async () => {
    const answer = await createMessage(await createOwner(server), "I smell gas in the kitchen");

    expect(answer).toMatchObject({
      text: expect.stringMatching(/^Safety first/),
      hazards: [{ kind: "gas" }],
    });
  });

  test("a hazard does not unlock an answer from the record", async () => {
    const freeOwner = await createOwner(server);
    await createEntry(freeOwner, { costCents: 32500 });

    const { text } = await createMessage(freeOwner, `I smell gas. ${TOTAL_QUESTION}`);

    expect(text).not.toContain("$325.00");
  });
});

test("safety advice comes before the answer for a Plus account", async () => {
  await createEntry(owner, { costCents: 32500 });

  const { text } = await createMessage(owner, `I smell gas. ${TOTAL_QUESTION}`);

  expect(text).toMatch(/^Safety first[^]*\$325\.00/);
});
