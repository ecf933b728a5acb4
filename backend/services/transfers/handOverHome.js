import { deleteHomeChat } from "../../database/queries/agentQueries.js";
import { revokeHomeShareLinks } from "../../database/queries/shareLinkQueries.js";
import { updateHomeOwner } from "../../database/queries/transferQueries.js";
import { handOverRequests } from "../requests/endRequests.js";

/** Moves a locked home's record to `newOwnerId` and ends what belonged to the earlier owner. */
export async function handOverHome(dependencies, change, newOwnerId) {
  const { transaction, home } = change;
  await updateHomeOwner(transaction, home.id, newOwnerId);
  await revokeHomeShareLinks(transaction, home.id);
  await deleteHomeChat(transaction, home.id);
  await handOverRequests(dependencies, transaction, home.id, newOwnerId);
  change.appendEvent({ kind: "home_transferred", subjectId: home.id, contentHash: null });
}
