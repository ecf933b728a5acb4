export function insertToken(database, { tokenHash, userId, expiresAt }) {
  return database.query(
    "INSERT INTO tokens (token_hash, user_id, expires_at) VALUES ($1, $2, $3)",
    [tokenHash, userId, expiresAt],
  );
}

export function updateTokenExpiry(database, tokenHash, expiresAt) {
  return database.query("UPDATE tokens SET expires_at = $2 WHERE token_hash = $1", [
    tokenHash,
    expiresAt,
  ]);
}

export function deleteToken(database, tokenHash) {
  return database.query("DELETE FROM tokens WHERE token_hash = $1", [tokenHash]);
}

export function deleteUserTokens(database, userId, { exceptTokenHash = null } = {}) {
  return database.query(
    "DELETE FROM tokens WHERE user_id = $1 AND token_hash IS DISTINCT FROM $2",
    [userId, exceptTokenHash],
  );
}
