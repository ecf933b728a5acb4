import pg from "pg";
import { OperatorError } from "../errors/OperatorError.js";

const UNDEFINED_DATABASE = "3D000";
const SCHEMA_LOCK_KEY = 1;

export function replaceDatabaseName(databaseUrl, name) {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

function getQuotedName(databaseUrl) {
  return pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

async function withConnection(databaseUrl, run) {
  const client = new pg.Client(databaseUrl);
  await client.connect().catch((error) => {
    const { host, pathname } = new URL(databaseUrl);
    const reason = error.message || error.code;
    const message = `Cannot connect to PostgreSQL at ${host}${pathname} (${reason}). Start it, or set DATABASE_URL.`;
    throw new OperatorError(message, { cause: error });
  });
  try {
    await run(client);
  } finally {
    await client.end();
  }
}

function runStatement(databaseUrl, sql) {
  return withConnection(databaseUrl, (client) => client.query(sql));
}

/** Runs one process's schema changes at a time. The lock also ends when its process is killed. */
export function withSchemaLock(databaseUrl, run) {
  return withConnection(databaseUrl, async (client) => {
    await client.query("SELECT pg_advisory_lock($1)", [SCHEMA_LOCK_KEY]);
    await run();
  });
}

function runOnMaintenanceDatabase(databaseUrl, sql) {
  return runStatement(replaceDatabaseName(databaseUrl, "postgres"), sql);
}

function assertDatabaseReachable(databaseUrl) {
  return runStatement(databaseUrl, "SELECT 1");
}

export async function createDatabaseIfMissing(databaseUrl) {
  try {
    await assertDatabaseReachable(databaseUrl);
  } catch (error) {
    if (error.cause?.code !== UNDEFINED_DATABASE) throw error;
    await runOnMaintenanceDatabase(databaseUrl, `CREATE DATABASE ${getQuotedName(databaseUrl)}`);
  }
}

export function copyDatabase(sourceUrl, targetUrl) {
  const sql = `CREATE DATABASE ${getQuotedName(targetUrl)} TEMPLATE ${getQuotedName(sourceUrl)}`;
  return runOnMaintenanceDatabase(targetUrl, sql);
}

export function dropDatabase(databaseUrl) {
  const sql = `DROP DATABASE IF EXISTS ${getQuotedName(databaseUrl)}`;
  return runOnMaintenanceDatabase(databaseUrl, sql);
}
