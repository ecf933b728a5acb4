/** The SQL counterpart of `summarizeEntries` in the domain package, for a record of any size. */
export function readEntrySummary(database, homeId, { windowStart, serviceTypes }) {
  return database.queryOne(
    `SELECT
       count(*) FILTER (WHERE date >= $2) AS recent_entry_count,
       coalesce(array_agg(DISTINCT system_id) FILTER (
         WHERE date >= $2 AND type = ANY($3) AND system_id IS NOT NULL), '{}') AS serviced_system_ids,
       coalesce(array_agg(DISTINCT to_char(win_date, 'YYYY-MM-DD')) FILTER (
         WHERE win_date IS NOT NULL), '{}') AS win_dates,
       count(*) FILTER (WHERE type = 'public_record') > 0 AS has_public_record
     FROM entries
     WHERE home_id = $1 AND deleted_at IS NULL`,
    [homeId, windowStart, serviceTypes],
  );
}

/** A day keeps its first value. */
export function insertDailyScore(database, { homeId, date, score }) {
  return database.query(
    `INSERT INTO daily_scores (home_id, date, score) SELECT id, $2, $3 FROM homes WHERE id = $1
     ON CONFLICT DO NOTHING`,
    [homeId, date, score],
  );
}

export function listDailyScores(database, homeId, { afterDate }) {
  return database.query(
    "SELECT date, score FROM daily_scores WHERE home_id = $1 AND date > $2 ORDER BY date",
    [homeId, afterDate],
  );
}

/** Homes older than their previous local day that have no score for it, in id order. */
export function listHomesMissingScore(database, { now, afterHomeId, limit }) {
  return database.query(
    `SELECT id AS home_id, previous_day.date
     FROM homes, LATERAL (SELECT ($1::timestamptz AT TIME ZONE time_zone)::date - 1 AS date) previous_day
     WHERE id > $2
       AND (created_at AT TIME ZONE time_zone)::date <= previous_day.date
       AND NOT EXISTS (SELECT FROM daily_scores WHERE home_id = id AND date = previous_day.date)
     ORDER BY id
     LIMIT $3`,
    [now, afterHomeId, limit],
  );
}
