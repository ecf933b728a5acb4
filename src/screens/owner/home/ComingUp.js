import { getForecasts } from "@homestamp/domain/forecast";
import { getEndingWarranties } from "@homestamp/domain/warranties";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { ListCard, ListRow, SectionHeader } from "../../../components/common";
import { ForecastRow } from "../../../components/systems/ForecastRow";
import { TaskRow } from "../../../components/tasks/TaskRow";
import { selectTodaysWin } from "../../../store/dashboard/dashboardSelectors";
import { selectToday } from "../../../store/device/deviceSlice";
import { selectSystems, selectTasks } from "../../../store/record/recordSelectors";
import { selectTaskGroups, selectTaskSuggestions } from "../../../store/tasks/taskSelectors";
import { formatDate } from "../../../utils/format";

const ROWS_PER_GROUP = 2;

export function ComingUp() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const today = useSelector(selectToday);
  const systems = useSelector(selectSystems);
  const hasTasks = useSelector(selectTasks).length > 0;
  const { overdue, soon, later } = useSelector(selectTaskGroups);
  const suggestionCount = useSelector(selectTaskSuggestions).length;
  const winTask = useSelector(selectTodaysWin).task;

  // Today's win already shows the first task. The other overdue ones share one row, so that they
  // cannot displace the upcoming ones.
  const otherOverdueCount = overdue.filter((task) => task !== winTask).length;
  const upcomingTasks = [...soon, ...later].filter((task) => task !== winTask);
  const warranties = getEndingWarranties(systems, today).slice(0, ROWS_PER_GROUP);
  const forecasts = getForecasts(systems, today).slice(0, ROWS_PER_GROUP);

  return (
    <>
      <SectionHeader
        title={t("home.comingUp.title")}
        actionLabel={t("home.comingUp.seeAll")}
        onAction={() => navigate("Tasks")}
      />
      <ListCard>
        {otherOverdueCount > 0 && (
          <ListRow
            icon="clock-alert-outline"
            tone="warning"
            title={t("home.comingUp.overdue", { count: otherOverdueCount })}
            subtitle={t("home.comingUp.overdueHint")}
            onPress={() => navigate("Tasks")}
          />
        )}
        {upcomingTasks.slice(0, ROWS_PER_GROUP).map((task) => (
          <TaskRow key={task.id} task={task} />
        ))}
        {upcomingTasks.length === 0 && (
          <ListRow
            icon="calendar-check-outline"
            title={t(hasTasks ? "home.comingUp.planMore" : "home.comingUp.startPlan")}
            subtitle={t("home.comingUp.suggestions", { count: suggestionCount })}
            onPress={() => navigate("Tasks")}
          />
        )}
        {warranties.map(({ system }) => (
          <ListRow
            key={`warranty-${system.id}`}
            icon="shield-alert-outline"
            tone="warning"
            title={t("home.comingUp.warranty", { label: system.label })}
            subtitle={t("home.comingUp.warrantyEnds", { date: formatDate(system.warrantyEndsOn) })}
            onPress={() => navigate("SystemDetail", { systemId: system.id })}
          />
        ))}
        {forecasts.map((forecast) => (
          <ForecastRow key={forecast.system.id} forecast={forecast} />
        ))}
      </ListCard>
    </>
  );
}
