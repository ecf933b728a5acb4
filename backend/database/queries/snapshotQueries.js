/** Runs `action` in a transaction whose statements all read the same snapshot. */
export function withSnapshot(database, action) {
  return database.withTransaction(async (transaction) => {
    await transaction.query("SET TRANSACTION ISOLATION LEVEL REPEATABLE READ");
    return action(transaction);
  });
}
