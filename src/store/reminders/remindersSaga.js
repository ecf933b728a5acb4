import { call, getContext, select, take } from "redux-saga/effects";

import { selectIsAccountRestored } from "../record/recordSlice";
import { selectSessionStatus } from "../session/sessionSlice";
import { omitPastNotifications, selectNotifications } from "./reminderSelectors";

function selectIsRestored(state) {
  return selectSessionStatus(state) === "signedOut" || selectIsAccountRestored(state);
}

function* replaceSchedule(notifications) {
  const { reminders } = yield getContext("services");
  try {
    yield call(reminders.replaceAll, omitPastNotifications(notifications));
  } catch (error) {
    // The next change of the plan or start of the app schedules everything again.
    console.warn(`Scheduling ${notifications.length} reminders failed`, error);
  }
}

/** Keeps the device's scheduled notifications equal to the plan, one replacement at a time. */
export function* remindersSaga() {
  let scheduledJson = null;
  let checkedNotifications = null;
  while (true) {
    const notifications = yield select(selectNotifications);
    if (notifications === checkedNotifications || !(yield select(selectIsRestored))) {
      yield take("*");
      continue;
    }
    checkedNotifications = notifications;
    const plannedJson = JSON.stringify(notifications);
    if (plannedJson !== scheduledJson) yield call(replaceSchedule, notifications);
    scheduledJson = plannedJson;
  }
}
