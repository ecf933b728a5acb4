import { getActiveTasks, groupTasks, isRecurringTask } from "@homestamp/domain/tasks";
import { formatCount, formatDate } from "../../../views/passport/format.js";
import { describePeriod, isInPeriod, parsePeriod } from "../language/periods.js";
import { matchesSubject, parseSubject, removeActions } from "../language/subjects.js";
import { createTermReader } from "../language/terms.js";
import { createTaskLink } from "./links.js";
import { formatList, joinWords } from "./wording.js";

function describeInterval({ intervalCount, intervalUnit }) {
  return intervalCount === 1 ? `every ${intervalUnit}` : `every ${intervalCount} ${intervalUnit}s`;
}

function describeTask(task, today) {
  const due = `${task.dueOn < today ? "overdue since" : "due"} ${formatDate(task.dueOn)}`;
  return joinWords(`${task.title}: ${due}`, isRecurringTask(task) && `(${describeInterval(task)})`);
}

/** Prefers tasks that also name the kind of work, as "Service the furnace" does. */
function filterBySubject(record, tasks, subject) {
  const readTerms = createTermReader(record.systems);
  const filterTasks = (required) =>
    tasks.filter((task) =>
      matchesSubject(readTerms({ ...task, description: task.title }), required),
    );
  const exactTasks = filterTasks(subject);
  return exactTasks.length > 0 ? exactTasks : filterTasks(removeActions(subject));
}

function chooseTasks(tasks, { subject, period, status }, today) {
  const { overdue, soon } = groupTasks(tasks, today);
  if (status === "overdue") return { due: overdue, scope: "overdue" };
  if (period) {
    const bounds = parsePeriod(period, { today, isFuture: true });
    const isCurrent = isInPeriod(today, bounds);
    const due = tasks.filter(
      ({ dueOn }) => isInPeriod(dueOn, bounds) || (isCurrent && dueOn < today),
    );
    return { due, scope: `${isCurrent ? "overdue or due" : "due"} ${describePeriod(bounds)}` };
  }
  if (subject || status === "all") return { due: tasks, scope: "scheduled" };
  return { due: [...overdue, ...soon], scope: "overdue or due within 30 days" };
}

export const listDueTasks = {
  name: "list_due_tasks",
  description: "Maintenance tasks with due dates.",
  parameters: {
    subject: { type: "string" },
    period: { type: "string" },
    status: { type: "string", enum: ["overdue", "all"] },
  },
  run(record, input) {
    const { today } = record;
    const subject = input.subject && parseSubject(input.subject);
    const activeTasks = getActiveTasks(record.tasks);
    const tasks = subject ? filterBySubject(record, activeTasks, subject) : activeTasks;
    const topic = subject && `for ${subject.label}`;
    if (tasks.length === 0)
      return { text: `${joinWords("You have no tasks", topic)} in your record.` };

    const { due, scope } = chooseTasks(tasks, input, today);
    if (due.length > 0) {
      const heading = joinWords(
        `You have ${formatCount(due.length, "task", "tasks")}`,
        topic,
        scope,
      );
      const text = formatList(`${heading}:`, due, (task) => describeTask(task, today));
      return { text, links: due.map(createTaskLink) };
    }
    return {
      text: `${joinWords("Nothing", topic, `is ${scope}`)}. Next is ${describeTask(tasks[0], today)}.`,
      links: [createTaskLink(tasks[0])],
    };
  },
};
