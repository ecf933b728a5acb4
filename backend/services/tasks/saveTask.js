import { EDITABLE_FIELD_NAMES } from "@homestamp/domain/editableFields";
import { LIMITS } from "@homestamp/domain/limits";
import {
  countActiveTasks,
  findTask,
  insertTask,
  updateTaskRow,
} from "../../database/queries/taskQueries.js";
import { ApiError } from "../../errors/ApiError.js";
import { commonErrors } from "../../errors/commonErrors.js";
import { createFieldError } from "../../errors/fieldError.js";
import { recordErrors } from "../../errors/recordErrors.js";
import { changeOwnedRow } from "../chain/changeOwnedRow.js";
import { changeOwnedRecord } from "../chain/changeRecord.js";
import { hasChanges, pickGivenFields } from "../fields.js";
import { requireHomeRow } from "../homes/homeAccess.js";
import { assertHomeSystem } from "../systems/assertHomeSystem.js";

// Tasks are plans, not history: they join the change feed but append no event.

function assertCompleteInterval({ intervalCount, intervalUnit }) {
  if (Boolean(intervalCount) === Boolean(intervalUnit)) return;
  const message = "intervalCount and intervalUnit must both be set or both be null";
  throw createFieldError(commonErrors.invalidRequest, "intervalCount", message);
}

export function createTask(dependencies, user, input) {
  return changeOwnedRecord(dependencies, { user, homeId: input.homeId }, async (change) => {
    const { transaction, home } = change;
    const storedTask = await findTask(transaction, input.id);
    if (storedTask) return requireHomeRow(storedTask, home);

    const taskCount = await countActiveTasks(transaction, home.id);
    if (taskCount >= LIMITS.tasksPerHome) throw new ApiError(recordErrors.taskLimitReached);
    await assertHomeSystem(change, input.systemId);
    assertCompleteInterval(input);

    return insertTask(transaction, {
      isArchived: false,
      ...input,
      createdAt: change.now,
      changeSequence: change.takeChangeSequence(),
    });
  });
}

export function updateTask(dependencies, user, id, input) {
  return changeOwnedRow(dependencies, { user, findRow: findTask, id }, async (change, task) => {
    const fields = pickGivenFields(input, EDITABLE_FIELD_NAMES.task);
    if (!hasChanges(task, fields)) return task;

    const edited = { ...task, ...fields, changeSequence: change.takeChangeSequence() };
    await assertHomeSystem(change, fields.systemId);
    assertCompleteInterval(edited);
    return updateTaskRow(change.transaction, edited);
  });
}
