import { addDays } from "./dates.js";
import { calculateStreak } from "./streak.js";
import { getActiveTasks } from "./tasks.js";
import { getEndingWarranties } from "./warranties.js";

// iOS keeps at most 64 scheduled notifications.
const PLAN_DAY_COUNT = 60;
// After this many days without the app being opened, only a due date or a warranty notifies.
const DAILY_DAY_COUNT = 7;
const WARRANTY_NOTICE_DAYS = [30, 7];

function chooseSubject({ date, isDaily, activeTasks, systems, winDates }) {
  const warranty = getEndingWarranties(systems, date).find(({ remainingDays }) =>
    WARRANTY_NOTICE_DAYS.includes(remainingDays),
  );
  if (warranty) return { type: "warranty", ...warranty };

  const dueTask = activeTasks.find((task) => task.dueOn === date);
  if (dueTask) return { type: "task_due", task: dueTask };
  if (!isDaily) return null;

  const { streakDays } = calculateStreak(winDates, date);
  if (streakDays > 0) return { type: "streak", streakDays };

  const overdueTask = activeTasks.find((task) => task.dueOn < date);
  return overdueTask ? { type: "task_overdue", task: overdueTask } : { type: "daily" };
}

/**
 * Plans at most one reminder for each coming day, and none for a day that is already won.
 * @returns {{date, type, task?, system?, remainingDays?, streakDays?}[]} `type` is "warranty",
 *   "task_due", "streak", "task_overdue" or "daily", in order of priority.
 */
export function planReminders({ tasks, systems, winDates, today }) {
  const activeTasks = getActiveTasks(tasks);
  return Array.from({ length: PLAN_DAY_COUNT }).flatMap((_, dayIndex) => {
    const date = addDays(today, dayIndex);
    if (winDates.includes(date)) return [];
    const isDaily = dayIndex < DAILY_DAY_COUNT;
    const subject = chooseSubject({ date, isDaily, activeTasks, systems, winDates });
    return subject ? [{ date, ...subject }] : [];
  });
}
