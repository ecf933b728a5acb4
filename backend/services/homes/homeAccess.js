import { findHome } from "../../database/queries/homeQueries.js";
import { ApiError } from "../../errors/ApiError.js";
import { commonErrors } from "../../errors/commonErrors.js";

/** The one access rule for a home. Another user's home is indistinguishable from a missing one. */
export function assertHomeAccess(home, user) {
  if (home?.ownerId !== user.id) throw new ApiError(commonErrors.notFound);
}

export async function getOwnedHome(database, user, homeId) {
  const home = await findHome(database, homeId);
  assertHomeAccess(home, user);
  return home;
}

/** Returns `row`, or throws 404 when it is null. */
export function requireRow(row) {
  if (!row) throw new ApiError(commonErrors.notFound);
  return row;
}

/** Returns `row`, or throws 404 unless it belongs to `home`. */
export function requireHomeRow(row, home) {
  return requireRow(row?.homeId === home.id ? row : null);
}
