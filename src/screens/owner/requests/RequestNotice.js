import { useTranslation } from "react-i18next";

import { Banner } from "../../../components/common";
import { isDeclinedByAllPros } from "../../../utils/requestDisplay";

/** Explains a state that the progress bar cannot show. */
export function RequestNotice({ request }) {
  const { t } = useTranslation();
  const { status, cancelReason, isInherited, job } = request;
  if (status === "cancelled") {
    const message = t(`requests.cancelled.${cancelReason}`, { businessName: job?.businessName });
    return <Banner tone="warning" icon="close-circle-outline" message={message} />;
  }
  if (isDeclinedByAllPros(request)) {
    return <Banner tone="warning" message={t("requests.detail.declinedByAll")} />;
  }
  if (isInherited && status === "accepted") {
    return <Banner icon="home-switch-outline" message={t("requests.detail.inherited")} />;
  }
  return null;
}
