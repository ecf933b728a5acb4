export const accountErrors = {
  invalidEmail: { status: 400, code: "invalid_email", message: "email is not an e-mail address" },
  wrongCredentials: {
    status: 401,
    code: "wrong_credentials",
    message: "email or password is wrong",
  },
  wrongCode: { status: 401, code: "wrong_code", message: "code is wrong, used or expired" },
  // A signed-in caller gets 403, because the app treats 401 as a revoked token.
  wrongPassword: { status: 403, code: "wrong_password", message: "password is wrong" },
  wrongConfirmationCode: {
    status: 403,
    code: "wrong_confirmation_code",
    message: "code is wrong, used or expired",
  },
  accountNotFound: { status: 404, code: "account_not_found", message: "email has no account" },
  emailTaken: { status: 409, code: "email_taken", message: "email already has an account" },
};
