export function findQuote(database, quoteId) {
  return database.queryOne("SELECT id, request_id FROM quotes WHERE id = $1", [quoteId]);
}

/** Resolves to null when the id is taken. */
export function insertQuote(transaction, quote) {
  return transaction.queryOne(
    `INSERT INTO quotes (id, request_id, pro_id, amount_cents, earliest_date, message)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (id) DO NOTHING
     RETURNING id`,
    [quote.id, quote.requestId, quote.proId, quote.amountCents, quote.earliestDate, quote.message],
  );
}

export function updateQuoteTerms(transaction, { id, amountCents, earliestDate, message }) {
  return transaction.query(
    `UPDATE quotes SET amount_cents = $2, earliest_date = $3, message = $4, version = version + 1
     WHERE id = $1`,
    [id, amountCents, earliestDate, message],
  );
}

/** Declines every open quote of the request, except for `acceptedQuoteId`. */
export function closeQuotes(transaction, requestId, acceptedQuoteId = null) {
  return transaction.query(
    `UPDATE quotes SET status = CASE WHEN id = $2 THEN 'accepted' ELSE 'declined' END
     WHERE request_id = $1 AND status = 'sent'`,
    [requestId, acceptedQuoteId],
  );
}
