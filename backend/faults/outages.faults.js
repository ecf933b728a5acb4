import { randomUUID } from "node:crypto";
import { writeFile } from "node:fs/promises";
import path from "node:path";
import { findLatestAnchor } from "../database/queries/anchorQueries.js";
import { getBody } from "../tests/support/apiClient.js";
import {
  buildEntry,
  createJpeg,
  createOwner,
  createUser,
  postPhoto,
} from "../tests/support/factories.js";
import { buildErrorReply, startFakeModelServer } from "../tests/support/fakeModelServer.js";
import { waitUntil } from "../tests/support/waitUntil.js";
import { startDeployment } from "./support/deployment.js";
import { startFaultProxy } from "./support/faultProxy.js";
import { PAST_DATE } from "./support/records.js";

// The first retry of the anchor job comes after one to two minutes.
const RETRY_WAIT = { timeoutMs: 200_000 };

let deployment;
let proxy;

afterEach(async () => {
  await deployment.stop();
  await proxy?.close();
  proxy = undefined;
});

async function startBehindProxy(mode, getUrl, replaceUrl) {
  deployment = await startDeployment({
    async adjustConfig(config) {
      proxy = await startFaultProxy(getUrl(config));
      proxy.setMode(mode);
      return { ...config, ...replaceUrl(config, proxy.url) };
    },
  });
  return deployment.apis[0];
}

function waitForRetry() {
  return waitUntil(
    "a second attempt meets the fault",
    () => proxy.getRefusedCount() >= 2,
    RETRY_WAIT,
  );
}

describe.each(["down", "hanging"])("when the service is %s", (mode) => {
  test("SMTP: sign-up succeeds, and its mail arrives after recovery", async () => {
    const api = await startBehindProxy(
      mode,
      ({ mail }) => mail.smtpUrl,
      ({ mail }, smtpUrl) => ({ mail: { ...mail, smtpUrl } }),
    );
    const { user } = await createUser(api);
    await waitForRetry();

    proxy.setMode("up");

    const mail = await waitUntil(
      "the mail arrives",
      () => deployment.inbox.messages[0],
      RETRY_WAIT,
    );
    expect(mail.to).toBe(user.email);
  });

  test("calendar: the day's anchor is kept, and stamped after recovery", async () => {
    const api = await startBehindProxy(
      mode,
      ({ ledger }) => ledger.calendarUrls[0],
      ({ ledger }, url) => ({ ledger: { ...ledger, calendarUrls: [url] } }),
    );
    await waitUntil("the job meets the fault", () => proxy.getRefusedCount() > 0);
    await waitUntil("the job has failed", () =>
      api.database.queryOne(
        "SELECT id FROM pgboss.job WHERE name = 'anchor-records' AND state = 'retry'",
      ),
    );
    const { id } = await findLatestAnchor(api.database);

    proxy.setMode("up");

    const readStamped = () =>
      api.database.queryOne("SELECT id FROM anchors WHERE ledger_proof IS NOT NULL ORDER BY id");
    expect(await waitUntil("the anchor is stamped", readStamped, RETRY_WAIT)).toEqual({ id });
  });

  test("model server: a diagnosis fails free of charge, and reaches the model after recovery", async () => {
    const modelServer = await startFakeModelServer();
    modelServer.setReplies(buildErrorReply(404, "not_found"));
    const api = await startBehindProxy(
      mode,
      () => modelServer.url,
      (_, url) => ({ modelServer: { url, name: "test" } }),
    );
    const owner = await createOwner(api);
    const request = { id: randomUUID(), homeId: owner.home.id, text: "The toilet keeps running" };

    const diagnosis = await getBody(owner.post("/diagnoses", request));
    proxy.setMode("up");
    await getBody(owner.post("/diagnoses", request));
    await modelServer.close();

    expect(diagnosis.status).toBe("failed");
    expect((await getBody(owner.get("/me"))).freeDiagnosesUsed).toBe(0);
    expect(modelServer.requests).toHaveLength(1);
  });
});

test("a failed photo write leaves no entry that points at a missing file", async () => {
  deployment = await startDeployment();
  const owner = await createOwner(deployment.apis[0]);
  const photoId = randomUUID();
  // A file in the place of the home's directory makes every write fail, also for root.
  await writeFile(path.join(deployment.dependencies.config.photos.directory, owner.home.id), "");
  await postPhoto(owner, await createJpeg(), { id: photoId }).expect(500);

  const response = await owner.post(
    "/entries",
    buildEntry(owner, { date: PAST_DATE, photoIds: [photoId] }),
  );

  expect(response.body.code).toBe("photo_not_found");
});
