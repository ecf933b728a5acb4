import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { Button, FieldRow, IconButton, SectionHeader } from "../../../components/common";
import { MissingRowScreen } from "../../../components/record/MissingRowScreen";
import { RecordFormScreen } from "../../../components/record/RecordFormScreen";
import { WorkFields } from "../../../components/record/WorkFields";
import { useRecordForm } from "../../../hooks/useRecordForm";
import { selectToday } from "../../../store/device/deviceSlice";
import { selectTaskById } from "../../../store/record/recordSelectors";
import { RescheduleSheet } from "./RescheduleSheet";
import { TaskSummary } from "./TaskSummary";
import { useTaskActions } from "./useTaskActions";

export function TaskDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { taskId } = route.params;
  const today = useSelector(selectToday);
  const task = useSelector((state) => selectTaskById(state, taskId));
  const form = useRecordForm({ date: today, costCents: null, photos: [] });
  // Keeps a task that this screen archived visible during the closing transition.
  const [isClosing, setIsClosing] = useState(false);
  const actions = useTaskActions(task, (thunk, feedback) => {
    setIsClosing(true);
    return form.saveAndClose(thunk, feedback);
  });
  const [isRescheduling, setIsRescheduling] = useState(false);
  if (!task || (task.isArchived && !isClosing)) return <MissingRowScreen resource="task" />;

  function reschedule(dueOn) {
    setIsRescheduling(false);
    actions.reschedule(dueOn);
  }

  return (
    <RecordFormScreen
      title={t("tasks.detail.title")}
      right={
        <IconButton
          icon="pencil-outline"
          label={t("tasks.form.editTitle")}
          onPress={() => navigation.navigate("TaskForm", { taskId })}
        />
      }
      form={form}
      saveIcon="check"
      saveLabel={t("tasks.detail.done")}
      onSave={(entry) => actions.markDone({ id: form.newRowId, ...entry })}
    >
      <TaskSummary task={task}>
        <FieldRow>
          <Button
            compact
            variant="tonal"
            label={t("tasks.detail.reschedule")}
            onPress={() => setIsRescheduling(true)}
          />
          <Button compact variant="tonal" label={t("tasks.detail.skip")} onPress={actions.skip} />
        </FieldRow>
      </TaskSummary>
      <SectionHeader title={t("tasks.detail.doneSection")} />
      <WorkFields
        control={form.control}
        dateLabel={t("tasks.detail.doneOn")}
        photoHint={t("tasks.detail.streakHint")}
      />
      <Button variant="dangerText" label={t("tasks.detail.remove")} onPress={actions.remove} />
      {isRescheduling && (
        <RescheduleSheet
          task={task}
          onSelect={reschedule}
          onClose={() => setIsRescheduling(false)}
        />
      )}
    </RecordFormScreen>
  );
}
