export const commonErrors = {
  invalidRequest: { status: 400, code: "invalid_request", message: "The request is invalid" },
  unauthorized: { status: 401, code: "unauthorized", message: "A valid bearer token is required" },
  emailNotVerified: {
    status: 403,
    code: "email_not_verified",
    message: "This operation requires a verified e-mail address",
  },
  ownerRoleRequired: {
    status: 403,
    code: "owner_role_required",
    message: "This operation requires the owner role",
  },
  notFound: { status: 404, code: "not_found", message: "The resource does not exist" },
  bodyTooLarge: { status: 413, code: "body_too_large", message: "The JSON body exceeds 256 KB" },
  fileTooLarge: { status: 413, code: "file_too_large", message: "The file exceeds 10 MB" },
  rateLimited: { status: 429, code: "rate_limited", message: "Too many requests" },
  internal: { status: 500, code: "internal_error", message: "The server failed unexpectedly" },
};
