import { addDays } from "@homestamp/domain/dates";
import { LIMITS } from "@homestamp/domain/limits";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { DateField, PickerField, RequiredTextField, TextField } from "../../../components/common";
import { RecordFormScreen } from "../../../components/record/RecordFormScreen";
import { useRecordForm } from "../../../hooks/useRecordForm";
import { selectToday } from "../../../store/device/deviceSlice";
import { selectSystems, selectTaskById } from "../../../store/record/recordSelectors";
import { addTask, changeTask } from "../../../store/tasks/taskThunks";
import { IntervalFields } from "./IntervalFields";

const DEFAULT_DAYS_UNTIL_DUE = 7;

function getFormValues(task) {
  return {
    title: task.title ?? "",
    systemId: task.systemId ?? null,
    dueOn: task.dueOn,
    isRecurring: Boolean(task.intervalUnit),
    intervalCount: task.intervalCount ?? 1,
    intervalUnit: task.intervalUnit ?? "month",
    notes: task.notes ?? "",
  };
}

function toTaskValues({ title, systemId, dueOn, isRecurring, intervalCount, intervalUnit, notes }) {
  return {
    title: title.trim(),
    systemId,
    dueOn,
    intervalCount: isRecurring ? intervalCount : null,
    intervalUnit: isRecurring ? intervalUnit : null,
    notes: notes.trim() || null,
  };
}

export function TaskFormScreen({ route }) {
  const { t } = useTranslation();
  const { taskId, systemId } = route.params ?? {};
  const today = useSelector(selectToday);
  const systems = useSelector(selectSystems);
  const task = useSelector((state) => selectTaskById(state, taskId));
  const newTask = { systemId, dueOn: addDays(today, DEFAULT_DAYS_UNTIL_DUE) };
  const form = useRecordForm(getFormValues(task ?? newTask));
  const { control } = form;

  const systemOptions = [
    { value: null, label: t("entries.form.noSystem") },
    ...systems.map(({ id, label }) => ({ value: id, label })),
  ];

  function save(formValues) {
    const values = toTaskValues(formValues);
    const thunk = task ? changeTask(task.id, values) : addTask({ id: form.newRowId, ...values });
    return form.saveAndClose(thunk, { message: t("tasks.form.saved") });
  }

  return (
    <RecordFormScreen
      title={t(task ? "tasks.form.editTitle" : "tasks.add")}
      form={form}
      saveLabel={t("tasks.form.save")}
      onSave={save}
    >
      <RequiredTextField
        control={control}
        name="title"
        label={t("tasks.form.title")}
        maxLength={LIMITS.nameLength}
      />
      <PickerField
        control={control}
        name="systemId"
        label={t("entries.form.system")}
        options={systemOptions}
      />
      <DateField control={control} name="dueOn" label={t("tasks.form.dueOn")} />
      <IntervalFields control={control} />
      <TextField
        multiline
        control={control}
        name="notes"
        label={t("tasks.form.notes")}
        rules={{ maxLength: LIMITS.textLength }}
      />
    </RecordFormScreen>
  );
}
