import { PassportScreen } from "../../screens/owner/passport/PassportScreen";
import { ShareLinkFormScreen } from "../../screens/owner/passport/ShareLinkFormScreen";
import { TransferOfferScreen } from "../../screens/owner/transfer/TransferOfferScreen";
import { TransferScreen } from "../../screens/owner/transfer/TransferScreen";
import { VerifyScreen } from "../../screens/verifier/VerifyScreen";

const verifyRoute = { name: "Verify", component: VerifyScreen, path: "verify/:code?" };

export const passportRoutes = {
  guest: [verifyRoute],
  ownerTabs: [{ name: "Passport", component: PassportScreen, path: "passport" }],
  owner: [
    verifyRoute,
    { name: "ShareLinkForm", component: ShareLinkFormScreen },
    { name: "Transfer", component: TransferScreen },
    { name: "TransferOffer", component: TransferOfferScreen, path: "transfers/:transferId" },
  ],
  pro: [verifyRoute],
};
