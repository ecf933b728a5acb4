/** Reduces the result of each subject to the API's PassportVerdict. */
export function summarizeVerdict(results, latestAnchor, isChainValid) {
  const { entries } = results;
  const countEntries = (...outcomes) =>
    entries.filter(({ outcome }) => outcomes.includes(outcome)).length;
  const reason = isChainValid ? findReason(results, latestAnchor) : "mismatch";
  return {
    status: reason ? "altered" : "authentic",
    reason,
    anchorDate: latestAnchor?.checkpoint.date ?? null,
    blockHeight: latestAnchor?.blockHeight ?? null,
    blockTime: latestAnchor?.blockTime ?? null,
    isTestLedger: latestAnchor?.isTestLedger ?? false,
    entryCount: entries.length - countEntries("removed"),
    proEntryCount: entries.filter(({ parts }) => parts?.summary.fields.source === "pro").length,
    counts: {
      authentic: countEntries("authentic"),
      newer: countEntries("newer"),
      edited: countEntries("edited"),
      mismatched: countEntries("mismatch", "missing"),
      removed: countEntries("removed"),
    },
  };
}

/** Returns the most serious reason why the record is not authentic, or null when it is. */
function findReason({ homes, systems, entries }, latestAnchor) {
  const subjects = [...homes, ...systems, ...entries];
  if (subjects.some(({ outcome }) => outcome === "mismatch" || outcome === "missing")) {
    return "mismatch";
  }
  if (!latestAnchor) return "no_anchor";

  const changedSubjects = subjects.filter(
    ({ loggedHash, anchoredHash }) => loggedHash !== anchoredHash,
  );
  if (changedSubjects.length === 0) return null;
  const newerEntryCount = entries.filter(({ outcome }) => outcome === "newer").length;
  return changedSubjects.length === newerEntryCount ? "newer_entries" : "newer_changes";
}
