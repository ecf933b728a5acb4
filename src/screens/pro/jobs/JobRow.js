import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ListRow } from "../../../components/common";
import { getRequestIcon } from "../../../components/requests/requestIcon";
import { formatDate, formatWeekdayDate, joinDetails, splitAddress } from "../../../utils/format";
import { formatPrice } from "../../../utils/requestDisplay";
import { STAGE_TONES } from "../stageTones";

export function JobRow({ request }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, title, stage, job, contact, snapshot, createdAt } = request;
  const isScheduled = stage === "scheduled";
  const overline = isScheduled
    ? t("requests.quotes.earliest", { date: formatWeekdayDate(job.earliestDate) })
    : t(`pros.stages.${stage}`);
  const location = contact ? splitAddress(contact.address).street : snapshot.locality;
  const details = joinDetails([
    job && formatPrice(job.finalCostCents ?? job.quotedCents),
    !isScheduled && formatDate(job?.completedOn ?? createdAt),
  ]);
  return (
    <ListRow
      icon={getRequestIcon(request)}
      tone={STAGE_TONES[stage]}
      overline={overline}
      title={title}
      titleLines={2}
      subtitle={`${location}\n${details}`}
      onPress={() => navigation.navigate("RequestDetail", { requestId: id })}
    />
  );
}
