import { getSystemForecast } from "@homestamp/domain/forecast";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { Card, Row, Text } from "../../../components/common";
import { SyncBadge } from "../../../components/sync/SyncBadge";
import { selectToday } from "../../../store/device/deviceSlice";
import { selectSyncStatus } from "../../../store/syncQueue/syncSelectors";
import { spacing } from "../../../styles/tokens";
import { formatShortDate, formatMonth, joinDetails } from "../../../utils/format";
import { SystemSummary } from "./SystemSummary";

export function SystemCard({ system }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useSelector(selectToday);
  const syncStatus = useSelector((state) => selectSyncStatus(state, system.id));
  const forecast = getSystemForecast(system, today);

  function describeReplacement({ isOverdue, year }) {
    return isOverdue ? t("systems.pastLife") : t("systems.planFor", { year });
  }

  function describeService(dueOn) {
    if (dueOn < today) return t("systems.serviceOverdue");
    const isThisMonth = formatMonth(dueOn) === formatMonth(today);
    return t("systems.serviceDue", { date: (isThisMonth ? formatShortDate : formatMonth)(dueOn) });
  }

  const outlook = joinDetails([
    forecast && describeReplacement(forecast),
    system.nextServiceDue && describeService(system.nextServiceDue),
  ]);

  return (
    <Card onPress={() => navigation.navigate("SystemDetail", { systemId: system.id })}>
      <SystemSummary system={system} title={system.label} />
      {Boolean(outlook || syncStatus) && (
        <Row wrap gap={spacing.xs} justify="space-between">
          <Text variant="secondary">{outlook}</Text>
          <SyncBadge rowId={system.id} />
        </Row>
      )}
    </Card>
  );
}
