import { deleteHomeChat } from "../../database/queries/agentQueries.js";
import { revokeHomeShareLinks } from "../../database/queries/shareLinkQueries.js";
import {
  clearWinDates,
  eraseDeletedEntries,
  updateHomeOwner,
} from "../../database/queries/transferQueries.js";
import { transferHomeRequests } from "../requests/endRequests.js";

/** Moves a locked home's record to `newOwnerId` and ends what belonged to the earlier owner. */
export async function transferHome(dependencies, change, newOwnerId) {
  const { transaction, home } = change;
  await updateHomeOwner(transaction, home.id, newOwnerId);
  // The new owner could otherwise read and restore them. Their events still show each removal.
  await eraseDeletedEntries(transaction, home.id);
  await clearWinDates(transaction, home.id);
  await revokeHomeShareLinks(transaction, home.id);
  await deleteHomeChat(transaction, home.id);
  await transferHomeRequests(dependencies, transaction, home.id, newOwnerId);
  change.appendEvent({ kind: "home_transferred", subjectId: home.id, contentHash: null });
}
