import { getSystemHealth } from "@homestamp/domain/health";

/**
 * Builds the API's Passport. Each field comes from a disclosed part, so a withheld one cannot leak.
 * @param {object} rows the live rows, which give the order, the photo ids and the score
 * @param {object} result of `verifyRecord`
 */
export function presentPassport(rows, result) {
  const { score, today } = rows;
  const [home] = presentInRowOrder([rows.home], result.homes, () => ({ score }));
  const systems = presentInRowOrder(rows.systems, result.systems, (subject, system) => ({
    health: getSystemHealth(system, today),
  }));
  const entries = presentInRowOrder(rows.entries, result.entries, presentEntryParts);
  return { ...result.verdict, home, systems, entries };
}

/** Lists the subject of each row, then the subjects that are in the chain but have no row. */
function presentInRowOrder(rows, subjects, getExtraFields) {
  const subjectsById = new Map(subjects.map((subject) => [subject.id, subject]));
  const presentSubjects = rows.map((row) => {
    const subject = subjectsById.get(row.id);
    return Object.assign(
      presentCheck(subject),
      subject.parts.summary.fields,
      getExtraFields(subject, row),
    );
  });
  return presentSubjects.concat(subjects.filter(({ parts }) => !parts).map(presentCheck));
}

/** Returns the API's CheckResult for one subject of `verifyRecord`. */
export function presentCheck({ id, outcome, firstAnchor, firstAnchoredHash, loggedHash }) {
  const isAltered = outcome !== "authentic" && outcome !== "removed";
  return {
    id,
    status: isAltered ? "altered" : outcome,
    reason: isAltered ? outcome : null,
    firstAnchorDate: firstAnchor?.checkpoint.date ?? null,
    firstBlockTime: firstAnchor?.blockTime ?? null,
    isEdited: Boolean(firstAnchor && loggedHash) && loggedHash !== firstAnchoredHash,
  };
}

function presentEntryParts({ parts, loggedHash }, entry) {
  const fields = { contentHash: loggedHash, salts: {}, withheldHashes: {} };
  for (const [name, part] of Object.entries(parts)) {
    if (part.fields) fields.salts[name] = part.salt;
    else fields.withheldHashes[name] = part.hash;
  }
  if (parts.photos.fields) {
    fields.photos = entry.photos.map(({ id, sha256, isDamaged }) => ({ id, sha256, isDamaged }));
  }
  return Object.assign(fields, parts.description.fields, parts.cost.fields);
}
