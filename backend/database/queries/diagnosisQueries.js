const DIAGNOSIS_COLUMNS = `
  id, home_id, photo_ids, text, status, failure_reason, engine_name, evidence, answers, question,
  hazards, likely_issue_codes, issue_code, confidence, based_on, paid_by, created_at`;

// pg would send a JavaScript array as a PostgreSQL array, not as JSON.
function toJson(value) {
  return value === null ? null : JSON.stringify(value);
}

export function findDiagnosis(database, diagnosisId) {
  return database.queryOne(`SELECT ${DIAGNOSIS_COLUMNS} FROM diagnoses WHERE id = $1`, [
    diagnosisId,
  ]);
}

/** Newest first. */
export function listDiagnoses(database, homeId, { afterDiagnosisId, limit } = {}) {
  return database.query(
    `SELECT ${DIAGNOSIS_COLUMNS} FROM diagnoses
     WHERE home_id = $1
       AND ($2::uuid IS NULL OR (created_at, id) <
         (SELECT created_at, id FROM diagnoses WHERE id = $2 AND home_id = $1))
     ORDER BY created_at DESC, id DESC
     LIMIT $3`,
    [homeId, afterDiagnosisId, limit],
  );
}

/** Inserts or replaces the row. Resolves to null when the id is taken by another home. */
export function upsertDiagnosis(transaction, diagnosis) {
  return transaction.queryOne(
    `INSERT INTO diagnoses (${DIAGNOSIS_COLUMNS})
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17)
     ON CONFLICT (id) DO UPDATE SET photo_ids = $3, text = $4, status = $5, failure_reason = $6,
       engine_name = $7, evidence = $8, answers = $9, question = $10, hazards = $11,
       likely_issue_codes = $12, issue_code = $13, confidence = $14, based_on = $15, paid_by = $16,
       created_at = $17
       WHERE diagnoses.home_id = $2
     RETURNING ${DIAGNOSIS_COLUMNS}`,
    [
      diagnosis.id,
      diagnosis.homeId,
      diagnosis.photoIds,
      diagnosis.text,
      diagnosis.status,
      diagnosis.failureReason,
      diagnosis.engineName,
      toJson(diagnosis.evidence),
      toJson(diagnosis.answers),
      toJson(diagnosis.question),
      toJson(diagnosis.hazards),
      diagnosis.likelyIssueCodes,
      diagnosis.issueCode,
      diagnosis.confidence,
      diagnosis.basedOn,
      diagnosis.paidBy,
      diagnosis.createdAt,
    ],
  );
}

export function updateDiagnosisIssue(database, diagnosisId, issueCode) {
  return database.queryOne(
    `UPDATE diagnoses SET issue_code = $2 WHERE id = $1 RETURNING ${DIAGNOSIS_COLUMNS}`,
    [diagnosisId, issueCode],
  );
}
