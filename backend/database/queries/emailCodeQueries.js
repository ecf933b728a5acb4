/** An address has one code at a time: a new one replaces the old. */
export function upsertEmailCode(database, { email, codeHash, expiresAt }) {
  return database.query(
    `INSERT INTO email_codes (email, code_hash, expires_at) VALUES ($1, $2, $3)
     ON CONFLICT (email) DO UPDATE SET code_hash = $2, expires_at = $3, attempt_count = 0`,
    [email, codeHash, expiresAt],
  );
}

/** Counts an attempt. Resolves to the code's hash, or to null when no attempt is left. */
export async function countCodeAttempt(database, { email, now, maxAttemptCount }) {
  const row = await database.queryOne(
    `UPDATE email_codes SET attempt_count = attempt_count + 1
     WHERE email = $1 AND expires_at > $2 AND attempt_count < $3
     RETURNING code_hash`,
    [email, now, maxAttemptCount],
  );
  return row?.codeHash ?? null;
}

/** Resolves to false when a concurrent request deleted the code first. */
export async function deleteEmailCode(database, { email, codeHash }) {
  const rows = await database.query(
    "DELETE FROM email_codes WHERE email = $1 AND code_hash = $2 RETURNING email",
    [email, codeHash],
  );
  return rows.length > 0;
}
