import { getSystemAge, getSystemHealth } from "@homestamp/domain/health";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";

import { Badge, Column, IconTile, ProgressBar, Row, Text } from "../../../components/common";
import { selectToday } from "../../../store/device/deviceSlice";
import { spacing } from "../../../styles/tokens";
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
      <Row>
        <IconTile icon={getSystemIcon(system)} tone={tone} />
        <Row wrap gap={spacing.xs} justify="space-between" style={styles.details}>
          <Column gap={0} style={styles.text}>
            <Text variant="rowTitle">{title}</Text>
            <Text variant="secondary">
              {health
                ? t("systems.age", { installYear, ageYears, expectedLifeYears })
                : t("systems.ageUnknown")}
            </Text>
          </Column>
          <Badge tone={tone} label={t(`systems.health.${health ?? "unknown"}`)} />
        </Row>
      </Row>
      {health && <ProgressBar value={ageYears / expectedLifeYears} tone={tone} />}
    </>
  );
}

const styles = StyleSheet.create({
  details: { flex: 1 },
  text: { flexShrink: 1 },
});
