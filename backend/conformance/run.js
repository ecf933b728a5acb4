import { spawnSync } from "node:child_process";
import { existsSync } from "node:fs";
import path from "node:path";
import { resolveArgumentPath } from "../config.js";

const [directoryArgument, ...jestArguments] = process.argv.slice(2);
const dataDirectory = directoryArgument && resolveArgumentPath(directoryArgument);

if (!dataDirectory || !existsSync(path.join(dataDirectory, "vectors"))) {
  console.error("Usage: npm run test:conformance -- <directory with diagnosis, records, vectors>");
  process.exit(2);
}

const testMatch = "--testMatch=<rootDir>/conformance/*.conformance.js";
const { status } = spawnSync("npm", ["test", "--", ...jestArguments, testMatch], {
  cwd: path.join(import.meta.dirname, ".."),
  env: { ...process.env, CONFORMANCE_DIRECTORY: dataDirectory },
  stdio: "inherit",
});
process.exit(status ?? 1);
