import { getScoreActions } from "./scoreActions.js";
import { getActiveTasks } from "./tasks.js";
import { getEndingWarranties } from "./warranties.js";

const URGENT_WARRANTY_DAYS = 7;

/**
 * The one action that the dashboard suggests: the most overdue task, else a warranty in its last
 * week, else the action that gains the most points.
 * @param {object} input The argument of `calculateHomeScore`, plus `tasks`.
 * @returns {{type: "do_task", task} | {type: "check_warranty", system, remainingDays} | object}
 *   The last form is an item of `getScoreActions`.
 */
export function getTodaysWin({ tasks, ...scoreInput }) {
  const { systems, today } = scoreInput;

  const [earliestTask] = getActiveTasks(tasks);
  if (earliestTask && earliestTask.dueOn <= today) return { type: "do_task", task: earliestTask };

  const [earliestWarranty] = getEndingWarranties(systems, today);
  if (earliestWarranty && earliestWarranty.remainingDays <= URGENT_WARRANTY_DAYS) {
    return { type: "check_warranty", ...earliestWarranty };
  }

  return getScoreActions(scoreInput)[0];
}
