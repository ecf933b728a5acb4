import { hash } from "node:crypto";
import pg from "pg";
import { memoize } from "../memoize.js";

const CONNECTION_TIMEOUT_MS = 10_000;

const types = new pg.TypeOverrides();
// A calendar date has no time zone, so it stays a "YYYY-MM-DD" string.
types.setTypeParser(pg.types.builtins.DATE, String);
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

const getStatementName = memoize((sql) => hash("sha1", sql));
const toCamelCase = memoize((name) => name.replace(/_(.)/g, (_, letter) => letter.toUpperCase()));

function toObjects({ fields, rows }) {
  const keys = fields.map((field) => toCamelCase(field.name));
  const emptyRow = Object.fromEntries(keys.map((key) => [key, null]));
  return rows.map((values) => {
    const row = { ...emptyRow };
    for (let index = 0; index < keys.length; index += 1) row[keys[index]] = values[index];
    return row;
  });
}

/**
 * @typedef {object} Queryable The pool or a transaction. Rows have camelCase keys.
 * @property {(sql: string, values?: unknown[]) => Promise<object[]>} query
 * @property {(sql: string, values?: unknown[]) => Promise<object | null>} queryOne
 */

/** Every statement is prepared once per connection, so `sql` must not contain values. */
function createQueryable(client) {
  async function query(sql, values = []) {
    const statement = { name: getStatementName(sql), text: sql, values, rowMode: "array" };
    return toObjects(await client.query(statement));
  }

  async function queryOne(sql, values) {
    const rows = await query(sql, values);
    return rows[0] ?? null;
  }

  return { query, queryOne };
}

/**
 * @param {string} databaseUrl
 * @param {{poolSize?: number, logger?: Pick<import("pino").Logger, "warn">}} [options]
 */
export function createDatabase(databaseUrl, { poolSize = 10, logger = console } = {}) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    max: poolSize,
    types,
  });

  // Without listeners, a dropped connection would be an uncaught exception.
  const logConnectionError = (error) => logger.warn({ err: error }, "database connection lost");
  pool.on("error", logConnectionError);
  pool.on("connect", (client) => client.on("error", logConnectionError));

  /**
   * Commits when `run` resolves and rolls back when it rejects.
   * @template T
   * @param {(transaction: Queryable & {client: pg.PoolClient}) => Promise<T>} run
   * @param {{isSnapshot?: boolean}} [options] With `isSnapshot`, all reads see one moment.
   * @returns {Promise<T>}
   */
  async function withTransaction(run, { isSnapshot = false } = {}) {
    const client = await pool.connect();
    try {
      await client.query(isSnapshot ? "BEGIN ISOLATION LEVEL REPEATABLE READ" : "BEGIN");
      const result = await run({ ...createQueryable(client), client });
      await client.query("COMMIT");
      return result;
    } catch (error) {
      await client.query("ROLLBACK").catch(logConnectionError);
      throw error;
    } finally {
      client.release();
    }
  }

  return { ...createQueryable(pool), withTransaction, pool, close: () => pool.end() };
}
