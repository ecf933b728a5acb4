export function insertProJob(transaction, quote, businessName) {
  return transaction.query(
    `INSERT INTO pro_jobs (request_id, pro_id, business_name, quoted_cents, earliest_date)
     VALUES ($1, $2, $3, $4, $5)`,
    [quote.requestId, quote.proId, businessName, quote.amountCents, quote.earliestDate],
  );
}

export function updateInvoicePhoto(transaction, requestId, photoId) {
  return transaction.query("UPDATE pro_jobs SET invoice_photo_id = $2 WHERE request_id = $1", [
    requestId,
    photoId,
  ]);
}

export function markProJobCompleted(transaction, requestId, completion) {
  return transaction.query(
    `UPDATE pro_jobs SET final_cost_cents = $2, work_done = $3, cost_reason = $4,
       invoice_photo_id = $5, entry_id = $6, completed_on = $7
     WHERE request_id = $1`,
    [
      requestId,
      completion.finalCostCents,
      completion.workDone,
      completion.costReason,
      completion.invoicePhotoId,
      completion.entryId,
      completion.completedOn,
    ],
  );
}
