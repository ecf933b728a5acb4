import { useTranslation } from "react-i18next";

import { useToast } from "../../../context/ToastContext";
import { useRestorePurchasesMutation } from "../../../store/billing/billingApi";
import { getErrorMessage } from "../../../utils/errors";

/** `restorePurchases` reports its outcome in a toast, and resolves to whether Plus is active. */
export function useRestorePurchases() {
  const { t } = useTranslation();
  const showToast = useToast();
  const [restore, { isLoading }] = useRestorePurchasesMutation();

  function describeOutcome({ results, user }) {
    if (user.plan === "plus") return t("billing.restore.restored");
    const failure = results.find((result) => result.errorCode);
    return failure ? getErrorMessage({ code: failure.errorCode }) : t("billing.restore.nothing");
  }

  async function restorePurchases() {
    if (isLoading) return false;
    const { data, error } = await restore();
    showToast(error ? getErrorMessage(error) : describeOutcome(data));
    return data?.user.plan === "plus";
  }

  return { restorePurchases, isRestoring: isLoading };
}
