import { lookUpAddress } from "../services/addresses/lookUpAddress.js";
import { suggestAddresses } from "../services/addresses/suggestAddresses.js";

export function createAddressController({ database }) {
  return {
    async listSuggestions({ query }, response) {
      response.json({ items: await suggestAddresses(database, query.query) });
    },

    async lookUpAddress({ query }, response) {
      response.json(await lookUpAddress(database, query.address));
    },
  };
}
