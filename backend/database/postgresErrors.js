const UNIQUE_VIOLATION = "23505";

/** @param {string} constraintName For example `users_email_key`. */
export function isUniqueViolation(error, constraintName) {
  return error.code === UNIQUE_VIOLATION && error.constraint === constraintName;
}
