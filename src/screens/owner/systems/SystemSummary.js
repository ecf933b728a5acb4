import { getSystemAge, getSystemHealth } from "@homestamp/domain/health";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";

import { Badge, ListRow, ProgressBar } from "../../../components/common";
import { selectToday } from "../../../store/device/deviceSlice";
import { getHealthTone, getSystemIcon } from "../../../utils/systemDisplay";

/** A system's icon, age, health and the share of its life that is used. */
export function SystemSummary({ system, title }) {
  const { t } = useTranslation();
  const today = useSelector(selectToday);
  const { installYear, expectedLifeYears } = system;
  const health = getSystemHealth(system, today);
  const ageYears = getSystemAge(system, today);
  const tone = getHealthTone(health);

  return (
    <>
      <ListRow
        icon={getSystemIcon(system)}
        tone={tone}
        title={title}
        subtitle={
          health
            ? t("systems.age", { installYear, ageYears, expectedLifeYears })
            : t("systems.ageUnknown")
        }
        right={<Badge tone={tone} label={t(`systems.health.${health ?? "unknown"}`)} />}
        style={styles.row}
      />
      {health && <ProgressBar value={ageYears / expectedLifeYears} tone={tone} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 0 },
});
