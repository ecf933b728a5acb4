import { listUserTransfers } from "../database/queries/transferQueries.js";
import { createTransfer } from "../services/transfers/createTransfer.js";
import { getVerifiedEmail, presentTransfer } from "../services/transfers/transferAccess.js";
import {
  acceptTransfer,
  cancelTransfer,
  changeClosingDate,
} from "../services/transfers/updateTransfer.js";

export function createTransferController(dependencies) {
  return {
    async listTransfers({ user }, response) {
      const transfers = await listUserTransfers(
        dependencies.database,
        user.id,
        getVerifiedEmail(user),
      );
      const items = transfers.map((transfer) => presentTransfer(transfer, user));
      response.json({ items, nextCursor: null });
    },

    async createTransfer({ user, body }, response) {
      response.json(presentTransfer(await createTransfer(dependencies, user, body), user));
    },

    async changeClosingDate({ user, params, body }, response) {
      const transfer = await changeClosingDate(dependencies, user, params.id, body.closingDate);
      response.json(presentTransfer(transfer, user));
    },

    async acceptTransfer({ user, params }, response) {
      response.json(presentTransfer(await acceptTransfer(dependencies, user, params.id), user));
    },

    async cancelTransfer({ user, params }, response) {
      response.json(presentTransfer(await cancelTransfer(dependencies, user, params.id), user));
    },
  };
}
