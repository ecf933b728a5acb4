import { createOwner, createPhoto } from "../support/factories.js";
import { useTestServer } from "../support/testServer.js";
import { createSale } from "../transfers/transferFactories.js";
import {
  createDiagnosis,
  postAnswer,
  postDiagnosis,
  UNRELATED_TEXT,
} from "./diagnosisFactories.js";

const server = useTestServer();
let owner;
let otherOwner;
let diagnosis;

beforeAll(async () => {
  owner = await createOwner(server);
  otherOwner = await createOwner(server);
  diagnosis = await createDiagnosis(owner);
});

test.each([
  ["reading the diagnosis", () => otherOwner.get(`/diagnoses/${diagnosis.id}`)],
  ["listing the home's diagnoses", () => otherOwner.get(`/diagnoses?homeId=${owner.home.id}`)],
  ["diagnosing in the home", () => postDiagnosis(otherOwner, { homeId: owner.home.id })],
  ["repeating the diagnosis's id", () => postDiagnosis(otherOwner, { id: diagnosis.id })],
  [
    "answering",
    () => postAnswer(otherOwner, { ...diagnosis, question: { id: "location" } }, "none"),
  ],
  [
    "switching the issue",
    () =>
      otherOwner.patch(`/diagnoses/${diagnosis.id}`, { issueCode: diagnosis.otherIssueCodes[0] }),
  ],
  [
    "using the home's photo",
    async () => postDiagnosis(otherOwner, { photoIds: [(await createPhoto(owner)).id] }),
  ],
  [
    "retrying a failed diagnosis",
    async () => {
      const { id } = await createDiagnosis(owner, { text: UNRELATED_TEXT });
      return postDiagnosis(otherOwner, { id });
    },
  ],
])("returns 404 to another user for %s", async (_description, sendRequest) => {
  expect((await sendRequest()).status).toBe(404);
});

test("moves a diagnosis to the buyer at a transfer", async () => {
  const { seller, buyer, accept } = await createSale(server);
  const { id } = await createDiagnosis(seller);

  await accept().expect(200);

  expect((await buyer.get(`/diagnoses/${id}`)).status).toBe(200);
  expect((await seller.get(`/diagnoses/${id}`)).status).toBe(404);
});
