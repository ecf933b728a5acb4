const LINK_COLUMNS = `id, home_id, code, label, includes_descriptions, includes_costs,
  includes_photos, revoked, open_count, last_opened_at, expires_at, created_at`;

/** Returns null when the id is taken. */
export function insertShareLink(database, link) {
  return database.queryOne(
    `INSERT INTO share_links (id, home_id, creator_id, code, label, includes_descriptions,
       includes_costs, includes_photos, expires_at, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
     ON CONFLICT (id) DO NOTHING RETURNING ${LINK_COLUMNS}`,
    [
      link.id,
      link.homeId,
      link.creatorId,
      link.code,
      link.label,
      link.includesDescriptions,
      link.includesCosts,
      link.includesPhotos,
      link.expiresAt,
      link.createdAt,
    ],
  );
}

export function findShareLink(database, id, creatorId) {
  return database.queryOne(
    `SELECT ${LINK_COLUMNS} FROM share_links WHERE id = $1 AND creator_id = $2`,
    [id, creatorId],
  );
}

export function findShareLinkByCode(database, code) {
  return database.queryOne(`SELECT ${LINK_COLUMNS} FROM share_links WHERE code = $1`, [code]);
}

export function listShareLinks(database, { homeId, creatorId, now, limit }) {
  return database.query(
    `SELECT ${LINK_COLUMNS} FROM share_links WHERE home_id = $1 AND creator_id = $2
     ORDER BY revoked OR expires_at <= $3, created_at DESC, id LIMIT $4`,
    [homeId, creatorId, now, limit],
  );
}

export async function countActiveShareLinks(database, homeId, now) {
  const { linkCount } = await database.queryOne(
    `SELECT count(*)::integer AS link_count FROM share_links
     WHERE home_id = $1 AND NOT revoked AND expires_at > $2`,
    [homeId, now],
  );
  return linkCount;
}

export function recordShareLinkOpen(database, id, now) {
  return database.query(
    "UPDATE share_links SET open_count = open_count + 1, last_opened_at = $2 WHERE id = $1",
    [id, now],
  );
}

export function markShareLinkRevoked(database, id) {
  return database.queryOne(
    `UPDATE share_links SET revoked = true WHERE id = $1 RETURNING ${LINK_COLUMNS}`,
    [id],
  );
}

export function revokeHomeShareLinks(transaction, homeId) {
  return transaction.query("UPDATE share_links SET revoked = true WHERE home_id = $1", [homeId]);
}
