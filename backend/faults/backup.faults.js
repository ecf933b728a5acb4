import { cp } from "node:fs/promises";
import path from "node:path";
import sharp from "sharp";
import { anchorNow } from "../dev/ledger/anchorNow.js";
import {
  createShareLink,
  FULL_DISCLOSURE,
  getPassport,
} from "../tests/passport/passportFactories.js";
import { createApiClient, getBody } from "../tests/support/apiClient.js";
import { createEntry, createOwner, createPhoto } from "../tests/support/factories.js";
import { startDeployment } from "./support/deployment.js";
import { runPostgresProgram } from "./support/postgresCluster.js";
import { PAST_DATE } from "./support/records.js";

const PHOTO_WIDTHS = [100, 200, 300];

let restored;
let owner;
let link;
const photos = [];

/** The steps of docs/operations.md. The new deployment migrates the database when it starts. */
async function backUpAndRestore(source, target) {
  const dumpPath = path.join(source.photos.directory, "homestamp.dump");
  await runPostgresProgram("pg_dump", [
    "--format=custom",
    `--file=${dumpPath}`,
    source.databaseUrl,
  ]);
  await cp(source.photos.directory, target.photos.directory, { recursive: true });
  await runPostgresProgram("pg_restore", [
    "--no-owner",
    "--exit-on-error",
    `--dbname=${target.databaseUrl}`,
    dumpPath,
  ]);
  return target;
}

beforeAll(async () => {
  const original = await startDeployment();
  owner = await createOwner(original.apis[0]);
  for (const width of PHOTO_WIDTHS) {
    photos.push(await createPhoto(owner, { width }));
    await createEntry(owner, { date: PAST_DATE, photoIds: [photos.at(-1).id] });
  }
  link = await createShareLink(owner, FULL_DISCLOSURE);
  await anchorNow(original.dependencies);

  restored = await startDeployment({
    adjustConfig: (config) => backUpAndRestore(original.dependencies.config, config),
  });
  await original.stop();
});

afterAll(() => restored.stop());

describe("after backup and restore", () => {
  test("every photo opens", async () => {
    const client = createApiClient(restored.apis[0].url, owner.token);

    const images = await Promise.all(photos.map(({ id }) => getBody(client.get(`/photos/${id}`))));

    const metadata = await Promise.all(images.map((image) => sharp(image).metadata()));
    expect(metadata.map(({ width }) => width)).toEqual(PHOTO_WIDTHS);
  });

  test("the passport is authentic", async () => {
    expect(await getPassport(restored.apis[0], link)).toMatchObject({
      status: "authentic",
      entryCount: 3,
    });
  });
});
