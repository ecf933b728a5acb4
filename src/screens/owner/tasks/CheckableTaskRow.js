import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";

import { IconButton, Row } from "../../../components/common";
import { TaskRow } from "../../../components/tasks/TaskRow";
import { useServices } from "../../../context/ServicesContext";
import { useRecordWrite } from "../../../hooks/useRecordWrite";
import { selectToday } from "../../../store/device/deviceSlice";
import { spacing } from "../../../styles/tokens";
import { useTaskActions } from "./useTaskActions";

/** A task with a button that marks it done today. */
export function CheckableTaskRow({ task }) {
  const { t } = useTranslation();
  const { createId } = useServices();
  const today = useSelector(selectToday);
  const { markDone } = useTaskActions(task, useRecordWrite());
  const isDoneToday = task.lastDoneOn === today;

  return (
    <Row gap={spacing.xs}>
      <TaskRow task={task} showsInterval right={null} style={styles.task} />
      <IconButton
        variant="plain"
        icon={isDoneToday ? "check-circle" : "circle-outline"}
        color={isDoneToday ? "success" : "link"}
        label={t(isDoneToday ? "tasks.doneToday" : "tasks.markDone", { title: task.title })}
        disabled={isDoneToday}
        onPress={() => markDone({ id: createId(), date: today })}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  task: { flex: 1 },
  button: { marginRight: -spacing.sm },
});
