import { LIMITS } from "@homestamp/domain/limits";
import { listOwnedHomes } from "../../database/queries/homeQueries.js";
import { ApiError } from "../../errors/ApiError.js";
import { recordErrors } from "../../errors/recordErrors.js";
import { assertEmailVerified } from "../accounts/users.js";

/** The caller holds the lock on the user's row, so that two requests cannot both pass. */
export async function assertBelowHomeLimit(transaction, user) {
  const homes = await listOwnedHomes(transaction, user.id);
  if (homes.length >= LIMITS.homesPerUnverifiedAccount) assertEmailVerified(user);
  if (homes.length >= LIMITS.homesPerAccount) throw new ApiError(recordErrors.homeLimitReached);
}
