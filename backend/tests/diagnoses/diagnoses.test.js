import { findIssue } from "@homestamp/domain/catalog/issues";
import { estimateLocalPrice } from "@homestamp/domain/localPrice";
import { jest } from "@jest/globals";
import { OcrError } from "../../adapters/ocr/OcrError.js";
import { getUser, setPlan } from "../billing/billingFactories.js";
import { getBody } from "../support/apiClient.js";
import { createOwner, createPhoto } from "../support/factories.js";
import { useTestServer } from "../support/testServer.js";
import {
  answerAllQuestions,
  createDiagnosis,
  GAS_TEXT,
  listDiagnoses,
  postAnswer,
  postDiagnosis,
  UNRELATED_TEXT,
} from "./diagnosisFactories.js";

const readText = jest.fn();
const server = useTestServer(() => ({ ocr: { readText, close() {} } }));
let owner;
let photoIds;

beforeEach(async () => {
  readText.mockReset().mockResolvedValue("");
  owner = await createOwner(server);
  photoIds = [(await createPhoto(owner)).id];
});

describe("POST /diagnoses", () => {
  test("returns the catalog's issue with the price in the home's state", async () => {
    const issue = findIssue("toilet_flapper_worn");

    expect(await createDiagnosis(owner)).toMatchObject({
      status: "done",
      issue: issue.name,
      part: issue.part,
      urgency: issue.urgency,
      safetyNote: issue.safetyNote,
      ...estimateLocalPrice(issue, "OR"),
    });
  });

  test("does not claim that the built-in engine recognized a photo", async () => {
    expect((await createDiagnosis(owner, { photoIds })).basedOn).not.toContain("photos");
  });

  test("reports a hazard with its urgency", async () => {
    expect(await createDiagnosis(owner, { text: GAS_TEXT })).toMatchObject({
      urgency: "hazard",
      hazards: [{ kind: "gas" }],
    });
  });

  test("raises no hazard for a warning label in a photo", async () => {
    readText.mockResolvedValue("WARNING: If you smell gas, leave the building");

    expect((await createDiagnosis(owner, { photoIds })).hazards).toEqual([]);
  });

  test("continues from the text when OCR times out", async () => {
    readText.mockRejectedValue(new OcrError("timeout", "timeoutMs elapsed"));

    expect((await createDiagnosis(owner, { photoIds })).status).toBe("done");
  });

  test("runs a failed diagnosis again under the same id", async () => {
    const { id } = await createDiagnosis(owner, { text: UNRELATED_TEXT });

    await createDiagnosis(owner, { id });

    expect(await listDiagnoses(owner)).toMatchObject([{ id, status: "done" }]);
  });

  test("returns 400 with no photo and blank text", async () => {
    expect((await postDiagnosis(owner, { text: " \n" })).body.code).toBe("diagnosis_empty");
  });
});

describe("questions", () => {
  let pending;

  beforeEach(async () => {
    pending = await createDiagnosis(owner, { text: "", photoIds });
  });

  test("start with the location when there is only a photo", () => {
    expect(pending).toMatchObject({ status: "pending", question: { id: "location" }, issue: null });
  });

  test("lead to a result without reading the photo again", async () => {
    const { body } = await answerAllQuestions(owner, pending);

    expect(body).toMatchObject({ status: "done", question: null });
    expect(readText).toHaveBeenCalledTimes(1);
  });

  test("count a repeated answer once", async () => {
    await postAnswer(owner, pending);

    expect((await getBody(postAnswer(owner, pending))).answerCount).toBe(1);
  });

  test("refuse a different answer to an earlier question", async () => {
    await postAnswer(owner, pending);

    expect((await postAnswer(owner, pending, "not_sure")).body.code).toBe("question_not_open");
  });

  test("refuse an option that was not offered", async () => {
    expect((await postAnswer(owner, pending, "moon")).body.code).toBe("option_not_offered");
  });
});

describe("PATCH /diagnoses/:id", () => {
  function switchIssue({ id, otherIssueCodes }, issueCode = otherIssueCodes[0]) {
    return owner.patch(`/diagnoses/${id}`, { issueCode });
  }

  test("switches to another likely issue and offers the first one instead", async () => {
    const diagnosis = await createDiagnosis(owner);
    const [issueCode, thirdCode] = diagnosis.otherIssueCodes;

    expect(await getBody(switchIssue(diagnosis))).toMatchObject({
      issue: findIssue(issueCode).name,
      confidence: null,
      otherIssueCodes: [diagnosis.issueCode, thirdCode],
    });
  });

  test("is free, even with no diagnosis left", async () => {
    await setPlan(owner, { freeDiagnosesUsed: 4 });

    await getBody(switchIssue(await createDiagnosis(owner)));

    expect((await getUser(owner)).freeDiagnosesUsed).toBe(5);
  });

  test("keeps a reported hazard", async () => {
    const { hazards } = await getBody(
      switchIssue(await createDiagnosis(owner, { text: GAS_TEXT })),
    );

    expect(hazards[0].issueCode).toBe("gas_leak");
  });

  test("refuses an issue that was not offered", async () => {
    const response = await switchIssue(await createDiagnosis(owner), "gas_leak");

    expect(response.body.code).toBe("issue_not_offered");
  });
});

describe("GET /diagnoses", () => {
  test("pages through all diagnoses, newest first", async () => {
    const expectedIds = [];
    while (expectedIds.length < 26) {
      server.clock.advance(1000);
      expectedIds.unshift((await createDiagnosis(owner, { text: UNRELATED_TEXT })).id);
    }
    const path = `/diagnoses?homeId=${owner.home.id}`;

    const firstPage = await getBody(owner.get(path));
    const lastPage = await getBody(owner.get(`${path}&cursor=${firstPage.nextCursor}`));

    expect([...firstPage.items, ...lastPage.items].map(({ id }) => id)).toEqual(expectedIds);
    expect(lastPage.nextCursor).toBeNull();
  });
});
