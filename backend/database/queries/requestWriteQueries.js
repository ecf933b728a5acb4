/** Resolves to null when the id is taken. */
export function insertRequest(transaction, request) {
  return transaction.queryOne(
    `INSERT INTO requests (id, home_id, owner_id, diagnosis_id, system_id, trade, title, snapshot,
       preferred_window, notes, contact_phone, status, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, 'open', $12)
     ON CONFLICT (id) DO NOTHING
     RETURNING id`,
    [
      request.id,
      request.homeId,
      request.ownerId,
      request.diagnosisId,
      request.systemId,
      request.trade,
      request.title,
      request.snapshot,
      request.window,
      request.notes,
      request.contactPhone,
      request.createdAt,
    ],
  );
}

export function insertRecipients(transaction, requestId, pros) {
  return transaction.query(
    `INSERT INTO request_recipients (request_id, pro_id, distance_km)
     SELECT $1, * FROM unnest($2::uuid[], $3::float8[])`,
    [requestId, pros.map((pro) => pro.id), pros.map((pro) => pro.distanceKm)],
  );
}

export function updateRequestStatus(transaction, requestId, status, cancelReason = null) {
  return transaction.query("UPDATE requests SET status = $2, cancel_reason = $3 WHERE id = $1", [
    requestId,
    status,
    cancelReason,
  ]);
}

/** Also withdraws the pro's quote. */
export function markRecipientDeclined(transaction, requestId, proId) {
  return transaction.query(
    `WITH withdrawn AS (DELETE FROM quotes WHERE request_id = $1 AND pro_id = $2)
     UPDATE request_recipients SET has_declined = true WHERE request_id = $1 AND pro_id = $2`,
    [requestId, proId],
  );
}

/**
 * Takes a home's requests from their owner, with the notes and phone number that were the owner's.
 * @param {string | null} newOwnerId Receives the scheduled jobs.
 */
export function detachHomeRequests(transaction, homeId, newOwnerId) {
  return transaction.query(
    `WITH unlinked AS (
       UPDATE activities SET request_id = NULL FROM requests
       WHERE requests.id = request_id AND home_id = $1 AND user_id = owner_id
     )
     UPDATE requests SET notes = '', preferred_window = '', contact_phone = NULL,
       owner_id = CASE WHEN status = 'accepted' THEN $2::uuid END,
       is_inherited = is_inherited OR status = 'accepted'
     WHERE home_id = $1`,
    [homeId, newOwnerId],
  );
}

/** @param {object} emptyFields Replace the fields of the same names in each snapshot. */
export function clearHomeSnapshots(transaction, homeId, emptyFields) {
  return transaction.query("UPDATE requests SET snapshot = snapshot || $2 WHERE home_id = $1", [
    homeId,
    emptyFields,
  ]);
}
