import { getActiveTasks } from "@homestamp/domain/tasks";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { Card, ListCard, SectionHeader, Text } from "../../../components/common";
import { TaskRow } from "../../../components/tasks/TaskRow";
import { TaskSuggestionRow } from "../../../components/tasks/TaskSuggestionRow";
import { selectTasks } from "../../../store/record/recordSelectors";
import { selectTaskSuggestions } from "../../../store/tasks/taskSelectors";

export function SystemTasks({ system }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isForSystem = (task) => task.systemId === system.id;
  const tasks = getActiveTasks(useSelector(selectTasks)).filter(isForSystem);
  const suggestions = useSelector(selectTaskSuggestions).filter(isForSystem);

  return (
    <>
      <SectionHeader
        title={t("tasks.title")}
        actionLabel={t("tasks.add")}
        onAction={() => navigation.navigate("TaskForm", { systemId: system.id })}
      />
      {tasks.length + suggestions.length === 0 ? (
        <Card>
          <Text variant="secondary">{t("systems.detail.noTasks")}</Text>
        </Card>
      ) : (
        <ListCard>
          {tasks.map((task) => (
            <TaskRow key={task.id} task={task} showsInterval />
          ))}
          {suggestions.map((suggestion) => (
            <TaskSuggestionRow key={suggestion.templateCode} suggestion={suggestion} />
          ))}
        </ListCard>
      )}
    </>
  );
}
