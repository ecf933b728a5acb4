import { getDoneChanges, getSkipChanges } from "@homestamp/domain/tasks";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { selectToday } from "../../../store/device/deviceSlice";
import {
  changeTask,
  completeTask,
  revertTask,
  revertTaskCompletion,
} from "../../../store/tasks/taskThunks";
import { formatDate } from "../../../utils/format";

/**
 * The actions on `task`, each with its confirmation and Undo.
 * @param {Function} write The function from `useRecordWrite`, or a form's `saveAndClose`.
 */
export function useTaskActions(task, write) {
  const { t } = useTranslation();
  const today = useSelector(selectToday);

  function describeResult(action, { dueOn }) {
    if (!dueOn) return t(`tasks.results.${action}Once`);
    return t(`tasks.results.${action}`, { date: formatDate(dueOn) });
  }

  function applyChanges(action, changes) {
    const message = describeResult(action, changes);
    return write(changeTask(task.id, changes), { message, undoThunk: revertTask(task) });
  }

  function markDone(entry) {
    const message = describeResult("done", getDoneChanges(task, entry.date));
    return write(completeTask(task, entry), {
      message,
      undoThunk: revertTaskCompletion(task, entry.id),
    });
  }

  return {
    markDone,
    skip: () => applyChanges("skipped", getSkipChanges(task, today)),
    reschedule: (dueOn) => applyChanges("rescheduled", { dueOn }),
    remove: () => applyChanges("removed", { isArchived: true }),
  };
}
