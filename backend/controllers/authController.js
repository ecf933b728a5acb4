import { LIMITS } from "@homestamp/domain/limits";
import { parseEmail } from "../services/accounts/emailAddress.js";
import { requestEmailCode } from "../services/accounts/requestEmailCode.js";
import {
  resetPassword,
  signInWithCode,
  signInWithPassword,
  signUp,
} from "../services/accounts/signIn.js";
import { revokeToken } from "../services/accounts/tokens.js";

function readCredentials({ body }) {
  return { ...body, email: parseEmail(body.email) };
}

export function createAuthController(dependencies) {
  return {
    async signUp(request, response) {
      response.json(await signUp(dependencies, readCredentials(request)));
    },

    async logIn(request, response) {
      response.json(await signInWithPassword(dependencies, readCredentials(request)));
    },

    async requestCode(request, response) {
      await requestEmailCode(dependencies, parseEmail(request.body.email));
      response.json({ expiresInSeconds: LIMITS.emailCodeLifetimeSeconds });
    },

    async logInWithCode(request, response) {
      response.json(await signInWithCode(dependencies, readCredentials(request)));
    },

    async resetPassword(request, response) {
      response.json(await resetPassword(dependencies, readCredentials(request)));
    },

    async logOut(request, response) {
      await revokeToken(dependencies, request.token);
      response.sendStatus(204);
    },
  };
}
