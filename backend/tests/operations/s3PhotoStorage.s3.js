// Run by `npm run test:s3`, which needs SeaweedFS's `weed` on PATH.
import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { CreateBucketCommand, S3Client } from "@aws-sdk/client-s3";
import { createS3PhotoStorage } from "../../adapters/s3PhotoStorage.js";
import { findFreePorts } from "../support/findFreePorts.js";
import { waitUntil } from "../support/waitUntil.js";
import { testPhotoStorageContract } from "./photoStorageContract.js";

const CREDENTIALS = { accessKeyId: "test-key", secretAccessKey: "test-secret" };
const PORT_OPTIONS = ["s3", "master", "volume", "filer"].flatMap((part) => [
  `${part}.port`,
  `${part}.port.grpc`,
]);

const directory = await mkdtemp(path.join(tmpdir(), "homestamp-s3-"));
const ports = await findFreePorts(PORT_OPTIONS.length);
const settings = {
  endpoint: `http://127.0.0.1:${ports[0]}`,
  bucket: "photos",
  region: "us-east-1",
};
const storage = createS3PhotoStorage({ ...settings, ...CREDENTIALS });
let seaweed;

beforeAll(async () => {
  const options = [
    ...PORT_OPTIONS.map((name, index) => `-${name}=${ports[index]}`),
    `-dir=${directory}`,
    "-ip=127.0.0.1",
    "-ip.bind=127.0.0.1",
    "-master.telemetry=false",
    "-master.volumeSizeLimitMB=32",
    "-volume.minFreeSpace=0",
    "-s3",
    "-s3.port.iceberg=0",
  ];
  const env = {
    PATH: process.env.PATH,
    AWS_ACCESS_KEY_ID: CREDENTIALS.accessKeyId,
    AWS_SECRET_ACCESS_KEY: CREDENTIALS.secretAccessKey,
  };
  seaweed = spawn("weed", ["server", ...options], { cwd: directory, env, stdio: "ignore" });
  await once(seaweed, "spawn");

  const client = new S3Client({ ...settings, credentials: CREDENTIALS, forcePathStyle: true });
  await waitUntil("the bucket exists", () =>
    client.send(new CreateBucketCommand({ Bucket: settings.bucket })),
  );
  await waitUntil("the bucket serves a write", async () => {
    await storage.write("probe/probe", Buffer.from("probe"));
    return storage.read("probe/probe");
  });
}, 120_000);

afterAll(async () => {
  seaweed.kill("SIGKILL");
  await once(seaweed, "exit");
  await rm(directory, { recursive: true });
});

testPhotoStorageContract(() => storage);

test("rejects a read with wrong credentials instead of reporting a missing photo", async () => {
  const wrongStorage = createS3PhotoStorage({
    ...settings,
    ...CREDENTIALS,
    secretAccessKey: "wrong",
  });

  await expect(wrongStorage.read("probe/probe")).rejects.toThrow(/signature/i);
});
