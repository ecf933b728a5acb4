import { deleteHome, lockHome } from "../../database/queries/homeQueries.js";
import { deleteHomePhotosJob } from "../../jobs/deleteHomePhotosJob.js";
import { eraseHomeRequests } from "../requests/endRequests.js";
import { withdrawHomeTransfer } from "../transfers/endTransfers.js";
import { assertHomeAccess } from "./homeAccess.js";

/** Erases the record. Only the head hash stays, as the home's leaf in later anchors. */
export async function eraseHome(dependencies, transaction, { user, homeId }) {
  assertHomeAccess(await lockHome(transaction, homeId), user);
  await withdrawHomeTransfer(dependencies, transaction, homeId);
  await eraseHomeRequests(dependencies, transaction, homeId);
  await deleteHome(transaction, homeId);
  await dependencies.jobQueue.enqueue(deleteHomePhotosJob, { homeId }, { transaction });
}
