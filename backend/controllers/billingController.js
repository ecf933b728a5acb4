import { assertOwnerRole } from "../services/accounts/users.js";
import { receiveAppleNotification, receiveReceipt } from "../services/billing/receivePurchase.js";

export function createBillingController(dependencies) {
  return {
    async verifyReceipt({ user, body }, response) {
      assertOwnerRole(user);
      response.json(await receiveReceipt(dependencies, user, body));
    },

    async receiveAppleNotification({ body }, response) {
      await receiveAppleNotification(dependencies, body.signedPayload);
      response.sendStatus(204);
    },
  };
}
