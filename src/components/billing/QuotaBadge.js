import { choosePaymentSource, countFreeDiagnosesLeft } from "@homestamp/domain/plan";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { selectUser } from "../../store/session/sessionSlice";
import { Badge } from "../common";

/** Shows what pays for the next diagnosis: Plus, the free count or the paid count. */
export function QuotaBadge() {
  const { t } = useTranslation();
  const user = useSelector(selectUser);
  const paymentSource = choosePaymentSource(user);

  if (paymentSource === "plus") {
    return <Badge tone="accent" icon="star-four-points" label={t("billing.plus")} />;
  }
  if (paymentSource === "credit") {
    return <Badge label={t("billing.quota.credits", { count: user.diagnosisCredits })} />;
  }
  return (
    <Badge
      tone={paymentSource ? "primary" : "warning"}
      label={t("billing.quota.free", { count: countFreeDiagnosesLeft(user) })}
    />
  );
}
