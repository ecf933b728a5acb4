import { deleteAccount } from "../services/accounts/deleteAccount.js";
import { parseEmail } from "../services/accounts/emailAddress.js";
import { extendToken } from "../services/accounts/tokens.js";
import { changeEmail, changePassword, verifyEmail } from "../services/accounts/updateAccount.js";

export function createAccountController(dependencies) {
  return {
    async getMe({ user, token }, response) {
      await extendToken(dependencies, token);
      response.json(user);
    },

    async changeEmail({ user, token, body }, response) {
      const email = parseEmail(body.email);
      response.json(await changeEmail(dependencies, { user, token }, { ...body, email }));
    },

    async verifyEmail({ user, token, body }, response) {
      response.json(await verifyEmail(dependencies, { user, token }, body));
    },

    async changePassword({ user, token, body }, response) {
      response.json(await changePassword(dependencies, { user, token }, body));
    },

    async deleteAccount({ user, body }, response) {
      await deleteAccount(dependencies, user, body);
      response.sendStatus(204);
    },
  };
}
