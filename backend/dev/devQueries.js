export function createSampleTable(database) {
  return database.query("CREATE TABLE IF NOT EXISTS added_samples (name text PRIMARY KEY)");
}

export function findAddedSample(database, name) {
  return database.queryOne("SELECT name FROM added_samples WHERE name = $1", [name]);
}

export function insertAddedSample(database, name) {
  return database.query("INSERT INTO added_samples VALUES ($1)", [name]);
}

/** Keeps a count that is absent. */
export function updateDiagnosisCounts(database, userId, { freeDiagnosesUsed, diagnosisCredits }) {
  return database.query(
    `UPDATE users SET free_diagnoses_used = coalesce($2, free_diagnoses_used),
       diagnosis_credits = coalesce($3, diagnosis_credits)
     WHERE id = $1`,
    [userId, freeDiagnosesUsed, diagnosisCredits],
  );
}
