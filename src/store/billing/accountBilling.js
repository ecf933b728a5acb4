import { createBillingService } from "../../services/billing/billingService";
import { selectUser } from "../session/sessionSlice";

/** The BillingService of the signed-in account. */
export function createAccountBilling(state, { api, services }) {
  const { billingAccountId } = selectUser(state);
  return createBillingService({ storeBilling: services.storeBilling, api, billingAccountId });
}
