import sharp from "sharp";
import { createModelServer } from "../../adapters/modelServer.js";
import { lockUser } from "../../database/queries/userQueries.js";
import { getUser, setPlan } from "../billing/billingFactories.js";
import { getBody } from "../support/apiClient.js";
import { commitDuringRequest } from "../support/commitDuringRequest.js";
import { createOwner, createPhoto } from "../support/factories.js";
import {
  buildErrorReply,
  buildJsonReply,
  buildTextReply,
  startFakeModelServer,
  withholdReply,
} from "../support/fakeModelServer.js";
import { useTestServer } from "../support/testServer.js";
import { createDiagnosis, GAS_TEXT, postAnswer, postDiagnosis } from "./diagnosisFactories.js";

const DRAIN_REPLY = {
  issueCode: "drain_clogged",
  otherIssueCodes: ["sewer_line_clogged", "toilet_flapper_worn"],
  confidence: "high",
};
let model;
let owner;
let photoIds;

const server = useTestServer(async () => {
  model = await startFakeModelServer();
  return { modelServer: createModelServer({ url: model.url, name: "test-model" }) };
});

beforeEach(async () => {
  server.dependencies.config.diagnosisTimeoutMs = 25_000;
  model.setReplies(buildJsonReply(DRAIN_REPLY));
  owner = await createOwner(server);
  photoIds = [(await createPhoto(owner, { width: 2000, height: 1000 })).id];
});
afterAll(() => model.close());

describe("the request to the model", () => {
  test("holds the text and a downscaled photo", async () => {
    await createDiagnosis(owner, { photoIds, text: "Slow sink" });

    const [textPart, imagePart] = model.requests[0].body.messages[1].content;
    const jpeg = Buffer.from(
      imagePart.image_url.url.replace("data:image/jpeg;base64,", ""),
      "base64",
    );
    expect(textPart.text).toBe("Slow sink");
    expect(await sharp(jpeg).metadata()).toMatchObject({ width: 768, height: 384 });
  });

  test("is not sent without a diagnosis left", async () => {
    await setPlan(owner, { freeDiagnosesUsed: 5 });

    await postDiagnosis(owner, { photoIds }).expect(402);

    expect(model.requests).toEqual([]);
  });

  test("holds no database connection while it waits", async () => {
    let busyConnectionCount;
    model.setReplies(() => {
      busyConnectionCount = server.database.pool.totalCount - server.database.pool.idleCount;
      return buildJsonReply(DRAIN_REPLY);
    });

    await createDiagnosis(owner, { photoIds });

    expect(busyConnectionCount).toBe(0);
  });
});

describe("a valid reply", () => {
  test("becomes a result that is based on the photos", async () => {
    expect(await createDiagnosis(owner, { photoIds, text: "" })).toMatchObject({
      ...DRAIN_REPLY,
      status: "done",
      basedOn: ["photos"],
    });
  });

  test("keeps only the other issues that are in the catalog", async () => {
    model.setReplies(
      buildJsonReply({ ...DRAIN_REPLY, otherIssueCodes: ["ghosts", "sewer_line_clogged"] }),
    );

    expect((await createDiagnosis(owner)).otherIssueCodes).toEqual(["sewer_line_clogged"]);
  });

  test("cannot lower the urgency of a hazard in the text", async () => {
    expect((await createDiagnosis(owner, { text: GAS_TEXT })).urgency).toBe("hazard");
  });

  test("is undecided and free when the model finds no issue", async () => {
    model.setReplies(buildJsonReply({ ...DRAIN_REPLY, issueCode: "unknown" }));

    expect(await createDiagnosis(owner)).toMatchObject({
      failureReason: "undecided",
      paidBy: null,
    });
  });

  test("is discarded when the home changed owner in the meantime", async () => {
    const buyer = await createOwner(server);
    model.setReplies(async () => {
      await server.database.query("UPDATE homes SET owner_id = $2 WHERE id = $1", [
        owner.home.id,
        buyer.user.id,
      ]);
      return buildJsonReply(DRAIN_REPLY);
    });

    await postDiagnosis(owner).expect(404);

    expect((await getUser(owner)).freeDiagnosesUsed).toBe(0);
  });
});

describe("a hazard among the other issues", () => {
  let pending;

  beforeEach(async () => {
    model.setReplies(buildJsonReply({ ...DRAIN_REPLY, otherIssueCodes: ["gas_leak"] }));
    pending = await createDiagnosis(owner, { photoIds });
  });

  test("becomes the result when the owner confirms its sign", async () => {
    expect(await getBody(postAnswer(owner, pending, "gas_leak"))).toMatchObject({
      issueCode: "gas_leak",
      urgency: "hazard",
    });
  });

  test("leaves the model's choice when the owner denies its sign", async () => {
    expect(await getBody(postAnswer(owner, pending, "none"))).toMatchObject({
      issueCode: "drain_clogged",
      hazards: [],
    });
  });

  test("is reported when confirmed, even with no diagnosis left", async () => {
    await setPlan(owner, { freeDiagnosesUsed: 5 });

    const { body } = await postAnswer(owner, pending, "gas_leak").expect(402);

    expect(body.details.hazards).toMatchObject([{ issueCode: "gas_leak" }]);
  });
});

describe("a failure", () => {
  test.each([
    ["an error status", buildErrorReply(500, "server_error")],
    ["a code outside the catalog", buildJsonReply({ ...DRAIN_REPLY, issueCode: "ghosts" })],
    ["JSON that is not an object", buildJsonReply(null)],
    ["prose", buildTextReply("Probably the drain.")],
  ])("after %s is free", async (_description, reply) => {
    model.setReplies(reply);

    const diagnosis = await createDiagnosis(owner, { photoIds });

    expect(diagnosis).toMatchObject({ status: "failed", failureReason: "engine_error" });
    expect((await getUser(owner)).freeDiagnosesUsed).toBe(0);
  });

  test("after the timeout is free", async () => {
    server.dependencies.config.diagnosisTimeoutMs = 100;
    model.setReplies(withholdReply);

    expect(await createDiagnosis(owner, { photoIds })).toMatchObject({
      status: "failed",
      paidBy: null,
    });
  });

  test("is free when the reply came in time but the timeout passed before the charge", async () => {
    const timeoutMs = 1000;
    server.dependencies.config.diagnosisTimeoutMs = timeoutMs;

    const { body } = await commitDuringRequest(
      server,
      postDiagnosis(owner),
      (transaction) => lockUser(transaction, owner.user.id),
      { delayMs: timeoutMs },
    );

    expect(body).toMatchObject({ status: "failed", paidBy: null });
  });

  test("still reports a hazard in the text", async () => {
    model.setReplies(buildErrorReply(500, "server_error"));

    expect(await createDiagnosis(owner, { text: GAS_TEXT })).toMatchObject({
      status: "failed",
      hazards: [{ kind: "gas" }],
    });
  });
});
