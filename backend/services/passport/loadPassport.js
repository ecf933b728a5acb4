import { getLocalDate } from "@homestamp/domain/dates";
import { readRecordRows } from "../../database/queries/passportQueries.js";
import { recordShareLinkOpen } from "../../database/queries/shareLinkQueries.js";
import { listHomeAnchors } from "../anchoring/listHomeAnchors.js";
import { requireRow } from "../homes/homeAccess.js";
import { readHomeScore } from "../homes/homeScore.js";
import { verifyRecord } from "../verification/verifyRecord.js";
import { discloseRecord } from "./discloseRecord.js";
import { presentPassport } from "./presentPassport.js";

/**
 * @typedef {object} LoadedPassport
 * @property {object} passport the API's Passport; `link` is null in the owner's own copy
 * @property {object} verdict the API's PassportVerdict
 * @property {import("../verification/verifyRecord.js").DisclosedRecord} record
 * @property {Map<string, object>} photosById the disclosed rows of `photos`
 */

const FULL_DISCLOSURE = { includesDescriptions: true, includesCosts: true, includesPhotos: true };

/**
 * Verifies a home's record and discloses what `link` allows.
 * @returns {Promise<LoadedPassport>}
 */
export function loadSharedPassport(dependencies, link) {
  const { code, url, expiresAt, includesDescriptions, includesCosts, includesPhotos } = link;
  const publicLink = { code, url, expiresAt, includesDescriptions, includesCosts, includesPhotos };
  return loadPassport(dependencies, link.homeId, publicLink);
}

/** Returns the Passport that a verifier sees, and counts one open of `link`. */
export async function openPassport(dependencies, link) {
  const { passport } = await loadSharedPassport(dependencies, link);
  await recordShareLinkOpen(dependencies.database, link.id, dependencies.clock.now());
  return passport;
}

/**
 * Verifies a home's record and discloses all of it. The caller checks access to the home.
 * @returns {Promise<LoadedPassport>}
 */
export function loadOwnerPassport(dependencies, homeId) {
  return loadPassport(dependencies, homeId, null);
}

async function loadPassport({ database, clock }, homeId, link) {
  // Without one snapshot, a concurrent write would look like a row that differs from its event.
  const rows = await database.withTransaction(
    (transaction) => readPassportRows(transaction, homeId, clock.now()),
    { isSnapshot: true },
  );
  const disclosure = link ?? FULL_DISCLOSURE;
  const record = discloseRecord(rows, disclosure);
  const damagedEntries = rows.entries.filter(({ photos }) =>
    photos.some(({ isDamaged }) => isDamaged),
  );
  const result = verifyRecord(record, new Set(damagedEntries.map(({ id }) => id)));
  const disclosedPhotos = disclosure.includesPhotos
    ? rows.entries.flatMap(({ photos }) => photos)
    : [];
  return {
    passport: { ...presentPassport(rows, result), link },
    record,
    photosById: new Map(disclosedPhotos.map((photo) => [photo.id, photo])),
    verdict: result.verdict,
  };
}

async function readPassportRows(transaction, homeId, now) {
  const { photos, ...rows } = requireRow(await readRecordRows(transaction, homeId));
  const photosById = new Map(photos.map((photo) => [photo.id, photo]));
  const getPhoto = (id) => photosById.get(id) ?? { id, homeId, sha256: null, isDamaged: true };
  for (const entry of rows.entries) entry.photos = entry.photoIds.map(getPhoto);

  const today = getLocalDate(now, rows.home.timeZone);
  const { score } = await readHomeScore(transaction, rows.home, today);
  const anchors = await listHomeAnchors(transaction, rows.home.leafIndex);
  return { ...rows, anchors, score, today };
}
