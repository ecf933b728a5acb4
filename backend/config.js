import path from "node:path";
import { cleanEnv, num, str, url } from "envalid";

const PUBLIC_CALENDAR_URLS = [
  "https://a.pool.opentimestamps.org",
  "https://b.pool.opentimestamps.org",
  "https://a.pool.eternitywall.com",
  "https://ots.btc.catallaxy.com",
];

const VARIABLES = {
  DATABASE_URL: url({ desc: "PostgreSQL's address: postgres://user:password@host:5432/database" }),
  PUBLIC_URL: url({ desc: "This server's public address, used in share links and mail" }),
  SMTP_URL: url({ desc: "The mail server: smtps://user:password@host:465" }),
  MAIL_FROM: str({ desc: "The sender of all mail: Homestamp <hello@example.com>" }),
  PORT: num({ default: 4000 }),
  LOG_LEVEL: str({ default: "info", choices: ["debug", "info", "warn", "error", "silent"] }),
  TRUSTED_PROXY_COUNT: num({ default: 0 }),
  RATE_LIMIT_MULTIPLIER: num({ default: 1 }),
  DATABASE_POOL_SIZE: num({ default: 10 }),
  PHOTO_DIRECTORY: str({ default: path.join(import.meta.dirname, "storage", "photos") }),
  CALENDAR_URLS: str({ default: PUBLIC_CALENDAR_URLS.join(",") }),
  HEADER_SOURCE_URL: url({ default: "https://blockstream.info/api" }),
};

export class ConfigError extends Error {}

function throwConfigError({ errors }) {
  const lines = Object.entries(errors).map(([name, error]) => `${name}: ${error.message}`);
  if (lines.length > 0) throw new ConfigError(lines.join("\n"));
}

function splitList(text) {
  return text.split(/[\s,]+/).filter(Boolean);
}

/** @param {Record<string, string>} environment */
export function parseConfig(environment) {
  const env = cleanEnv(environment, VARIABLES, { reporter: throwConfigError });
  return {
    databaseUrl: env.DATABASE_URL,
    databasePoolSize: env.DATABASE_POOL_SIZE,
    publicUrl: env.PUBLIC_URL.replace(/\/$/, ""),
    port: env.PORT,
    logLevel: env.LOG_LEVEL,
    trustedProxyCount: env.TRUSTED_PROXY_COUNT,
    rateLimitMultiplier: env.RATE_LIMIT_MULTIPLIER,
    mail: { smtpUrl: env.SMTP_URL, from: env.MAIL_FROM },
    photos: { directory: env.PHOTO_DIRECTORY },
    ledger: { calendarUrls: splitList(env.CALENDAR_URLS), headerSourceUrl: env.HEADER_SOURCE_URL },
  };
}

/** @param {Record<string, string>} [defaults] Values for variables that the environment lacks. */
export function readConfig(defaults = {}) {
  return parseConfig({ ...defaults, ...process.env });
}

/** For commands that need the database but none of the other settings. */
export function readDatabaseUrl(defaultUrl) {
  const variables = { DATABASE_URL: VARIABLES.DATABASE_URL };
  const environment = { DATABASE_URL: defaultUrl, ...process.env };
  return cleanEnv(environment, variables, { reporter: throwConfigError }).DATABASE_URL;
}

/** Resolves a path argument against the directory in which the user typed the npm command. */
export function resolveArgumentPath(argument) {
  return path.resolve(process.env.INIT_CWD ?? ".", argument);
}
