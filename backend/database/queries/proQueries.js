/** A subquery for statements that have `pros` in scope. */
export const COMPLETED_JOB_COUNT = `
  (SELECT count(*) FROM pro_jobs done WHERE done.pro_id = pros.id AND done.completed_on IS NOT NULL)`;

const PROFILE_COLUMNS = `
  id, business_name, phone, trades, base, license_number, is_accepting_jobs, is_suspended,
  ${COMPLETED_JOB_COUNT} AS completed_job_count`;

export function findPro(database, proId) {
  return database.queryOne(`SELECT ${PROFILE_COLUMNS} FROM pros WHERE id = $1`, [proId]);
}

export function upsertPro(database, pro) {
  return database.queryOne(
    `INSERT INTO pros
       (id, business_name, phone, trades, base, lat, lng, license_number, is_accepting_jobs)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
     ON CONFLICT (id) DO UPDATE SET business_name = $2, phone = $3, trades = $4, base = $5,
       lat = $6, lng = $7, license_number = $8, is_accepting_jobs = $9
     RETURNING ${PROFILE_COLUMNS}`,
    [
      pro.id,
      pro.businessName,
      pro.phone,
      pro.trades,
      pro.base,
      pro.lat,
      pro.lng,
      pro.licenseNumber,
      pro.isAcceptingJobs,
    ],
  );
}

export function updateSuspension(transaction, proId, isSuspended) {
  return transaction.query("UPDATE pros SET is_suspended = $2 WHERE id = $1", [proId, isSuspended]);
}

/** Locks in id order, so that two requests to the same pros cannot deadlock. */
export function markProsOffered(transaction, proIds, now) {
  return transaction.query(
    `UPDATE pros SET last_offered_at = $2
     WHERE id IN (SELECT id FROM pros WHERE id = ANY($1) ORDER BY id FOR NO KEY UPDATE)`,
    [proIds, now],
  );
}

/**
 * Available pros of a trade within `radiusKm`: least recently offered first, then nearest.
 * The index narrows the rows to `bounds`, and the haversine formula then measures each.
 * @param {string[] | null} search.onlyProIds
 */
export function listProsInRange(database, search) {
  const { trade, center, bounds, earthRadiusKm, radiusKm, onlyProIds, excludedProIds } = search;
  return database.query(
    `SELECT id, business_name, license_number, distance_km,
       ${COMPLETED_JOB_COUNT} AS completed_job_count
     FROM (
       SELECT id, last_offered_at, distance_km
       FROM pros, LATERAL (
         SELECT 2 * $8::float8 * asin(sqrt(
           sind((lat - $2) / 2) ^ 2 + cosd($2) * cosd(lat) * sind((lng - $3) / 2) ^ 2
         )) AS distance_km
       ) measured
       WHERE lng BETWEEN $4 AND $6 AND lat BETWEEN $5 AND $7
         AND is_accepting_jobs AND NOT is_suspended
         AND $1 = ANY(trades)
         AND ($10::uuid[] IS NULL OR id = ANY($10))
         AND id <> ALL($11::uuid[])
         AND distance_km <= $9
       ORDER BY last_offered_at NULLS FIRST, distance_km, id
       -- Keeps the check below from moving inside, where it would run for every pro in range.
       OFFSET 0
     ) ranked
     JOIN pros USING (id)
     WHERE (SELECT is_email_verified FROM users WHERE users.id = ranked.id)
     ORDER BY ranked.last_offered_at NULLS FIRST, distance_km, id
     LIMIT $12`,
    [
      trade,
      center.lat,
      center.lng,
      bounds.west,
      bounds.south,
      bounds.east,
      bounds.north,
      earthRadiusKm,
      radiusKm,
      onlyProIds,
      excludedProIds,
      search.limit,
    ],
  );
}
