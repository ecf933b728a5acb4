import { deleteHome, lockHome } from "../../database/queries/homeQueries.js";
import { deleteHomePhotosJob } from "../../jobs/deleteHomePhotosJob.js";
import { assertHomeAccess } from "./homeAccess.js";

/** Erases the record. Only the head hash stays, as the home's leaf in later anchors. */
export async function eraseHome({ jobQueue }, transaction, { user, homeId }) {
  assertHomeAccess(await lockHome(transaction, homeId), user);
  await deleteHome(transaction, homeId);
  await jobQueue.enqueue(deleteHomePhotosJob, { homeId }, { transaction });
}
