import { randomUUID } from "node:crypto";
import { getUser, setPlan } from "../billing/billingFactories.js";
import { createOwner, createPhoto } from "../support/factories.js";
import { useTestServer } from "../support/testServer.js";
import {
  answerAllQuestions,
  createDiagnosis,
  GAS_TEXT,
  listDiagnoses,
  postDiagnosis,
  UNRELATED_TEXT,
} from "./diagnosisFactories.js";

const server = useTestServer(() => ({ ocr: { readText: async () => "", close() {} } }));
let owner;

beforeEach(async () => {
  owner = await createOwner(server);
});

async function createPendingDiagnosis() {
  return createDiagnosis(owner, { text: "", photoIds: [(await createPhoto(owner)).id] });
}

function postConcurrently(count, fields) {
  return Promise.all(Array.from({ length: count }, () => postDiagnosis(owner, fields)));
}

describe("what pays for a diagnosis", () => {
  test.each([
    { plan: "free", before: [4, 2], paidBy: "free", after: [5, 2] },
    { plan: "free", before: [5, 2], paidBy: "credit", after: [5, 1] },
    { plan: "plus", before: [4, 2], paidBy: "plus", after: [4, 2] },
    { plan: "plus", before: [5, 0], paidBy: "plus", after: [5, 0] },
  ])(
    "$paidBy, with plan $plan and [used, credits] of $before",
    async ({ plan, before, paidBy, after }) => {
      await setPlan(owner, { plan, freeDiagnosesUsed: before[0], diagnosisCredits: before[1] });

      const diagnosis = await createDiagnosis(owner);

      const { freeDiagnosesUsed, diagnosisCredits } = await getUser(owner);
      expect(diagnosis.paidBy).toBe(paidBy);
      expect([freeDiagnosesUsed, diagnosisCredits]).toEqual(after);
    },
  );

  test("nothing, when the text is not about a home", async () => {
    const diagnosis = await createDiagnosis(owner, { text: UNRELATED_TEXT });

    expect(diagnosis).toMatchObject({ status: "failed", failureReason: "undecided", paidBy: null });
    expect((await getUser(owner)).freeDiagnosesUsed).toBe(0);
  });

  test("nothing, while a question is open", async () => {
    await createPendingDiagnosis();

    expect((await getUser(owner)).freeDiagnosesUsed).toBe(0);
  });

  test("one free diagnosis, after the last answer", async () => {
    await answerAllQuestions(owner, await createPendingDiagnosis());

    expect((await getUser(owner)).freeDiagnosesUsed).toBe(1);
  });
});

describe("with no diagnosis left", () => {
  test("returns 402 and stores nothing", async () => {
    await setPlan(owner, { freeDiagnosesUsed: 5 });

    const response = await postDiagnosis(owner, { text: UNRELATED_TEXT });

    expect(response).toMatchObject({ status: 402, body: { code: "payment_required" } });
    expect(await listDiagnoses(owner)).toEqual([]);
  });

  test("still reports a hazard", async () => {
    await setPlan(owner, { freeDiagnosesUsed: 5 });

    const { body } = await postDiagnosis(owner, { text: GAS_TEXT });

    expect(body.details.hazards).toMatchObject([{ issueCode: "gas_leak" }]);
  });

  test("still returns a diagnosis that was paid for, when its id is repeated", async () => {
    await setPlan(owner, { freeDiagnosesUsed: 4 });
    const diagnosis = await createDiagnosis(owner);

    expect(await createDiagnosis(owner, { id: diagnosis.id })).toEqual(diagnosis);
  });

  test("refuses the last answer and leaves its question open", async () => {
    const pending = await createPendingDiagnosis();
    await setPlan(owner, { freeDiagnosesUsed: 5 });

    const response = await answerAllQuestions(owner, pending);

    expect(response.status).toBe(402);
    expect(await listDiagnoses(owner)).toMatchObject([{ status: "pending" }]);
  });
});

describe("concurrent requests", () => {
  test.each([
    ["one free diagnosis", { freeDiagnosesUsed: 4 }],
    ["one credit", { freeDiagnosesUsed: 5, diagnosisCredits: 1 }],
  ])("complete exactly one of ten diagnoses with %s left", async (_description, quota) => {
    await setPlan(owner, quota);

    const responses = await postConcurrently(10);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, ...Array(9).fill(402)]);
    expect(await getUser(owner)).toMatchObject({ freeDiagnosesUsed: 5, diagnosisCredits: 0 });
  });

  test("charge once for ten copies of one id", async () => {
    await postConcurrently(10, { id: randomUUID() });

    expect((await getUser(owner)).freeDiagnosesUsed).toBe(1);
  });
});
