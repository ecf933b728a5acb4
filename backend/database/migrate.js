import path from "node:path";
import knex from "knex";

const MIGRATION_LOCK_KEY = 1;

/** Applies the pending migrations. Concurrent callers wait for each other. */
export async function migrateDatabase(databaseUrl) {
  const migrations = { directory: path.join(import.meta.dirname, "migrations") };
  const client = knex({ client: "pg", connection: databaseUrl, migrations });
  try {
    // Knex's own lock fails instead of waiting. An advisory lock also ends with a killed process.
    await client.transaction(async (transaction) => {
      await transaction.raw("SELECT pg_advisory_xact_lock(?)", [MIGRATION_LOCK_KEY]);
      await transaction.migrate.latest(migrations);
    });
  } finally {
    await client.destroy();
  }
}
