import {
  createContentDocument,
  createPartDocument,
  getEntryParts,
} from "@homestamp/domain/hashedFields";
import canonicalize from "canonicalize";
import { CryptoDigestAlgorithm, digestStringAsync } from "expo-crypto";

/** @typedef {import("../api/schema").components["schemas"]["Passport"]} Passport */

function hashJson(value) {
  return digestStringAsync(CryptoDigestAlgorithm.SHA256, canonicalize(value));
}

async function calculateContentHash(entry) {
  const parts = getEntryParts(
    entry,
    entry.photos?.map(({ sha256 }) => sha256),
  );
  const partHashes = { ...entry.withheldHashes };
  for (const [name, salt] of Object.entries(entry.salts)) {
    partHashes[name] = await hashJson(createPartDocument({ name, salt, fields: parts[name] }));
  }
  return hashJson(createContentDocument(partHashes));
}

/**
 * Recomputes each entry's hash from the fields that the app shows. An entry that differs from its
 * logged hash becomes a mismatch, whatever the server said, and so does the verdict.
 * @param {Passport} passport
 * @returns {Promise<Passport>}
 */
export async function recheckPassport(passport) {
  const counts = { ...passport.counts };

  async function recheckEntry(entry) {
    const countName = entry.status === "authentic" ? "authentic" : entry.reason;
    const isReportedIntact = ["authentic", "newer", "edited"].includes(countName);
    if (!isReportedIntact || (await calculateContentHash(entry)) === entry.contentHash) {
      return entry;
    }

    counts[countName] -= 1;
    counts.mismatched += 1;
    return { ...entry, status: "altered", reason: "mismatch" };
  }

  const entries = await Promise.all(passport.entries.map(recheckEntry));
  if (counts.mismatched === passport.counts.mismatched) return passport;
  return { ...passport, status: "altered", reason: "mismatch", counts, entries };
}
