const USER_COLUMNS = `
  users.id, email, is_email_verified, password_hash IS NOT NULL AS has_password, role,
  plus_expires_at, plan_renews_at, free_diagnoses_used, diagnosis_credits, billing_account_id,
  pending_email, users.created_at`;

/** Resolves to null when the address is taken. */
export function insertUser(database, { email, passwordHash, role, isEmailVerified, createdAt }) {
  return database.queryOne(
    `INSERT INTO users (email, password_hash, role, is_email_verified, created_at)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (email) DO NOTHING
     RETURNING ${USER_COLUMNS}`,
    [email, passwordHash, role, isEmailVerified, createdAt],
  );
}

export function findUser(database, userId) {
  return database.queryOne(`SELECT ${USER_COLUMNS} FROM users WHERE id = $1`, [userId]);
}

export function lockUser(transaction, userId) {
  return transaction.queryOne(`SELECT ${USER_COLUMNS} FROM users WHERE id = $1 FOR NO KEY UPDATE`, [
    userId,
  ]);
}

/** Resolves to null when the account no longer has `passwordHash`. */
export function lockUserByPassword(transaction, { email, passwordHash }) {
  return transaction.queryOne(
    `SELECT ${USER_COLUMNS} FROM users WHERE email = $1 AND password_hash = $2 FOR SHARE`,
    [email, passwordHash],
  );
}

export function findUserByEmail(database, email) {
  return database.queryOne(`SELECT ${USER_COLUMNS} FROM users WHERE email = $1`, [email]);
}

export function findUserByTokenHash(database, tokenHash, now) {
  return database.queryOne(
    `SELECT ${USER_COLUMNS} FROM tokens JOIN users ON users.id = tokens.user_id
     WHERE token_hash = $1 AND expires_at > $2`,
    [tokenHash, now],
  );
}

export async function findPasswordHash(database, email) {
  const row = await database.queryOne("SELECT password_hash FROM users WHERE email = $1", [email]);
  return row?.passwordHash ?? null;
}

/** Also drops a pending address, which whoever knew the earlier password may have set. */
export function updatePasswordHash(database, userId, passwordHash) {
  return database.queryOne(
    `UPDATE users SET password_hash = $2, pending_email = NULL WHERE id = $1
     RETURNING ${USER_COLUMNS}`,
    [userId, passwordHash],
  );
}

export function updateEmail(database, userId, { email, isEmailVerified }) {
  return database.queryOne(
    `UPDATE users SET email = $2, is_email_verified = $3, pending_email = NULL WHERE id = $1
     RETURNING ${USER_COLUMNS}`,
    [userId, email, isEmailVerified],
  );
}

export function updatePendingEmail(database, userId, email) {
  return database.queryOne(
    `UPDATE users SET pending_email = $2 WHERE id = $1 RETURNING ${USER_COLUMNS}`,
    [userId, email],
  );
}

export function deleteUser(transaction, userId) {
  return transaction.query("DELETE FROM users WHERE id = $1", [userId]);
}
