import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Badge, Card, Icon, Text } from "../../components/common";
import {
  describeDifferences,
  describeRemovals,
  getVerdictAppearance,
} from "../../components/passport/verdictText";
import { tones } from "../../styles/colors";
import { spacing } from "../../styles/tokens";
import { formatLongDate } from "../../utils/format";

export function VerdictCard({ verdict }) {
  const { t } = useTranslation();
  const { tone, icon } = getVerdictAppearance(verdict);
  const color = tones[tone].content;
  const isAuthentic = verdict.status === "authentic";
  const removals = describeRemovals(verdict);
  return (
    <Card tone={tone} aria-live="polite" style={styles.card}>
      <Icon name={icon} size={64} color={color} />
      <Text role="heading" variant="headline" color={color} align="center">
        {t(`verify.status.${verdict.status}`)}
      </Text>
      <Text align="center">
        {isAuthentic
          ? t("verify.matches", { date: formatLongDate(verdict.anchorDate) })
          : describeDifferences(verdict)}
      </Text>
      {removals && (
        <Text variant="rowTitle" align="center">
          {removals}
        </Text>
      )}
      {verdict.isTestLedger && (
        <Badge tone="neutral" icon="flask-outline" label={t("entries.testLedger")} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", gap: spacing.sm, paddingVertical: spacing.lg },
});
