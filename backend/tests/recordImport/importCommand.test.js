import { spawnSync } from "node:child_process";
import path from "node:path";
import { dropDatabase } from "../../database/administration.js";
import { createTemporaryDatabaseUrl } from "../support/temporaryDatabase.js";
import { buildMapping, HEADER, useTemporaryDirectory } from "./importHarness.js";

const SCRIPT_PATH = path.join(import.meta.dirname, "../../cli/importRecords.js");

const databaseUrl = createTemporaryDatabaseUrl();
const directory = useTemporaryDirectory();

/** npm sets INIT_CWD to the directory in which the command was typed. */
async function runImport(content) {
  await directory.writeFiles({ "city.json": JSON.stringify(buildMapping()), "homes.csv": content });
  return spawnSync(process.execPath, [SCRIPT_PATH, "city.json", "."], {
    env: { ...process.env, DATABASE_URL: databaseUrl, INIT_CWD: directory.path },
    encoding: "utf8",
  });
}

afterEach(() => dropDatabase(databaseUrl));

test("imports from relative paths into a database that does not exist yet", async () => {
  const { status, stdout } = await runImport(`${HEADER}\n1,12 Oak St,1950,900`);

  expect(stdout).toContain("Imported 1 homes as salem-or");
  expect(status).toBe(0);
});

test("exits with 1 and names the row of a broken file", async () => {
  const { status, stderr } = await runImport(`${HEADER}\n1,12 Oak St`);

  expect(stderr).toBe("homes.csv line 2: expected 4 columns; received 2\n");
  expect(status).toBe(1);
});
