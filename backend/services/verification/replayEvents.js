/**
 * What the chain says about the home, one system or one entry. A null hash means no content.
 * @typedef {object} SubjectHistory
 * @property {string | null} loggedHash content hash after the latest event
 * @property {string | null} anchoredHash content hash at the latest anchor
 * @property {string | null} firstAnchoredHash content hash at `firstAnchor`
 * @property {object | null} firstAnchor the earliest anchor at which the subject had content
 */

/** @returns {SubjectHistory} */
export function createEmptyHistory() {
  return { loggedHash: null, anchoredHash: null, firstAnchoredHash: null, firstAnchor: null };
}

/** @returns {Record<"home" | "system" | "entry", Map<string, SubjectHistory>>} by subject id */
export function replayEvents(events, anchors) {
  const histories = { home: new Map(), system: new Map(), entry: new Map() };

  /** Applies `newEvents` and returns the histories that they change. */
  function applyEvents(newEvents) {
    const contentEvents = newEvents.filter(({ kind }) => kind !== "home_transferred");
    return contentEvents.map(({ kind, subjectId, contentHash }) => {
      const [subjectType] = kind.split("_");
      const history = histories[subjectType].get(subjectId) ?? createEmptyHistory();
      histories[subjectType].set(subjectId, history);
      history.loggedHash = contentHash;
      return history;
    });
  }

  let anchoredCount = 0;
  for (const anchor of anchors) {
    for (const history of applyEvents(events.slice(anchoredCount, anchor.eventCount))) {
      history.anchoredHash = history.loggedHash;
      if (history.loggedHash && !history.firstAnchor) {
        history.firstAnchor = anchor;
        history.firstAnchoredHash = history.loggedHash;
      }
    }
    anchoredCount = anchor.eventCount;
  }
  applyEvents(events.slice(anchoredCount));
  return histories;
}
