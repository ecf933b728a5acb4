import { mkdtemp } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { parseConfig } from "../../config.js";
import { createTemporaryDatabaseUrl } from "./temporaryDatabase.js";

/**
 * A configuration with a new photo directory and the URL of a database that does not exist yet.
 * @param {Record<string, string>} [variables] Environment variables that replace the defaults.
 */
export async function createTestConfig(variables) {
  return parseConfig({
    DATABASE_URL: createTemporaryDatabaseUrl(),
    PUBLIC_URL: "https://homestamp.example",
    SMTP_URL: "smtp://127.0.0.1:1",
    MAIL_FROM: "hello@homestamp.example",
    PHOTO_DIRECTORY: await mkdtemp(path.join(tmpdir(), "homestamp-photos-")),
    ...variables,
  });
}
