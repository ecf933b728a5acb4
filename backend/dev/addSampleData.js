import { createSampleTable, findAddedSample, insertAddedSample } from "./devQueries.js";
import { samples } from "./sampleData/index.js";

/** Adds each sample once per database. */
export async function addSampleData(dependencies) {
  const { database } = dependencies;
  await createSampleTable(database);
  for (const { name, add } of samples) {
    if (await findAddedSample(database, name)) continue;
    await add(dependencies);
    await insertAddedSample(database, name);
  }
}
