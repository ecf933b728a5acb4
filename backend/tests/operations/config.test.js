import { readFileSync } from "node:fs";
import { parseEnv } from "node:util";
import { parseConfig } from "../../config.js";

const EXAMPLE = parseEnv(readFileSync(new URL("../../.env.example", import.meta.url), "utf8"));

test("accepts .env.example as it is", () => {
  expect(parseConfig(EXAMPLE)).toMatchObject({ port: 4000, photos: { s3: undefined } });
});

test("names each missing variable on its own line", () => {
  expect(() => parseConfig({ ...EXAMPLE, SMTP_URL: "", MAIL_FROM: "" })).toThrow(
    /^SMTP_URL is missing.*\nMAIL_FROM is missing.*$/,
  );
});

test("does not print the value of an invalid variable", () => {
  expect(() => parseConfig({ ...EXAMPLE, DATABASE_URL: "secret-password" })).toThrow(
    /^DATABASE_URL is invalid\. See \.env\.example for its form\.$/,
  );
});

test.each([
  ["S3_BUCKET", { S3_ENDPOINT: "http://127.0.0.1:8333" }],
  ["MODEL_NAME", { MODEL_SERVER_URL: "http://127.0.0.1:8080" }],
  ["APPLE_BUNDLE_ID", { APPLE_APP_ID: "1234" }],
  ["GOOGLE_SERVICE_ACCOUNT_PATH", { GOOGLE_PACKAGE_NAME: "com.example" }],
])("requires %s with %j", (name, variables) => {
  expect(() => parseConfig({ ...EXAMPLE, ...variables })).toThrow(`${name} is missing`);
});
