import { COMPLETED_JOB_COUNT } from "./proQueries.js";

const RECIPIENTS = `
  SELECT coalesce(json_agg(json_build_object(
    'id', pros.id, 'businessName', business_name, 'licenseNumber', license_number,
    'completedJobCount', ${COMPLETED_JOB_COUNT},
    'distanceKm', distance_km, 'hasDeclined', has_declined
  ) ORDER BY distance_km, pros.id), '[]')
  FROM request_recipients JOIN pros ON pros.id = pro_id WHERE request_id = requests.id`;

const QUOTES = `
  SELECT coalesce(json_agg(json_build_object(
    'id', quotes.id, 'requestId', request_id, 'proId', pro_id, 'amountCents', amount_cents,
    'earliestDate', earliest_date, 'message', message, 'status', quotes.status, 'version', version
  ) ORDER BY amount_cents, quotes.id), '[]')
  FROM quotes WHERE request_id = requests.id`;

const JOB = `
  SELECT json_build_object(
    'proId', pro_id, 'businessName', pro_jobs.business_name, 'phone', phone, 'email', email,
    'quotedCents', quoted_cents, 'earliestDate', earliest_date, 'invoicePhotoId', invoice_photo_id,
    'finalCostCents', final_cost_cents, 'workDone', work_done, 'costReason', cost_reason,
    'entryId', entry_id, 'completedOn', completed_on)
  FROM pro_jobs LEFT JOIN pros ON pros.id = pro_id LEFT JOIN users ON users.id = pro_id
  WHERE request_id = requests.id`;

// A row holds every side's data. Only presentRequest decides what a user sees of it.
const SELECT_REQUESTS = `
  SELECT requests.id, home_id, address, time_zone, requests.owner_id, owners.email AS owner_email,
    is_inherited, diagnosis_id, system_id, trade, title, snapshot, preferred_window AS window,
    notes, contact_phone, status, cancel_reason, requests.created_at,
    (${RECIPIENTS}) AS recipients, (${QUOTES}) AS quotes, (${JOB}) AS job
  FROM requests
  LEFT JOIN homes ON homes.id = home_id
  LEFT JOIN users owners ON owners.id = requests.owner_id`;

const IS_LIVE = "status IN ('open', 'quoted', 'accepted')";

const PAGE = `
  AND ($3::uuid IS NULL OR (requests.created_at, requests.id) <
    (SELECT created_at, id FROM requests WHERE id = $3))
  ORDER BY requests.created_at DESC, requests.id DESC
  LIMIT $4`;

export function findRequest(database, requestId) {
  return database.queryOne(`${SELECT_REQUESTS} WHERE requests.id = $1`, [requestId]);
}

export function findLiveDiagnosisRequest(database, diagnosisId) {
  return database.queryOne(`SELECT id FROM requests WHERE diagnosis_id = $1 AND ${IS_LIVE}`, [
    diagnosisId,
  ]);
}

/** Newest first. */
export function listOwnerRequests(database, home, { afterRequestId, limit }) {
  return database.query(
    `${SELECT_REQUESTS} WHERE home_id = $1 AND requests.owner_id = $2 ${PAGE}`,
    [home.id, home.ownerId, afterRequestId, limit],
  );
}

/**
 * Newest first.
 * @param {"inbox" | "scheduled" | "past"} filter.group
 */
export function listProRequests(database, proId, { group, afterRequestId, limit }) {
  return database.query(
    `${SELECT_REQUESTS}
     JOIN request_recipients own ON own.request_id = requests.id AND own.pro_id = $1
     LEFT JOIN pro_jobs own_job ON own_job.request_id = requests.id AND own_job.pro_id = $1
     WHERE $2 = CASE
       WHEN status IN ('open', 'quoted') AND NOT own.has_declined THEN 'inbox'
       WHEN status = 'accepted' AND own_job.pro_id IS NOT NULL THEN 'scheduled'
       ELSE 'past' END
     ${PAGE}`,
    [proId, group, afterRequestId, limit],
  );
}

export function listLiveHomeRequests(database, homeId) {
  return database.query(`${SELECT_REQUESTS} WHERE home_id = $1 AND ${IS_LIVE}`, [homeId]);
}

/** In the order of their homes' ids, which is the order to lock them in. */
export function listLiveProRequestIds(database, proId) {
  return database.query(
    `SELECT id FROM requests JOIN request_recipients ON request_id = id
     WHERE pro_id = $1 AND ${IS_LIVE} ORDER BY home_id`,
    [proId],
  );
}
