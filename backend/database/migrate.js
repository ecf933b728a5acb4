import path from "node:path";
import knex from "knex";
import { withSchemaLock } from "./administration.js";

/** Applies the pending migrations. */
export async function migrateDatabase(databaseUrl) {
  const migrations = { directory: path.join(import.meta.dirname, "migrations") };
  const client = knex({ client: "pg", connection: databaseUrl });
  try {
    // Knex's own lock is a row. Inside a transaction, a killed process cannot leave it set.
    await withSchemaLock(databaseUrl, () =>
      client.transaction((transaction) => transaction.migrate.latest(migrations)),
    );
  } finally {
    await client.destroy();
  }
}
