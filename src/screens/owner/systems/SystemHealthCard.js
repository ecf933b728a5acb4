import { getSystemForecast } from "@homestamp/domain/forecast";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { Button, Card, Row, Stat, Text } from "../../../components/common";
import { selectToday } from "../../../store/device/deviceSlice";
import { formatMoneyRange } from "../../../utils/format";
import { getDefaultLabel } from "../../../utils/systemDisplay";
import { SystemSummary } from "./SystemSummary";

export function SystemHealthCard({ system }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const forecast = getSystemForecast(system, useSelector(selectToday));

  return (
    <Card>
      <SystemSummary system={system} title={getDefaultLabel(system.kind, system.subtype)} />
      {forecast ? (
        <Row wrap justify="space-between">
          <Stat
            value={forecast.year}
            label={t(forecast.isOverdue ? "systems.detail.lifeEnded" : "systems.detail.planYear")}
          />
          <Stat
            value={formatMoneyRange(forecast.costLowCents, forecast.costHighCents)}
            label={t("systems.detail.cost")}
          />
        </Row>
      ) : (
        <>
          <Text variant="secondary">{t("systems.detail.needsYear")}</Text>
          <Button
            compact
            variant="tonal"
            label={t("systems.detail.addYear")}
            onPress={() => navigation.navigate("SystemForm", { systemId: system.id })}
          />
        </>
      )}
    </Card>
  );
}
