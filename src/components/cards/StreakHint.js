import { calculateStreak } from "@homestamp/domain/streak";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";

import { selectToday } from "../../store/device/deviceSlice";
import { selectEntrySummary } from "../../store/record/scoreSelectors";
import { spacing } from "../../styles/tokens";
import { Icon, Row, Text } from "../common";

function getHintName(isDayWon, qualifies) {
  if (isDayWon) return "won";
  return qualifies ? "wins" : "needsProof";
}

/** Says what saving a form does to the streak. `qualifies` is true if its entry wins the day. */
export function StreakHint({ qualifies }) {
  const { t } = useTranslation();
  const today = useSelector(selectToday);
  const { winDates } = useSelector(selectEntrySummary);
  const count = calculateStreak([...winDates, today], today).streakDays;
  const hintName = getHintName(winDates.includes(today), qualifies);
  return (
    <Row gap={spacing.sm} style={styles.hint}>
      <Icon name="fire" size={19} color={hintName === "needsProof" ? "textSecondary" : "accent"} />
      <Text variant="secondary" style={styles.text}>
        {t(`entries.streak.${hintName}`, { count })}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.xs },
  text: { flex: 1 },
});
