import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";

import { Icon, ListCard, ListRow, Row, Text } from "../../../components/common";
import { ScoreActionRow } from "../../../components/score/ScoreActionRow";
import { TaskRow } from "../../../components/tasks/TaskRow";
import { selectIsDayWon, selectTodaysWin } from "../../../store/dashboard/dashboardSelectors";
import { selectStreak } from "../../../store/record/scoreSelectors";
import { spacing } from "../../../styles/tokens";

function WinRow({ win, ...rowProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (win.type === "do_task") return <TaskRow task={win.task} {...rowProps} />;
  if (win.type !== "check_warranty") return <ScoreActionRow action={win} {...rowProps} />;
  return (
    <ListRow
      title={t("home.win.checkWarranty", { label: win.system.label })}
      subtitle={t("home.win.remainingDays", { count: win.remainingDays })}
      onPress={() => navigation.navigate("SystemDetail", { systemId: win.system.id })}
      {...rowProps}
    />
  );
}

export function TodaysWinCard() {
  const { t } = useTranslation();
  const win = useSelector(selectTodaysWin);
  const isDayWon = useSelector(selectIsDayWon);
  const { streakDays } = useSelector(selectStreak);
  return (
    <ListCard>
      <WinRow
        win={win}
        overline={t(isDayWon ? "home.win.next" : "home.win.today")}
        icon="star-four-points"
        tone="accent"
      />
      {streakDays > 0 && (
        <Row gap={spacing.sm} style={styles.streakNotice}>
          {isDayWon ? (
            <Icon name="check-bold" size={18} color="success" />
          ) : (
            <Icon name="fire" size={18} color="accent" />
          )}
          <Text variant="secondary" style={styles.streakText}>
            {t(isDayWon ? "home.win.streakKept" : "home.win.keepStreak")}
          </Text>
        </Row>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  streakNotice: { paddingVertical: spacing.sm },
  streakText: { flex: 1 },
});
