import { getSystemHealth } from "@homestamp/domain/health";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { selectToday } from "../../store/device/deviceSlice";
import { formatMoneyRange, joinDetails } from "../../utils/format";
import { formatLabelInSentence, getHealthTone, getSystemIcon } from "../../utils/systemDisplay";
import { ListRow } from "../common";

/** @param {number} [props.year] Replaces the forecast's own year, for a later replacement. */
export function ForecastRow({ forecast, year }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useSelector(selectToday);
  const { system, isOverdue, costLowCents, costHighCents } = forecast;
  const timing = year ?? (isOverdue ? t("systems.pastLife") : forecast.year);
  return (
    <ListRow
      icon={getSystemIcon(system)}
      tone={getHealthTone(getSystemHealth(system, today))}
      title={t("systems.replaceSystem", { name: formatLabelInSentence(system.label) })}
      subtitle={joinDetails([timing, formatMoneyRange(costLowCents, costHighCents)])}
      onPress={() => navigation.navigate("SystemDetail", { systemId: system.id })}
    />
  );
}
