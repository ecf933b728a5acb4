import { randomBytes } from "node:crypto";
import { readDatabaseUrl } from "../../config.js";
import { replaceDatabaseName } from "../../database/administration.js";

/** The address of a database that does not exist yet, on the server of DATABASE_URL. */
export function createTemporaryDatabaseUrl() {
  return replaceDatabaseName(readDatabaseUrl(), `homestamp_test_${randomBytes(6).toString("hex")}`);
}
