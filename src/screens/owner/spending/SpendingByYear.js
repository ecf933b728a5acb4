import { formatCents } from "@homestamp/domain/money";
import { sumSpending } from "@homestamp/domain/spending";
import { useTranslation } from "react-i18next";

import { YearBarChart } from "../../../components/charts/YearBarChart";
import { Button, Card, Column, Text } from "../../../components/common";

const MAX_BAR_COUNT = 10;

/** The latest ten years, or the ten that start at an earlier `selectedYear`. */
function getChartedYears(years, selectedYear) {
  const latestYears = years.slice(-MAX_BAR_COUNT);
  if (selectedYear === null || selectedYear >= latestYears[0].year) return latestYears;
  return years.filter(({ year }) => year >= selectedYear).slice(0, MAX_BAR_COUNT);
}

export function SpendingByYear({ years, selectedYear, onSelectYear, onOpenEntries }) {
  const { t } = useTranslation();
  const isAllYears = selectedYear === null;
  const totalCents = sumSpending(years.filter(({ year }) => isAllYears || year === selectedYear));
  const bars = getChartedYears(years, selectedYear).map(({ year, costCents }) => ({
    year,
    value: costCents,
    description: t("spending.bar", { year, amount: formatCents(costCents) }),
  }));

  return (
    <Card>
      <Column gap={0}>
        <Text variant="overline">
          {isAllYears
            ? t("spending.spentSince", { year: years[0].year })
            : t("spending.spentInYear", { year: selectedYear })}
        </Text>
        <Text variant="title">{formatCents(totalCents)}</Text>
      </Column>
      <YearBarChart bars={bars} selectedYear={selectedYear} onSelect={onSelectYear} />
      {totalCents > 0 ? (
        <Button compact variant="tonal" label={t("spending.seeEntries")} onPress={onOpenEntries} />
      ) : (
        <Text variant="secondary">{t("spending.nothingInYear", { year: selectedYear })}</Text>
      )}
    </Card>
  );
}
