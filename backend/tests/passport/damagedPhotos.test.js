import { auditPhotosJob } from "../../jobs/auditPhotosJob.js";
import { useTestServer } from "../support/testServer.js";
import { replacePhotoFile } from "./forgeries.js";
import { createAnchoredRecord, findById, getPassport } from "./passportFactories.js";

const server = useTestServer();

test("a swapped photo file is not served, and the request marks its entry as altered", async () => {
  const { link, entry, photo } = await createAnchoredRecord(server);
  await replacePhotoFile(server, photo);

  await server.guest.get(`/verify/${link.code}/photos/${photo.id}`).expect(404);

  expect(findById((await getPassport(server, link)).entries, entry).status).toBe("altered");
});

test("an entry is authentic again once the audit finds its photo restored", async () => {
  const { link, photo } = await createAnchoredRecord(server);
  const { photoStorage } = server.dependencies;
  const originalBytes = await photoStorage.read(photo.storageKey);
  await photoStorage.delete(photo.storageKey);
  await auditPhotosJob.run(server.dependencies);

  await photoStorage.write(photo.storageKey, originalBytes);
  await auditPhotosJob.run(server.dependencies);

  expect((await getPassport(server, link)).status).toBe("authentic");
});
