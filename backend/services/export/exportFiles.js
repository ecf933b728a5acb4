import { readFile } from "node:fs/promises";
import { listSystems } from "../../database/queries/systemQueries.js";
import { listTasks } from "../../database/queries/taskQueries.js";
import { generateBundleFiles } from "../bundle/bundleFiles.js";
import { loadOwnerPassport } from "../passport/loadPassport.js";
import { createReportStream } from "../passport/report.js";
import { formatEntriesCsv, formatSystemsCsv, formatTasksCsv } from "./csvFiles.js";
import { presentExport } from "./presentExport.js";

const README_URL = new URL("../../views/exportReadme.txt", import.meta.url);
// The bundle's photos are also the export's, so the bundle is at the root and each is stored once.
const RENAMED_BUNDLE_FILES = { "README.txt": "README-proof.txt" };

/** Reads every row before the download starts, so that a failure can still be an error response. */
export async function loadExport(dependencies, home) {
  const { database, clock } = dependencies;
  const loadedPassport = await loadOwnerPassport(dependencies, home.id);
  const record = presentExport({
    exportedAt: clock.now(),
    passport: loadedPassport.passport,
    systems: await listSystems(database, home.id),
    tasks: await listTasks(database, home.id),
  });
  return { loadedPassport, record };
}

/** Yields the files of the ZIP, given the result of `loadExport`. Photos are read one at a time. */
export async function* generateExportFiles(dependencies, { loadedPassport, record }) {
  yield { name: "README.txt", content: await readFile(README_URL) };
  yield { name: "entries.csv", content: formatEntriesCsv(record) };
  yield { name: "systems.csv", content: formatSystemsCsv(record) };
  yield { name: "tasks.csv", content: formatTasksCsv(record) };
  yield { name: "home.json", content: JSON.stringify(record, null, 2) };
  yield { name: "report.pdf", content: createReportStream(dependencies, loadedPassport) };
  for await (const { name, content } of generateBundleFiles(dependencies, loadedPassport)) {
    yield { name: RENAMED_BUNDLE_FILES[name] ?? name, content };
  }
}
