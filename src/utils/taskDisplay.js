import { getDaysBetween } from "@homestamp/domain/dates";
import { isRecurringTask } from "@homestamp/domain/tasks";

import { i18n } from "../locales/i18n";
import { formatNearDate } from "./format";
import { getSystemIcon } from "./systemDisplay";

const MAX_RELATIVE_DAYS = 30;

const ICONS_BY_TEMPLATE = {
  test_alarms: "smoke-detector-variant",
  change_filter: "air-filter",
  clear_gutters: "leaf",
  test_gfci: "power-socket-us",
  test_main_shutoff: "pipe-valve",
  drain_outdoor_faucets: "water-pump",
  seal_drafts: "window-closed-variant",
};

export function getTaskIcon(task, system) {
  return ICONS_BY_TEMPLATE[task.templateCode] ?? (system ? getSystemIcon(system) : "home-outline");
}

export function formatDueDate(dueOn, today) {
  const dayCount = getDaysBetween(today, dueOn);
  if (dayCount < 0) return i18n.t("tasks.due.overdue", { count: -dayCount });
  if (dayCount === 0) return i18n.t("tasks.due.today");
  if (dayCount <= MAX_RELATIVE_DAYS) return i18n.t("tasks.due.inDays", { count: dayCount });
  return i18n.t("tasks.due.onDate", { date: formatNearDate(dueOn, today) });
}

export function formatInterval(task) {
  if (!isRecurringTask(task)) return i18n.t("tasks.intervals.once");
  return i18n.t(`tasks.intervals.${task.intervalUnit}`, { count: task.intervalCount });
}
