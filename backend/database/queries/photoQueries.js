const PHOTO_COLUMNS = "id, home_id, width, height, sha256, thumbnail_sha256, is_damaged, taken_at";

export function findPhoto(database, photoId) {
  return database.queryOne(`SELECT ${PHOTO_COLUMNS} FROM photos WHERE id = $1`, [photoId]);
}

/** Resolves to null when the id is taken or the home was erased. */
export function insertPhoto(transaction, photo) {
  return transaction.queryOne(
    `INSERT INTO photos (id, home_id, width, height, sha256, thumbnail_sha256, taken_at, created_at)
     SELECT $1, id, $3, $4, $5, $6, $7, $7 FROM homes WHERE id = $2 FOR KEY SHARE
     ON CONFLICT (id) DO NOTHING
     RETURNING ${PHOTO_COLUMNS}`,
    [
      photo.id,
      photo.homeId,
      photo.width,
      photo.height,
      photo.sha256,
      photo.thumbnailSha256,
      photo.createdAt,
    ],
  );
}

/** Resolves to those of the photos that belong to the home. */
export function markPhotosAttached(database, homeId, photoIds) {
  return database.query(
    `UPDATE photos SET is_attached = true WHERE home_id = $1 AND id = ANY($2)
     RETURNING ${PHOTO_COLUMNS}`,
    [homeId, photoIds],
  );
}

export function updatePhotoDamage(database, photoId, isDamaged) {
  return database.query("UPDATE photos SET is_damaged = $2 WHERE id = $1", [photoId, isDamaged]);
}
