const SELECT_TRANSFERS = `
  SELECT transfers.id, home_id, address, entry_count, seller_id, sellers.email AS seller_email,
    buyer_id, coalesce(buyers.email, buyer_email) AS buyer_email, closing_date, status,
    transfers.created_at
  FROM transfers
  JOIN homes ON homes.id = home_id
  LEFT JOIN users sellers ON sellers.id = seller_id
  LEFT JOIN users buyers ON buyers.id = buyer_id`;

export function findTransfer(database, transferId) {
  return database.queryOne(`${SELECT_TRANSFERS} WHERE transfers.id = $1`, [transferId]);
}

export function findLiveTransfer(database, homeId) {
  return database.queryOne(
    `${SELECT_TRANSFERS} WHERE home_id = $1 AND status IN ('pending', 'accepted')`,
    [homeId],
  );
}

/** @param {string | null} verifiedEmail Adds the pending offers to that address. */
export function listUserTransfers(database, userId, verifiedEmail) {
  return database.query(
    `${SELECT_TRANSFERS}
     WHERE seller_id = $1 OR buyer_id = $1 OR (status = 'pending' AND buyer_email = $2)
     ORDER BY transfers.created_at DESC, transfers.id
     LIMIT 200`,
    [userId, verifiedEmail],
  );
}

export function listAcceptedTransfers(database, buyerId) {
  return database.query(`${SELECT_TRANSFERS} WHERE buyer_id = $1 AND status = 'accepted'`, [
    buyerId,
  ]);
}

export function listDueTransfers(database, now) {
  return database.query(
    `${SELECT_TRANSFERS}
     WHERE status = 'accepted' AND closing_date <= ($1::timestamptz AT TIME ZONE time_zone)::date`,
    [now],
  );
}

export function insertTransfer(
  transaction,
  { id, homeId, sellerId, buyerEmail, closingDate, createdAt },
) {
  return transaction.query(
    `INSERT INTO transfers (id, home_id, seller_id, buyer_email, closing_date, status, created_at)
     VALUES ($1, $2, $3, $4, $5, 'pending', $6)`,
    [id, homeId, sellerId, buyerEmail, closingDate, createdAt],
  );
}

export function updateTransfer(transaction, { id, status, buyerId, closingDate }) {
  return transaction.query(
    "UPDATE transfers SET status = $2, buyer_id = $3, closing_date = $4 WHERE id = $1",
    [id, status, buyerId, closingDate],
  );
}

export function updateHomeOwner(transaction, homeId, ownerId) {
  return transaction.query("UPDATE homes SET owner_id = $2 WHERE id = $1", [homeId, ownerId]);
}

export function clearWinDates(transaction, homeId) {
  return transaction.query(
    "UPDATE entries SET win_date = NULL WHERE home_id = $1 AND win_date IS NOT NULL",
    [homeId],
  );
}

export function eraseDeletedEntries(transaction, homeId) {
  return transaction.query("DELETE FROM entries WHERE home_id = $1 AND deleted_at IS NOT NULL", [
    homeId,
  ]);
}
