import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ListRow } from "../../../components/common";
import { getRequestIcon } from "../../../components/requests/requestIcon";
import { formatTimeAgo, joinDetails } from "../../../utils/format";
import { formatPrice, isDeclinedByAllPros } from "../../../utils/requestDisplay";

const TONES = {
  open: "primary",
  declinedByAll: "warning",
  quoted: "accent",
  accepted: "primary",
  completed: "success",
  cancelled: "neutral",
};

export function RequestRow({ request }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, title, quotes, job, createdAt } = request;
  const status = isDeclinedByAllPros(request) ? "declinedByAll" : request.status;
  const details = job
    ? [job.businessName, formatPrice(job.finalCostCents ?? job.quotedCents)]
    : [
        status === "quoted" &&
          t("requests.list.from", { amount: formatPrice(quotes[0].amountCents) }),
        formatTimeAgo(createdAt),
      ];
  return (
    <ListRow
      icon={getRequestIcon(request)}
      tone={TONES[status]}
      overline={t(`requests.status.${status}`, { count: quotes.length })}
      title={title}
      titleLines={2}
      subtitle={joinDetails(details)}
      onPress={() => navigation.navigate("RequestDetail", { requestId: id })}
    />
  );
}
