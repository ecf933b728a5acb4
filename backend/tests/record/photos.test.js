import { randomUUID } from "node:crypto";
import { jest } from "@jest/globals";
import sharp from "sharp";
import { deleteHome } from "../../database/queries/homeQueries.js";
import { getBody } from "../support/apiClient.js";
import { commitDuringRequest } from "../support/commitDuringRequest.js";
import {
  buildEntry,
  createJpeg,
  createOwner,
  createPhoto,
  postPhoto,
} from "../support/factories.js";
import { useTestServer } from "../support/testServer.js";

const server = useTestServer();
let owner;

beforeEach(async () => {
  owner = await createOwner(server);
});

afterEach(() => jest.restoreAllMocks());

async function readMetadata(photo, size = "full") {
  return sharp(await getBody(owner.get(`/photos/${photo.id}?size=${size}`))).metadata();
}

test("stores a 4032 x 3024 photo with orientation 6 as an upright 1536 x 2048 JPEG", async () => {
  const photo = await createPhoto(owner, { width: 4032, height: 3024, orientation: 6 });

  expect(await readMetadata(photo)).toMatchObject({ format: "jpeg", width: 1536, height: 2048 });
});

test("strips the metadata", async () => {
  expect((await readMetadata(await createPhoto(owner, { orientation: 1 }))).exif).toBeUndefined();
});

test("serves a thumbnail", async () => {
  const photo = await createPhoto(owner, { width: 1600, height: 1200 });

  expect(await readMetadata(photo, "thumbnail")).toMatchObject({ width: 400, height: 300 });
});

test("keeps the first file when an id is uploaded again", async () => {
  const photo = await createPhoto(owner, { width: 64 });

  await getBody(postPhoto(owner, await createJpeg({ width: 32 }), { id: photo.id }));

  expect((await readMetadata(photo)).width).toBe(64);
});

test.each([
  [
    "a PNG",
    async () =>
      sharp(await createJpeg())
        .png()
        .toBuffer(),
  ],
  ["text", async () => Buffer.from("not an image")],
  [
    "a truncated JPEG",
    async () => (await createJpeg({ width: 900, height: 900 })).subarray(0, 2000),
  ],
])("returns 400 for %s", async (_, createBytes) => {
  const response = await postPhoto(owner, await createBytes());

  expect([response.status, response.body.code]).toEqual([400, "photo_not_jpeg"]);
});

test("returns 413 for a file over 10 MB", async () => {
  const response = await postPhoto(owner, Buffer.alloc(10 * 1024 * 1024 + 1));

  expect([response.status, response.body.code]).toEqual([413, "file_too_large"]);
});

test("returns 413 for more than 50 megapixels", async () => {
  const response = await postPhoto(owner, await createJpeg({ width: 10_000, height: 5001 }));

  expect([response.status, response.body.code]).toEqual([413, "photo_too_many_pixels"]);
});

test("does not serve a file that differs from its digest", async () => {
  const photo = await createPhoto(owner);

  await server.dependencies.photoStorage.write(
    photo.storageKey,
    await createJpeg({ color: "red" }),
  );

  expect((await owner.get(`/photos/${photo.id}`)).body.code).toBe("photo_damaged");
});

test("leaves no photo to attach when the storage write fails", async () => {
  const id = randomUUID();
  jest.spyOn(server.dependencies.logger, "error").mockReturnValue();
  jest.spyOn(server.dependencies.photoStorage, "write").mockRejectedValue(new Error("disk full"));
  await postPhoto(owner, await createJpeg(), { id }).expect(500);

  const response = await owner.post("/entries", buildEntry(owner, { photoIds: [id] }));

  expect(response.body.code).toBe("photo_not_found");
});

test("returns 404 for the id of another home's photo", async () => {
  const { id } = await createPhoto(await createOwner(server));

  expect((await postPhoto(owner, await createJpeg(), { id })).status).toBe(404);
});

test("returns 404 when the home is erased during the upload", async () => {
  const request = postPhoto(owner, await createJpeg());

  const response = await commitDuringRequest(server, request, (transaction) =>
    deleteHome(transaction, owner.home.id),
  );

  expect(response.status).toBe(404);
});
