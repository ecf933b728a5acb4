import { formatCents } from "@homestamp/domain/money";
import { getSpendingBySystem, sumSpending } from "@homestamp/domain/spending";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";

import {
  ListCard,
  ListRow,
  ProgressBar,
  SectionHeader,
  Text,
  Touchable,
} from "../../../components/common";
import { selectAllSystems, selectEntries } from "../../../store/record/recordSelectors";
import { spacing } from "../../../styles/tokens";
import { joinDetails } from "../../../utils/format";
import { getSystemIcon } from "../../../utils/systemDisplay";

export function SpendingBySystem({ year, onOpenEntries }) {
  const { t } = useTranslation();
  const systems = useSelector(selectAllSystems);
  const rows = getSpendingBySystem(useSelector(selectEntries), year);
  const totalCents = sumSpending(rows);
  if (rows.length === 0) return null;

  return (
    <>
      <SectionHeader title={t("spending.bySystem")} />
      <ListCard>
        {rows.map(({ systemId, costCents, entryCount }) => {
          const system = systems.find(({ id }) => id === systemId);
          const share = costCents / totalCents;
          const percent = Math.round(share * 100);
          return (
            <Touchable
              key={systemId}
              onPress={() => onOpenEntries(systemId ?? "none")}
              style={styles.row}
            >
              <ListRow
                icon={system ? getSystemIcon(system) : "home-outline"}
                title={system?.label ?? t("entries.form.noSystem")}
                subtitle={joinDetails([
                  t("spending.entryCount", { count: entryCount }),
                  t("spending.share", { count: percent }),
                ])}
                right={<Text variant="rowTitle">{formatCents(costCents)}</Text>}
              />
              <ProgressBar value={share} />
            </Touchable>
          );
        })}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.md },
});
