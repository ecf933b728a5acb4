import { PlanScreen } from "../../screens/owner/billing/PlanScreen";
import { PurchaseScreen } from "../../screens/owner/billing/PurchaseScreen";
import { sheetScreenOptions } from "../screenOptions";

export const billingRoutes = {
  owner: [
    { name: "Plan", component: PlanScreen, path: "plan" },
    { name: "Purchase", component: PurchaseScreen, options: sheetScreenOptions },
  ],
};
