export const proErrors = {
  invalidPhone: {
    status: 400,
    code: "invalid_phone",
    message: "The phone number must be a 10-digit US number",
  },
  baseNotFound: {
    status: 400,
    code: "base_not_found",
    message: "base must be a known ZIP or a street address",
  },
  roleRequired: {
    status: 403,
    code: "pro_role_required",
    message: "This operation requires the pro role",
  },
  profileRequired: {
    status: 403,
    code: "pro_profile_required",
    message: "This operation requires a pro profile",
  },
  suspended: { status: 403, code: "pro_suspended", message: "The operator suspended this pro" },
};
