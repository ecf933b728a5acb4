/**
 * Reads, in one statement, the home's current position and which kinds of row changed after
 * `cursor`, so that a refresh queries only those kinds.
 */
export function findFeedState(database, homeId, cursor) {
  return database.queryOne(
    `SELECT id, owner_id, time_zone, change_sequence, event_count, head_hash,
       facts_change_sequence > $2 AS has_new_facts,
       EXISTS (SELECT FROM systems WHERE home_id = $1 AND change_sequence > $2) AS has_new_systems,
       EXISTS (SELECT FROM tasks WHERE home_id = $1 AND change_sequence > $2) AS has_new_tasks,
       EXISTS (SELECT FROM daily_scores WHERE home_id = $1 AND date > $4) AS has_new_scores,
       EXISTS (SELECT FROM confirmed_home_anchors WHERE home_id = $1 AND event_count > $5)
         AS has_new_anchors,
       CASE WHEN event_count = $3 THEN head_hash
         ELSE (SELECT previous_hash FROM home_events WHERE home_id = $1 AND sequence = $3)
       END AS head_hash_at_cursor
     FROM homes JOIN home_chains ON home_chains.home_id = homes.id
     WHERE id = $1`,
    [homeId, cursor.changeSequence, cursor.eventCount, cursor.scoreDate, cursor.anchoredEventCount],
  );
}

export function listConfirmedAnchors(database, homeId, { afterEventCount }) {
  return database.query(
    `SELECT anchor_date AS date, event_count, is_test_ledger FROM confirmed_home_anchors
     WHERE home_id = $1 AND event_count > $2
     ORDER BY event_count`,
    [homeId, afterEventCount],
  );
}
