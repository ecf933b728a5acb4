import { planReminders } from "@homestamp/domain/reminders";
import { createSelector } from "@reduxjs/toolkit";

import { i18n } from "../../locales/i18n";
import { selectToday } from "../device/deviceSlice";
import { listEntries } from "../record/homeRecord";
import { applyItems } from "../record/queuedRows";
import { selectHomeRecords } from "../record/recordSlice";
import { selectReminders } from "../settings/settingsSlice";
import { selectItems } from "../syncQueue/syncQueueSlice";

const PATHS_BY_TYPE = { warranty: "systems", task_due: "tasks", task_overdue: "tasks" };

/** The input of `planReminders` for all of the account's homes, queued writes included. */
function collectRows(homeRecords, items) {
  function listRows(resource, getConfirmedRows) {
    const resourceItems = items.filter((item) => item.resource === resource);
    return applyItems(homeRecords.flatMap(getConfirmedRows), resourceItems);
  }
  const entries = listRows("entry", ({ entryChunks }) => listEntries(entryChunks));
  const winningEntries = entries.filter((entry) => entry.winDate && !entry.deletedAt);
  return {
    tasks: listRows("task", ({ details }) => Object.values(details.tasks)),
    systems: listRows("system", ({ details }) => Object.values(details.systems)),
    winDates: [...new Set(winningEntries.map((entry) => entry.winDate))],
  };
}

function createNotification(reminder, { hour, minute }) {
  const { date, type, task, system, remainingDays, streakDays } = reminder;
  const [year, month, day] = date.split("-").map(Number);
  const values = { title: task?.title, label: system?.label, count: remainingDays ?? streakDays };
  return {
    id: `reminder-${date}`,
    title: i18n.t(`reminders.messages.${type}.title`, values),
    body: i18n.t(`reminders.messages.${type}.body`),
    date: new Date(year, month - 1, day, hour, minute),
    path: PATHS_BY_TYPE[type] ?? "home",
  };
}

/** Includes today's notification even when its time has passed. */
export const selectNotifications = createSelector(
  [selectReminders, selectHomeRecords, selectItems, selectToday],
  (settings, homeRecordsById, items, today) => {
    const homeRecords = Object.values(homeRecordsById);
    if (!settings.isEnabled || homeRecords.length === 0) return [];
    const reminders = planReminders({ ...collectRows(homeRecords, items), today });
    return reminders.map((reminder) => createNotification(reminder, settings));
  },
);

/** A notification dated in the past would be delivered at once. */
export function omitPastNotifications(notifications) {
  const now = new Date();
  return notifications.filter(({ date }) => date > now);
}
