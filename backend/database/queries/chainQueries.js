export function insertHomeChain(transaction, homeId) {
  return transaction.query(
    `WITH counter AS (UPDATE leaf_counter SET next_index = next_index + 1 RETURNING next_index)
     INSERT INTO home_chains (leaf_index, home_id) SELECT next_index - 1, $1 FROM counter`,
    [homeId],
  );
}

export function saveHomeEvents(transaction, homeId, events, head) {
  return transaction.query(
    `WITH inserted_events AS (
       INSERT INTO home_events
         (home_id, sequence, previous_hash, kind, subject_id, content_hash, recorded_at)
       SELECT $1, * FROM json_to_recordset($2) AS event(
         sequence integer, "previousHash" text, kind text, "subjectId" uuid, "contentHash" text,
         "recordedAt" timestamptz)
     ), updated_chain AS (
       UPDATE home_chains SET event_count = $3, head_hash = $4 WHERE home_id = $1
     )
     UPDATE homes SET change_sequence = $5, entry_count = $6 WHERE id = $1`,
    [
      homeId,
      JSON.stringify(events),
      head.eventCount,
      head.headHash,
      head.changeSequence,
      head.entryCount,
    ],
  );
}
