import { findDiagnosis } from "../../database/queries/diagnosisQueries.js";
import { getOwnedHome, requireRow } from "../homes/homeAccess.js";

/** Resolves to the diagnosis's row and its home. Throws 404 unless `user` owns that home. */
export async function getOwnedDiagnosis(database, user, diagnosisId) {
  const diagnosis = requireRow(await findDiagnosis(database, diagnosisId));
  return { diagnosis, home: await getOwnedHome(database, user, diagnosis.homeId) };
}
