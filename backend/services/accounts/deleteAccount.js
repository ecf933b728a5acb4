import { listOwnedHomes } from "../../database/queries/homeQueries.js";
import { deleteUser, lockUser } from "../../database/queries/userQueries.js";
import { eraseHome } from "../homes/eraseHome.js";
import { withdrawProRequests } from "../requests/endRequests.js";
import { cancelAcceptedTransfers } from "../transfers/endTransfers.js";
import { confirmIdentity } from "./confirmIdentity.js";

export async function deleteAccount(dependencies, user, { password, code }) {
  await confirmIdentity(dependencies, user, { password, code });
  await dependencies.database.withTransaction(async (transaction) => {
    await lockUser(transaction, user.id);
    await cancelAcceptedTransfers(dependencies, transaction, user.id);
    await withdrawProRequests(dependencies, transaction, user.id);
    for (const home of await listOwnedHomes(transaction, user.id)) {
      await eraseHome(dependencies, transaction, { user, homeId: home.id });
    }
    await deleteUser(transaction, user.id);
  });
}
