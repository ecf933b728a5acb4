const PURCHASE_COLUMNS = `
  store, purchase_id, product_id, billing_account_id, state, is_test, quantity,
  granted_credit_count`;

export async function findSubscriptionAccountId(database, { store, subscriptionId }) {
  const row = await database.queryOne(
    `SELECT billing_account_id FROM purchases
     WHERE store = $1 AND subscription_id = $2 AND billing_account_id IS NOT NULL
     ORDER BY expires_at DESC
     LIMIT 1`,
    [store, subscriptionId],
  );
  return row?.billingAccountId ?? null;
}

/**
 * Locks the purchase's row, which a new purchase gets with state pending, and resolves to it.
 * `billingAccountId` becomes the owner only when the row has none.
 */
export function claimPurchase(transaction, purchase, billingAccountId) {
  const { store, purchaseId, subscriptionId, productId, isTest, quantity } = purchase;
  return transaction.queryOne(
    `INSERT INTO purchases (store, purchase_id, subscription_id, product_id, is_test, quantity,
       billing_account_id, state, observed_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, 'pending', '-infinity')
     ON CONFLICT (store, purchase_id) DO UPDATE
       SET billing_account_id = coalesce(purchases.billing_account_id, excluded.billing_account_id)
     RETURNING ${PURCHASE_COLUMNS}`,
    [store, purchaseId, subscriptionId, productId, isTest, quantity, billingAccountId],
  );
}

/** Resolves to null, with no change, when the row is voided or holds a newer observation. */
export function updatePurchaseState(
  transaction,
  { store, purchaseId, state, observedAt, expiresAt },
) {
  return transaction.queryOne(
    `UPDATE purchases SET state = $3, observed_at = $4, expires_at = coalesce($5, expires_at)
     WHERE store = $1 AND purchase_id = $2 AND observed_at <= $4 AND state <> 'voided'
     RETURNING ${PURCHASE_COLUMNS}`,
    [store, purchaseId, state, observedAt, expiresAt],
  );
}

export function updatePurchaseRenewal(transaction, { store, purchaseId, renewal }) {
  return transaction.query(
    `UPDATE purchases SET is_auto_renewing = $3, grace_expires_at = $4, renewal_observed_at = $5
     WHERE store = $1 AND purchase_id = $2 AND coalesce(renewal_observed_at <= $5, true)`,
    [store, purchaseId, renewal.isAutoRenewing, renewal.graceExpiresAt, renewal.observedAt],
  );
}

export function addGrantedCredits(transaction, { store, purchaseId }, creditChange) {
  return transaction.query(
    `UPDATE purchases SET granted_credit_count = granted_credit_count + $3
     WHERE store = $1 AND purchase_id = $2`,
    [store, purchaseId, creditChange],
  );
}

/** The paid period that ends last, or null. Renewal is assumed until the store says otherwise. */
export function findLatestPaidPeriod(database, billingAccountId) {
  return database.queryOne(
    `SELECT greatest(expires_at, grace_expires_at) AS plus_expires_at,
       CASE WHEN coalesce(is_auto_renewing, true) THEN expires_at END AS plan_renews_at
     FROM purchases
     WHERE billing_account_id = $1 AND state = 'purchased' AND expires_at IS NOT NULL
     ORDER BY plus_expires_at DESC
     LIMIT 1`,
    [billingAccountId],
  );
}

export function listPurchases(database, store, purchaseIds) {
  return database.query(
    `SELECT ${PURCHASE_COLUMNS} FROM purchases WHERE store = $1 AND purchase_id = ANY($2)`,
    [store, purchaseIds],
  );
}

/**
 * Pending purchases, subscriptions that are due to renew, and subscriptions not read for 6 hours.
 * A subscription can resume after a pause of 3 months, so a lapsed one is read for 100 days.
 */
export function listPurchasesToPoll(database, store, now) {
  return database.query(
    `SELECT ${PURCHASE_COLUMNS} FROM purchases
     WHERE store = $1 AND (
       state = 'pending'
       OR (state = 'purchased' AND expires_at < $2::timestamptz + interval '1 hour')
       OR (state <> 'voided' AND expires_at > $2 - interval '100 days'
         AND observed_at < $2 - interval '6 hours'))
     ORDER BY observed_at`,
    [store, now],
  );
}
