import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { ChipRow, EmptyState, Screen } from "../../../components/common";
import { selectSpendingByYear } from "../../../store/dashboard/dashboardSelectors";
import { SNAP_RECEIPT_PARAMS } from "../../../utils/entries";
import { SpendingBySystem } from "./SpendingBySystem";
import { SpendingByYear } from "./SpendingByYear";

export function SpendingScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const years = useSelector(selectSpendingByYear);
  const [selectedYear, setSelectedYear] = useState(null);

  const yearOptions = years.map(({ year }) => ({ value: year, label: String(year) })).reverse();

  function openEntries(systemId) {
    const params = { year: selectedYear ?? undefined, systemId };
    navigation.popTo("Tabs", { screen: "Timeline", params });
  }

  return (
    <Screen title={t("spending.title")}>
      {years.length === 0 ? (
        <EmptyState
          icon="chart-bar"
          title={t("spending.emptyTitle")}
          message={t("spending.emptyMessage")}
          actionLabel={t("spending.emptyAction")}
          actionIcon="camera-outline"
          onAction={() => navigation.navigate("EntryForm", SNAP_RECEIPT_PARAMS)}
        />
      ) : (
        <>
          <ChipRow
            label={t("spending.period")}
            options={[{ value: null, label: t("spending.allYears") }, ...yearOptions]}
            value={selectedYear}
            onChange={setSelectedYear}
          />
          <SpendingByYear
            years={years}
            selectedYear={selectedYear}
            onSelectYear={setSelectedYear}
            onOpenEntries={() => openEntries()}
          />
          <SpendingBySystem year={selectedYear} onOpenEntries={openEntries} />
        </>
      )}
    </Screen>
  );
}
