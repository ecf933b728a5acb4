import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { ListCard, ListRow } from "../../../components/common";
import { ScoreActionRow } from "../../../components/score/ScoreActionRow";
import { TaskRow } from "../../../components/tasks/TaskRow";
import { selectIsDayWon, selectTodaysWin } from "../../../store/dashboard/dashboardSelectors";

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
  return (
    <ListCard>
      <WinRow
        win={win}
        overline={t(isDayWon ? "home.win.next" : "home.win.today")}
        icon={isDayWon ? "check-bold" : "star-four-points"}
        tone={isDayWon ? "success" : "accent"}
      />
    </ListCard>
  );
}
