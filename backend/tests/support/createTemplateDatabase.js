import { createDatabaseIfMissing } from "../../database/administration.js";
import { migrateDatabase } from "../../database/migrate.js";
import { createTemporaryDatabaseUrl } from "./temporaryDatabase.js";

/** Jest's global setup: migrates one database, which each test file then copies. */
export default async function createTemplateDatabase() {
  const templateUrl = createTemporaryDatabaseUrl();
  await createDatabaseIfMissing(templateUrl);
  await migrateDatabase(templateUrl);
  process.env.TEMPLATE_DATABASE_URL = templateUrl;
}
