import { hash } from "node:crypto";

function normalizeText(text) {
  return (text ?? "").normalize().trim().replace(/\s+/g, " ").toLowerCase();
}

function createFingerprint({ date, costCents, description, vendor, systemName }) {
  const texts = [description, vendor, systemName].map(normalizeText);
  return hash("sha256", JSON.stringify([date, costCents, ...texts]), "base64");
}

/**
 * Adds `fingerprint` and `isDuplicate` to each row. A stored entry matches one row at most, so
 * identical rows of a file are all added once, and none of them by a second import.
 *
 * @param {object[]} storedEntries The result of `listEntriesForImport`. Each matches by its current
 *   content, or by the row from which it was imported.
 */
export function markDuplicates(rows, storedEntries) {
  const entriesByFingerprint = new Map();
  function indexEntry(fingerprint, entry) {
    if (!entriesByFingerprint.has(fingerprint)) entriesByFingerprint.set(fingerprint, []);
    entriesByFingerprint.get(fingerprint).push(entry);
  }
  // Candidates are taken from the end, so an entry imported from the row is preferred.
  for (const entry of storedEntries) indexEntry(createFingerprint(entry), entry);
  for (const entry of storedEntries) indexEntry(entry.importFingerprint, entry);

  const matchedEntries = new Set();
  return rows.map((row) => {
    const fingerprint = createFingerprint(row);
    const candidates = entriesByFingerprint.get(fingerprint) ?? [];
    while (matchedEntries.has(candidates.at(-1))) candidates.pop();
    const isDuplicate = candidates.length > 0;
    if (isDuplicate) matchedEntries.add(candidates.pop());
    return { ...row, fingerprint, isDuplicate };
  });
}
