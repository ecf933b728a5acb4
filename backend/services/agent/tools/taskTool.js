import { getActiveTasks, groupTasks, isRecurringTask } from "@homestamp/domain/tasks";
import { formatCount, formatDate } from "../../../views/passport/format.js";
import { getTermReader } from "../language/termReader.js";
import { describePeriod, isInPeriod, parsePeriod } from "../language/periods.js";
import { matchesSubject, parseSubject, removeActionWords } from "../language/subjects.js";
import { UnclearInputError } from "../UnclearInputError.js";
import { createTaskLink } from "./links.js";
import { formatList, joinWords } from "./wording.js";

function describeInterval({ intervalCount, intervalUnit }) {
  return intervalCount === 1 ? `every ${intervalUnit}` : `every ${intervalCount} ${intervalUnit}s`;
}

function describeTask(task, today) {
  const due = `${task.dueOn < today ? "overdue since" : "due"} ${formatDate(task.dueOn)}`;
  return joinWords(`${task.title}: ${due}`, isRecurringTask(task) && `(${describeInterval(task)})`);
}

function filterBySubject(record, tasks, text) {
  const subject = parseSubject(text);
  const readTerms = getTermReader(record.systems);
  const isMatch = (task) =>
    matchesSubject(readTerms({ ...task, description: task.title }), subject);
  return { tasks: tasks.filter(isMatch), topic: `for ${subject.label}` };
}

/** With no task for "service the furnace", the furnace's other tasks are the answer. */
function selectTasks(record, subjectText) {
  const activeTasks = getActiveTasks(record.tasks);
  if (!subjectText) return { tasks: activeTasks };
  const selection = filterBySubject(record, activeTasks, subjectText);
  const objectText = removeActionWords(subjectText);
  if (selection.tasks.length > 0) return selection;
  return objectText ? filterBySubject(record, activeTasks, objectText) : { tasks: activeTasks };
}

function chooseTasks(tasks, { subject, period, status }, today) {
  const { overdue, soon } = groupTasks(tasks, today);
  const bounds = period ? parsePeriod(period, { today, isFuture: true }) : {};
  const isCurrent = isInPeriod(today, bounds);
  if (status === "overdue") {
    if (!isCurrent) throw new UnclearInputError("I can't tell what is overdue on another date.");
    return { due: overdue, scope: "overdue" };
  }
  if (period) {
    const due = tasks.filter(
      ({ dueOn }) => isInPeriod(dueOn, bounds) || (isCurrent && dueOn < today),
    );
    return { due, scope: `${isCurrent ? "overdue or due" : "due"} ${describePeriod(bounds)}` };
  }
  if (subject || status === "all") return { due: tasks, scope: "scheduled" };
  return { due: [...overdue, ...soon], scope: "overdue or due within 30 days" };
}

export const listDueTasksTool = {
  name: "list_due_tasks",
  description: "Maintenance tasks with due dates.",
  parameters: {
    subject: { type: "string" },
    period: { type: "string" },
    status: { type: "string", enum: ["overdue", "all"] },
  },
  run(record, input) {
    const { today } = record;
    const { tasks, topic } = selectTasks(record, input.subject);
    if (tasks.length === 0) {
      return { text: `${joinWords("You have no tasks", topic)} in your record.` };
    }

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
    const nextTask = tasks.find(({ dueOn }) => dueOn >= today) ?? tasks[0];
    return {
      text: `${joinWords("Nothing", topic, `is ${scope}`)}.\nNext: ${describeTask(nextTask, today)}.`,
      links: [createTaskLink(nextTask)],
    };
  },
};
