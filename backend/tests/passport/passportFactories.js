import { randomUUID } from "node:crypto";
import { buffer } from "node:stream/consumers";
import yauzl from "yauzl";
import { verifyBundle } from "../../services/bundle/verifyBundle.js";
import { getBody } from "../support/apiClient.js";
import { createEntry, createOwner, createPhoto } from "../support/factories.js";
import { DAY_MS } from "../support/fakeClock.js";

export const FULL_DISCLOSURE = {
  includesDescriptions: true,
  includesCosts: true,
  includesPhotos: true,
};

export function buildShareLink(owner, fields) {
  return { id: randomUUID(), homeId: owner.home.id, expiresInDays: 30, ...fields };
}

export function createShareLink(owner, fields) {
  return getBody(owner.post("/share-links", buildShareLink(owner, fields)));
}

export function anchorToday(server) {
  return getBody(server.guest.post("/dev/anchor"));
}

export function anchorNextDay(server) {
  server.clock.advance(DAY_MS);
  return anchorToday(server);
}

/** An anchored home with a roof from 2011, an entry with a cost and a photo, another entry and a link. */
export async function createAnchoredRecord(server, linkFields = FULL_DISCLOSURE) {
  const owner = await createOwner(server, { roofYear: 2011 });
  const photo = await createPhoto(owner);
  const entry = await createEntry(owner, {
    description: "Replaced the chimney flashing",
    vendor: "Sample Roofing",
    costCents: 128_450,
    photoIds: [photo.id],
  });
  const otherEntry = await createEntry(owner, { date: "2026-05-04" });
  const link = await createShareLink(owner, linkFields);
  await anchorToday(server);
  return { owner, photo, entry, otherEntry, link };
}

export function getPassport(server, link) {
  return getBody(server.guest.get(`/verify/${link.code}`));
}

export function findById(items, { id }) {
  return items.find((item) => item.id === id);
}

/** @param {"report.pdf" | "bundle.zip"} fileName */
export function downloadFile(server, link, fileName) {
  return getBody(server.guest.get(`/verify/${link.code}/${fileName}`).responseType("blob"));
}

/** Resolves to the files of the link's proof bundle, by name. */
export async function downloadBundleFiles(server, link) {
  const zipFile = await yauzl.fromBufferPromise(await downloadFile(server, link, "bundle.zip"));
  const files = new Map();
  for await (const entry of zipFile.eachEntry()) {
    files.set(entry.fileName, await buffer(await zipFile.openReadStreamPromise(entry)));
  }
  return files;
}

export function verifyBundleFiles(server, files) {
  return verifyBundle({ readFile: async (name) => files.get(name) ?? null }, server.calendar.url);
}
