import { acceptQuote } from "../services/requests/acceptQuote.js";
import { presentRequest } from "../services/requests/presentRequest.js";
import { createQuote, reviseQuote } from "../services/requests/quotes.js";
import { getVisibleRequest } from "../services/requests/requestAccess.js";

export function createQuoteController(dependencies) {
  return {
    async listQuotes({ user, query }, response) {
      const request = await getVisibleRequest(dependencies.database, user, query.requestId);
      response.json({ items: presentRequest(request, user).quotes, nextCursor: null });
    },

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
