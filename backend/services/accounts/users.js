import { ApiError } from "../../errors/ApiError.js";
import { commonErrors } from "../../errors/commonErrors.js";

/** Turns a row of `users` into the API's User. */
export function presentUser(user, now) {
  const hasPlus = user.plusExpiresAt !== null && user.plusExpiresAt > now;
  return {
    ...user,
    plan: hasPlus ? "plus" : "free",
    planRenewsAt: hasPlus ? user.planRenewsAt : null,
  };
}

export function assertEmailVerified(user) {
  if (!user.isEmailVerified) throw new ApiError(commonErrors.emailNotVerified);
}

export function assertOwnerRole(user) {
  if (user.role !== "owner") throw new ApiError(commonErrors.ownerRoleRequired);
}
