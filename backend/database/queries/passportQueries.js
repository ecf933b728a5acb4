/** Reads the hashed rows of a home with their secrets and events. Null when the home is absent. */
export async function readRecordRows(transaction, homeId) {
  const home = await transaction.queryOne(
    `SELECT id, address, time_zone, year_built, sqft, beds, baths, heating, secret, leaf_index
     FROM homes JOIN home_chains ON home_id = id WHERE id = $1`,
    [homeId],
  );
  if (!home) return null;

  const systems = await transaction.query(
    `SELECT id, kind, label, install_year, expected_life_years, is_archived, secret
     FROM systems WHERE home_id = $1 ORDER BY is_archived, created_at, label`,
    [homeId],
  );
  const entries = await transaction.query(
    `SELECT id, type, date, system_id, source, parent_entry_id, description, vendor, cost_cents,
       quoted_cents, photo_ids, secret
     FROM entries WHERE home_id = $1 AND deleted_at IS NULL
     ORDER BY date DESC, created_at DESC, id DESC`,
    [homeId],
  );
  const photos = await transaction.query(
    "SELECT id, home_id, sha256, thumbnail_sha256, is_damaged FROM photos WHERE home_id = $1",
    [homeId],
  );
  const events = await transaction.query(
    `SELECT sequence, previous_hash, kind, subject_id, content_hash, recorded_at
     FROM home_events WHERE home_id = $1 ORDER BY sequence`,
    [homeId],
  );
  return { home, systems, entries, photos, events };
}

/** Finds a photo that belongs to one of the home's current entries. */
export function findEntryPhoto(database, homeId, photoId) {
  return database.queryOne(
    `SELECT id, home_id, sha256, thumbnail_sha256, is_damaged FROM photos
     WHERE id = $2 AND home_id = $1 AND EXISTS (
       SELECT FROM entries WHERE home_id = $1 AND deleted_at IS NULL AND $2 = ANY(photo_ids)
     )`,
    [homeId, photoId],
  );
}

/** Lists attached photos in id order, starting after `afterId`. */
export function listPhotosToAudit(database, { afterId, limit }) {
  return database.query(
    `SELECT id, home_id, sha256, thumbnail_sha256, is_damaged FROM photos
     WHERE is_attached AND ($1::uuid IS NULL OR id > $1) ORDER BY id LIMIT $2`,
    [afterId, limit],
  );
}
