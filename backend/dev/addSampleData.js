import { samples } from "./sampleData/index.js";

/** Adds each sample once per database. */
export async function addSampleData(dependencies) {
  const { database } = dependencies;
  await database.query("CREATE TABLE IF NOT EXISTS added_samples (name text PRIMARY KEY)");
  for (const { name, add } of samples) {
    const isAdded = await database.queryOne("SELECT name FROM added_samples WHERE name = $1", [
      name,
    ]);
    if (isAdded) continue;
    await add(dependencies);
    await database.query("INSERT INTO added_samples VALUES ($1)", [name]);
  }
}
