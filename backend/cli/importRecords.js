import { readDatabaseUrl, resolveArgumentPath } from "../config.js";
import { createDatabaseIfMissing } from "../database/administration.js";
import { createDatabase } from "../database/connection.js";
import { migrateDatabase } from "../database/migrate.js";
import { vacuumRecordAddresses } from "../database/queries/recordImportQueries.js";
import { OperatorError } from "../errors/OperatorError.js";
import { exitWithStartupError } from "../lifecycle.js";
import { importRecords } from "../services/recordImport/importRecords.js";
import { loadMapping } from "../services/recordImport/loadMapping.js";

const USAGE = "Usage: npm --prefix backend run import:records -- <mapping> <directory>";

const reporter = {
  onProgress: (position) => console.error(`Read to ${position}`),
  onSkip: (position, reason) => console.log(`Skipped ${position}: ${reason}`),
  onWarning: (position, message) => console.log(`Left out a fact of ${position}: ${message}`),
};

function printSummary(mapping, counts) {
  const repeatedCount =
    counts.rowCount - counts.excludedCount - counts.skippedCount - counts.recordCount;
  console.log(
    `Imported ${counts.recordCount} homes as ${mapping.id} ` +
      `(${counts.previousRecordCount} before). Of ${counts.rowCount} rows, ` +
      `${counts.skippedCount} were skipped, ${counts.excludedCount} are not homes ` +
      `and ${repeatedCount} repeat an id.`,
  );
}

async function runImport([mappingArgument, directoryArgument, ...extraArguments]) {
  if (!directoryArgument || extraArguments.length > 0) throw new OperatorError(USAGE);
  const mapping = await loadMapping(mappingArgument, resolveArgumentPath("."));
  const directory = resolveArgumentPath(directoryArgument);

  const databaseUrl = readDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  await migrateDatabase(databaseUrl);
  const database = createDatabase(databaseUrl);
  try {
    const clock = { now: () => new Date() };
    printSummary(
      mapping,
      await importRecords({ database, clock }, { mapping, directory, reporter }),
    );
    await vacuumRecordAddresses(database);
  } finally {
    await database.close();
  }
}

await runImport(process.argv.slice(2)).catch(exitWithStartupError);
