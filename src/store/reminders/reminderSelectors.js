import { planReminders } from "@homestamp/domain/reminders";
import { summarizeEntries } from "@homestamp/domain/score";
import { createSelector } from "@reduxjs/toolkit";

import { i18n } from "../../locales/i18n";
import { selectToday } from "../device/deviceSlice";
import {
  selectAccountEntries,
  selectAccountSystems,
  selectAccountTasks,
} from "../record/accountSelectors";
import { selectHomes } from "../record/recordSelectors";
import { selectIsSessionExpired } from "../session/sessionSlice";
import { selectReminders } from "../settings/settingsSlice";

const NO_NOTIFICATIONS = [];
const PATHS_BY_TYPE = { warranty: "systems", task_due: "tasks", task_overdue: "tasks" };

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

const selectPlannedNotifications = createSelector(
  [selectReminders, selectAccountTasks, selectAccountSystems, selectAccountEntries, selectToday],
  (settings, tasks, systems, entries, today) => {
    const { winDates } = summarizeEntries(entries, today);
    const reminders = planReminders({ tasks, systems, winDates, today });
    return reminders.map((reminder) => createNotification(reminder, settings));
  },
);

/** For all of the account's homes. Includes today's notification even when its time has passed. */
export function selectNotifications(state) {
  const hasRecord = selectHomes(state).length > 0 && !selectIsSessionExpired(state);
  const isActive = selectReminders(state).isEnabled && hasRecord;
  return isActive ? selectPlannedNotifications(state) : NO_NOTIFICATIONS;
}

/** A notification dated in the past would be delivered at once. */
export function omitPastNotifications(notifications) {
  const now = new Date();
  return notifications.filter(({ date }) => date > now);
}
