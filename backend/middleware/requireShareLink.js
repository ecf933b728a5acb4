import { getActiveShareLink } from "../services/passport/shareLinks.js";

/** Middleware that sets `request.shareLink` from the path's code and keeps search engines out. */
export function requireShareLink(dependencies) {
  return async (request, response, next) => {
    response.set("X-Robots-Tag", "noindex, nofollow");
    request.shareLink = await getActiveShareLink(dependencies, request.params.code, request.ip);
    next();
  };
}
