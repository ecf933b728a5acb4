import { acceptQuote } from "../services/requests/acceptQuote.js";
import { presentRequest } from "../services/requests/presentRequest.js";
import { createQuote, reviseQuote } from "../services/requests/quotes.js";

export function createQuoteController(dependencies) {
  return {
    async createQuote({ user, body }, response) {
      response.json(await createQuote(dependencies, user, body));
    },

    async reviseQuote({ user, params, body }, response) {
      response.json(await reviseQuote(dependencies, user, params.id, body));
    },

    async acceptQuote({ user, params, body }, response) {
      const request = await acceptQuote(dependencies, user, params.id, body.version);
      response.json(presentRequest(request, user));
    },
  };
}
