import { createTenYearPlan } from "@homestamp/domain/forecast";
import { formatWholeDollars } from "@homestamp/domain/money";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { YearBarChart } from "../../../components/charts/YearBarChart";
import { Card, Column, Divider, Text } from "../../../components/common";
import { ForecastRow } from "../../../components/systems/ForecastRow";
import { selectToday } from "../../../store/device/deviceSlice";
import { formatLabelInSentence } from "../../../utils/systemDisplay";

export function TenYearPlanCard({ systems }) {
  const { t } = useTranslation();
  const today = useSelector(selectToday);
  const [selectedYear, setSelectedYear] = useState(null);
  const { years, totalCents, monthlySetAsideCents } = createTenYearPlan(systems, today);
  const undatedCount = systems.filter((system) => !system.installYear).length;
  const selection = years.find(({ year }) => year === selectedYear);

  function getHeadline() {
    if (totalCents > 0) {
      return t("systems.plan.setAside", { amount: formatWholeDollars(monthlySetAsideCents) });
    }
    return t(undatedCount > 0 ? "systems.plan.needsYears" : "systems.plan.nothingDue");
  }

  function describeYear({ year, costCents, forecasts }) {
    if (forecasts.length === 0) return t("systems.plan.emptyBar", { year });
    const names = forecasts.map(({ system }) => formatLabelInSentence(system.label)).join(", ");
    return t("systems.plan.bar", { year, names, amount: formatWholeDollars(costCents) });
  }

  const bars = years.map((planYear) => ({
    year: planYear.year,
    value: planYear.costCents,
    description: describeYear(planYear),
  }));

  return (
    <Card>
      <Column gap={2}>
        <Text variant="overline">{t("systems.plan.overline")}</Text>
        <Text variant="heading">{getHeadline()}</Text>
      </Column>
      {totalCents > 0 && (
        <>
          <YearBarChart bars={bars} selectedYear={selectedYear} onSelect={setSelectedYear} />
          <Text variant="secondary" aria-live="polite">
            {selection
              ? describeYear(selection)
              : t("systems.plan.basis", { amount: formatWholeDollars(totalCents) })}
          </Text>
        </>
      )}
      {selection?.forecasts.length > 0 && (
        <Column gap={0}>
          <Divider />
          {selection.forecasts.map((forecast) => (
            <ForecastRow key={forecast.system.id} forecast={forecast} year={selectedYear} />
          ))}
        </Column>
      )}
      {undatedCount > 0 && (
        <Text variant="secondary">{t("systems.plan.undated", { count: undatedCount })}</Text>
      )}
    </Card>
  );
}
