export function insertActivity(transaction, activity) {
  const { userId, kind, requestId, transferId, details, createdAt } = activity;
  return transaction.query(
    `INSERT INTO activities (user_id, kind, request_id, transfer_id, details, created_at)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [userId, kind, requestId, transferId, details, createdAt],
  );
}

/** Newest first. */
export function listActivities(database, userId, { beforeId, limit }) {
  return database.query(
    `SELECT id, kind, request_id, transfer_id, details, is_read, created_at FROM activities
     WHERE user_id = $1 AND ($2::bigint IS NULL OR id < $2)
     ORDER BY id DESC
     LIMIT $3`,
    [userId, beforeId, limit],
  );
}

export function summarizeActivities(database, userId) {
  return database.queryOne(
    `SELECT (SELECT count(*) FROM activities WHERE user_id = $1 AND NOT is_read) AS unread_count,
       (SELECT max(id) FROM activities WHERE user_id = $1) AS latest_id`,
    [userId],
  );
}

export function markActivitiesRead(database, userId, throughId) {
  return database.query(
    "UPDATE activities SET is_read = true WHERE user_id = $1 AND id <= $2 AND NOT is_read",
    [userId, throughId],
  );
}
