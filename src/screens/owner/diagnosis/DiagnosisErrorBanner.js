import { useTranslation } from "react-i18next";

import { Banner, ErrorBanner } from "../../../components/common";
import { isPaymentRequired } from "./usePurchasePrompt";

/** A refusal names its cause. A timeout or server fault gets the general failure message. */
export function DiagnosisErrorBanner({ error }) {
  const { t } = useTranslation();
  if (!error || isPaymentRequired(error)) return null;
  const isRefusal = error.status >= 400 && error.status < 500;
  if (isRefusal) return <ErrorBanner error={error} />;
  return <Banner tone="error" message={t("diagnosis.failure.title")} />;
}
