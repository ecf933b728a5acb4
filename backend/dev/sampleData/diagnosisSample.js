import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { listOwnedHomes } from "../../database/queries/homeQueries.js";
import { findUserByEmail } from "../../database/queries/userQueries.js";
import { createDiagnosis } from "../../services/diagnosis/createDiagnosis.js";

const TEST_ACCOUNTS_URL = new URL("../../../dev/testAccounts.json", import.meta.url);
const TEXTS = [
  "My toilet keeps running until I jiggle the handle",
  "Water drips from the U-bend under the kitchen sink when it drains",
];

async function addDiagnoses(dependencies) {
  const { database } = dependencies;
  const { email } = JSON.parse(readFileSync(TEST_ACCOUNTS_URL, "utf8")).owner;
  const user = await findUserByEmail(database, email);
  const [home] = await listOwnedHomes(database, user.id);
  // The built-in engine gives the same sample whether or not a model server is set.
  const builtInDependencies = { ...dependencies, modelServer: null };
  for (const text of TEXTS) {
    await createDiagnosis(builtInDependencies, user, { id: randomUUID(), homeId: home.id, text });
  }
}

export const diagnosisSample = { name: "diagnosis", add: addDiagnoses };
