const EXCHANGE_COLUMNS = "id, home_id, user_id, question, answer, tool_call, created_at";

export function findExchange(database, exchangeId) {
  return database.queryOne(`SELECT ${EXCHANGE_COLUMNS} FROM agent_exchanges WHERE id = $1`, [
    exchangeId,
  ]);
}

/** The chat of the home's current owner, newest first. */
export function listExchanges(database, home, { afterExchangeId, limit }) {
  return database.query(
    `SELECT ${EXCHANGE_COLUMNS} FROM agent_exchanges
     WHERE home_id = $1 AND user_id = $2
       AND ($3::uuid IS NULL OR sequence <
         (SELECT sequence FROM agent_exchanges WHERE id = $3 AND home_id = $1))
     ORDER BY sequence DESC
     LIMIT $4`,
    [home.id, home.ownerId, afterExchangeId, limit],
  );
}

/**
 * Inserts the exchange, or replaces an unanswered one and moves it to the end of the chat. Resolves
 * to null when the id already has an answer or the home has changed owner. The row lock makes it
 * wait for a transfer in progress.
 */
export function upsertExchange(database, exchange) {
  return database.queryOne(
    `INSERT INTO agent_exchanges (${EXCHANGE_COLUMNS})
     SELECT $1, id, owner_id, $4, $5, $6, $7 FROM homes WHERE id = $2 AND owner_id = $3 FOR SHARE
     ON CONFLICT (id) DO UPDATE
       SET sequence = excluded.sequence, question = $4, answer = $5, tool_call = $6, created_at = $7
       WHERE agent_exchanges.home_id = $2 AND agent_exchanges.answer IS NULL
     RETURNING id`,
    [
      exchange.id,
      exchange.homeId,
      exchange.userId,
      exchange.question,
      exchange.answer,
      exchange.toolCall,
      exchange.createdAt,
    ],
  );
}

export function deleteHomeChat(database, homeId) {
  return database.query("DELETE FROM agent_exchanges WHERE home_id = $1", [homeId]);
}

/** Only the columns that the agent's tools read. Not deleted, newest first. */
export function listEntryFacts(database, homeId) {
  return database.query(
    `SELECT id, system_id, type, date, cost_cents, description, vendor, win_date FROM entries
     WHERE home_id = $1 AND deleted_at IS NULL
     ORDER BY date DESC, created_at DESC, id DESC`,
    [homeId],
  );
}

/** Diagnoses that reached a result, newest first. */
export function listDiagnosisFacts(database, homeId) {
  return database.query(
    `SELECT id, issue_code, text, created_at FROM diagnoses WHERE home_id = $1 AND status = 'done'
     ORDER BY created_at DESC, id DESC`,
    [homeId],
  );
}
