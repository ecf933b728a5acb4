import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import {
  EmptyState,
  IconButton,
  ListCard,
  Screen,
  SectionHeader,
} from "../../../components/common";
import { SyncBanner } from "../../../components/sync/SyncBanner";
import { useRecordRefresh } from "../../../hooks/useRecordRefresh";
import { selectTaskGroups, selectTaskSuggestions } from "../../../store/tasks/taskSelectors";
import { CheckableTaskRow } from "./CheckableTaskRow";
import { TaskSuggestions } from "./TaskSuggestions";

export function TasksScreen({ navigation }) {
  const { t } = useTranslation();
  const { isRefreshing, refresh } = useRecordRefresh();
  const suggestions = useSelector(selectTaskSuggestions);
  const groups = Object.entries(useSelector(selectTaskGroups)).filter(
    ([, tasks]) => tasks.length > 0,
  );
  const openForm = () => navigation.navigate("TaskForm");

  return (
    <Screen
      title={t("tasks.title")}
      right={<IconButton variant="filled" icon="plus" label={t("tasks.add")} onPress={openForm} />}
      offlineMessage={null}
      onRefresh={refresh}
      isRefreshing={isRefreshing}
    >
      <SyncBanner />
      {groups.map(([name, tasks]) => (
        <Fragment key={name}>
          <SectionHeader
            title={t(`tasks.groups.${name}`)}
            detail={t("tasks.count", { count: tasks.length })}
          />
          <ListCard>
            {tasks.map((task) => (
              <CheckableTaskRow key={task.id} task={task} />
            ))}
          </ListCard>
        </Fragment>
      ))}
      {suggestions.length > 0 && <TaskSuggestions suggestions={suggestions} />}
      {groups.length === 0 && suggestions.length === 0 && (
        <EmptyState
          icon="calendar-check-outline"
          title={t("tasks.emptyTitle")}
          message={t("tasks.emptyMessage")}
          actionLabel={t("tasks.emptyAction")}
          onAction={openForm}
        />
      )}
    </Screen>
  );
}
