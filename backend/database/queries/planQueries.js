export function lockBillingAccount(transaction, billingAccountId) {
  return transaction.queryOne(
    "SELECT id, diagnosis_credits FROM users WHERE billing_account_id = $1 FOR NO KEY UPDATE",
    [billingAccountId],
  );
}

export function updatePlusPeriod(database, userId, { plusExpiresAt, planRenewsAt }) {
  return database.query(
    "UPDATE users SET plus_expires_at = $2, plan_renews_at = $3 WHERE id = $1",
    [userId, plusExpiresAt, planRenewsAt],
  );
}

/** @param {number} creditChange Negative to take credits away. */
export function addDiagnosisCredits(database, userId, creditChange) {
  return database.query(
    "UPDATE users SET diagnosis_credits = diagnosis_credits + $2 WHERE id = $1",
    [userId, creditChange],
  );
}

export function incrementFreeDiagnosesUsed(database, userId) {
  return database.query(
    "UPDATE users SET free_diagnoses_used = free_diagnoses_used + 1 WHERE id = $1",
    [userId],
  );
}
