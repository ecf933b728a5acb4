import { formatCents } from "@homestamp/domain/money";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { AgentCard } from "../../../components/chat/AgentCard";
import { ListRow, SectionHeader } from "../../../components/common";
import { FreeHelpCard } from "../../../components/diagnosis/FreeHelpCard";
import { RequestsRow } from "../../../components/requests/RequestsRow";
import { selectSpendingByYear } from "../../../store/dashboard/dashboardSelectors";

function SpendingRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const latestYear = useSelector(selectSpendingByYear).findLast(({ costCents }) => costCents > 0);
  const subtitle = latestYear
    ? t("home.more.spendingTotal", {
        amount: formatCents(latestYear.costCents),
        year: latestYear.year,
      })
    : t("home.more.spendingEmpty");
  return (
    <ListRow
      icon="chart-bar"
      title={t("home.more.spending")}
      subtitle={subtitle}
      onPress={() => navigation.navigate("Spending")}
    />
  );
}

export function HomeLinks() {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t("home.more.title")} />
      <AgentCard />
      <FreeHelpCard>
        <RequestsRow />
        <SpendingRow />
      </FreeHelpCard>
    </>
  );
}
