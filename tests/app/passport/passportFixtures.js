import { hash, randomUUID } from "node:crypto";
import {
  createContentDocument,
  createPartDocument,
  getEntryParts,
} from "@homestamp/domain/hashedFields";
import canonicalize from "canonicalize";

export const CODE = "K7QM4XPD";

const AUTHENTIC_CHECK = {
  status: "authentic",
  reason: null,
  firstAnchorDate: "2026-01-03",
  firstBlockTime: "2026-01-03T02:00:00.000Z",
  isEdited: false,
};

const hashJson = (value) => hash("sha256", canonicalize(value));

/** An authentic entry that discloses its description and cost and withholds its photos. */
export function buildSharedEntry(values) {
  const entry = {
    ...AUTHENTIC_CHECK,
    id: randomUUID(),
    type: "repair",
    date: "2025-12-30",
    systemId: null,
    source: "owner",
    parentEntryId: null,
    description: "Gutter guards",
    vendor: null,
    costCents: 21_100,
    quotedCents: null,
    salts: { summary: "a1", description: "b2", cost: "c3" },
    withheldHashes: { photos: "d4" },
    ...values,
  };
  const parts = getEntryParts(entry, []);
  const partHashes = { ...entry.withheldHashes };
  for (const [name, salt] of Object.entries(entry.salts)) {
    partHashes[name] = hashJson(createPartDocument({ name, salt, fields: parts[name] }));
  }
  return { ...entry, contentHash: hashJson(createContentDocument(partHashes)) };
}

export function buildVerdict({ counts, ...values } = {}) {
  return {
    status: "authentic",
    reason: null,
    anchorDate: "2026-01-10",
    blockHeight: 931_200,
    blockTime: "2026-01-10T06:00:00.000Z",
    isTestLedger: false,
    entryCount: 48,
    proEntryCount: 0,
    counts: { authentic: 48, newer: 0, edited: 0, mismatched: 0, removed: 0, ...counts },
    ...values,
  };
}

export function buildShareLink(values) {
  return {
    id: randomUUID(),
    code: CODE,
    url: `https://api.test/passport/${CODE}`,
    label: "For my insurer",
    includesDescriptions: true,
    includesCosts: true,
    includesPhotos: false,
    revoked: false,
    isActive: true,
    openCount: 2,
    expiresAt: "2099-01-01T00:00:00.000Z",
    ...values,
  };
}

export function buildPassport({ entries = [buildSharedEntry()], ...verdictValues } = {}) {
  const facts = { yearBuilt: 1964, sqft: 1840, beds: 3, baths: 2.5, heating: null, score: 72 };
  return {
    ...buildVerdict(verdictValues),
    link: buildShareLink(),
    home: { ...AUTHENTIC_CHECK, ...facts, address: "418 Alder Street, Portland, OR 97214" },
    systems: [],
    entries,
  };
}
