import path from "node:path";
import { cleanEnv, EnvMissingError, num, str, url } from "envalid";
import { ledgerDefaults } from "./adapters/ledger/ledgerDefaults.js";
import { OperatorError } from "./errors/OperatorError.js";

// Both end before the app stops waiting, at 30 s.
const DIAGNOSIS_TIMEOUT_MS = 25_000;
const AGENT_TIMEOUT_MS = 25_000;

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
  LEDGER_CALENDAR_URLS: str({ default: ledgerDefaults.calendarUrls.join(",") }),
  LEDGER_UPGRADE_URLS: str({ default: ledgerDefaults.upgradeUrls.join(",") }),
  LEDGER_HEADER_SOURCE_URL: url({ default: ledgerDefaults.headerSourceUrl }),
};

// Each of the following groups is optional as a whole.
const S3_VARIABLES = {
  S3_ENDPOINT: url({ desc: "The address of the S3-compatible server for photos" }),
  S3_BUCKET: str({ desc: "The bucket for photos" }),
  S3_ACCESS_KEY_ID: str({ desc: "The bucket's access key" }),
  S3_SECRET_ACCESS_KEY: str({ desc: "The bucket's secret key" }),
  S3_REGION: str({ default: "us-east-1" }),
};

const MODEL_VARIABLES = {
  MODEL_SERVER_URL: url({ desc: "The model server's address" }),
  MODEL_NAME: str({ desc: "The model's name on the model server" }),
  MODEL_API_KEY: str({ default: undefined }),
};

const APPLE_VARIABLES = {
  APPLE_BUNDLE_ID: str({ desc: "The app's bundle id" }),
  APPLE_APP_ID: num({ desc: "The app's numeric id in App Store Connect" }),
  APPLE_ROOT_CERTIFICATE_PATH: str({ desc: "The file of Apple Root CA - G3" }),
};

const GOOGLE_VARIABLES = {
  GOOGLE_PACKAGE_NAME: str({ desc: "The app's package name" }),
  GOOGLE_SERVICE_ACCOUNT_PATH: str({ desc: "The JSON key file of the service account" }),
};

/** The database that the README sets up, for development, tests and operator commands. */
const LOCAL_DATABASE_URL = "postgres://homestamp:homestamp@127.0.0.1:5432/homestamp";

function describeError([name, error]) {
  if (error instanceof EnvMissingError) return `${name} is missing. ${error.message}`;
  // envalid's own message repeats the value, which can hold a password.
  return `${name} is invalid. See .env.example for its form.`;
}

function throwInvalidVariables({ errors }) {
  const lines = Object.entries(errors).map(describeError);
  if (lines.length > 0) throw new OperatorError(lines.join("\n"));
}

function splitList(text) {
  return text.split(/[\s,]+/).filter(Boolean);
}

/** A variable that is set but empty, as in a copy of .env.example, counts as missing. */
function parseVariables(environment, variables) {
  const givenEntries = Object.entries(environment).filter(([, value]) => value !== "");
  return cleanEnv(Object.fromEntries(givenEntries), variables, { reporter: throwInvalidVariables });
}

function parseS3Settings(environment) {
  if (!environment.S3_ENDPOINT) return undefined;
  const env = parseVariables(environment, S3_VARIABLES);
  return {
    endpoint: env.S3_ENDPOINT,
    bucket: env.S3_BUCKET,
    region: env.S3_REGION,
    accessKeyId: env.S3_ACCESS_KEY_ID,
    secretAccessKey: env.S3_SECRET_ACCESS_KEY,
  };
}

function parseModelSettings(environment) {
  if (!environment.MODEL_SERVER_URL) return {};
  const env = parseVariables(environment, MODEL_VARIABLES);
  return { url: env.MODEL_SERVER_URL, name: env.MODEL_NAME, apiKey: env.MODEL_API_KEY };
}

function hasAnyVariable(environment, variables) {
  return Object.keys(variables).some((name) => environment[name]);
}

function parseAppleSettings(environment) {
  if (!hasAnyVariable(environment, APPLE_VARIABLES)) return undefined;
  const env = parseVariables(environment, APPLE_VARIABLES);
  return {
    bundleId: env.APPLE_BUNDLE_ID,
    appAppleId: env.APPLE_APP_ID,
    rootCertificatePath: env.APPLE_ROOT_CERTIFICATE_PATH,
  };
}

function parseGoogleSettings(environment) {
  if (!hasAnyVariable(environment, GOOGLE_VARIABLES)) return undefined;
  const env = parseVariables(environment, GOOGLE_VARIABLES);
  return {
    packageName: env.GOOGLE_PACKAGE_NAME,
    serviceAccountPath: env.GOOGLE_SERVICE_ACCOUNT_PATH,
  };
}

/** @param {Record<string, string>} environment */
export function parseConfig(environment) {
  const env = parseVariables(environment, VARIABLES);
  return {
    databaseUrl: env.DATABASE_URL,
    databasePoolSize: env.DATABASE_POOL_SIZE,
    publicUrl: env.PUBLIC_URL.replace(/\/$/, ""),
    port: env.PORT,
    logLevel: env.LOG_LEVEL,
    trustedProxyCount: env.TRUSTED_PROXY_COUNT,
    rateLimitMultiplier: env.RATE_LIMIT_MULTIPLIER,
    mail: { smtpUrl: env.SMTP_URL, from: env.MAIL_FROM },
    photos: { directory: env.PHOTO_DIRECTORY, s3: parseS3Settings(environment) },
    ledger: {
      calendarUrls: splitList(env.LEDGER_CALENDAR_URLS),
      upgradeUrls: splitList(env.LEDGER_UPGRADE_URLS),
      headerSourceUrl: env.LEDGER_HEADER_SOURCE_URL,
    },
    modelServer: parseModelSettings(environment),
    diagnosisTimeoutMs: DIAGNOSIS_TIMEOUT_MS,
    agentTimeoutMs: AGENT_TIMEOUT_MS,
    stores: { apple: parseAppleSettings(environment), google: parseGoogleSettings(environment) },
  };
}

/** @param {Record<string, string>} [defaults] Values for variables that the environment lacks. */
export function readConfig(defaults = {}) {
  return parseConfig({ ...defaults, ...process.env });
}

/** For commands that need the database but none of the other settings. */
export function readDatabaseUrl() {
  const variables = { DATABASE_URL: VARIABLES.DATABASE_URL };
  const environment = { DATABASE_URL: LOCAL_DATABASE_URL, ...process.env };
  return parseVariables(environment, variables).DATABASE_URL;
}

/** Resolves a path argument against the directory in which the user typed the npm command. */
export function resolveArgumentPath(argument) {
  return path.resolve(process.env.INIT_CWD ?? ".", argument);
}
