import { serializeError } from "../../services/api/client";
import { baseApi } from "../baseApi";
import { userUpdated } from "../session/sessionSlice";
import { createAccountBilling } from "./accountBilling";
import { deliveryRequested, isUnsettled } from "./billingSlice";

/** Turns a BillingService call into a queryFn. An error of the store gets one code. */
function createQueryFn(callBilling) {
  return async (argument, { dispatch, extra, getState }) => {
    try {
      const billing = createAccountBilling(getState(), extra);
      return { data: await callBilling(billing, dispatch, argument) };
    } catch (error) {
      const code = error.name === "RequestError" ? error.code : "store_failed";
      return { error: { ...serializeError(error), code } };
    }
  };
}

async function refreshEntitlement(billing, dispatch) {
  const user = await billing.getEntitlement();
  dispatch(userUpdated(user));
  return user;
}

async function purchaseProduct(billing, dispatch, productId) {
  const result = await billing.purchase(productId);
  if (result.user) dispatch(userUpdated(result.user));
  if (isUnsettled(result)) dispatch(deliveryRequested());
  return result;
}

async function restorePurchases(billing, dispatch) {
  const results = await billing.restore();
  dispatch(deliveryRequested());
  return { results, user: await refreshEntitlement(billing, dispatch) };
}

async function openSubscriptionSettings(billing) {
  await billing.openSubscriptionSettings();
  return null;
}

export const {
  useGetProductsQuery,
  useGetEntitlementQuery,
  usePurchaseProductMutation,
  useRestorePurchasesMutation,
  useOpenSubscriptionSettingsMutation,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getProducts: build.query({ queryFn: createQueryFn((billing) => billing.getProducts()) }),
    getEntitlement: build.query({ queryFn: createQueryFn(refreshEntitlement) }),
    purchaseProduct: build.mutation({ queryFn: createQueryFn(purchaseProduct) }),
    restorePurchases: build.mutation({ queryFn: createQueryFn(restorePurchases) }),
    openSubscriptionSettings: build.mutation({ queryFn: createQueryFn(openSubscriptionSettings) }),
  }),
});
