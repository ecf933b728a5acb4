export function deleteExpiredRows(database, now) {
  return database.query(
    `WITH deleted_tokens AS (DELETE FROM tokens WHERE expires_at <= $1),
       deleted_codes AS (DELETE FROM email_codes WHERE expires_at <= $1)
     DELETE FROM rate_limits WHERE expire <= $2`,
    [now, now.getTime()],
  );
}

export function deleteUnattachedPhotos(transaction, { createdBefore, limit }) {
  return transaction.query(
    `DELETE FROM photos
     WHERE NOT is_attached
       AND id IN (SELECT id FROM photos WHERE NOT is_attached AND created_at < $1 LIMIT $2)
     RETURNING id, home_id`,
    [createdBefore, limit],
  );
}
