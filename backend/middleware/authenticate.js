import { ApiError } from "../errors/ApiError.js";
import { commonErrors } from "../errors/commonErrors.js";
import { findTokenUser } from "../services/accounts/tokens.js";

/** Sets `request.user` and `request.token` from the Authorization header, or throws 401. */
export async function authenticateRequest(dependencies, request) {
  const token = request.get("authorization")?.match(/^Bearer (\S+)$/i)?.[1];
  const user = token && (await findTokenUser(dependencies, token));
  if (!user) throw new ApiError(commonErrors.unauthorized);
  request.user = user;
  request.token = token;
}
