import * as Notifications from "expo-notifications";
import { i18n } from "../../locales/i18n";

const CHANNEL_ID = "reminders";

// Android shows its permission prompt only once the app has a channel. iOS ignores this call.
function createChannel() {
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t("common.reminderChannel"),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

function scheduleReminder({ id, title, body, date, path }) {
  return Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: { path } },
    trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID },
  });
}

const getPath = (response) => response?.notification.request.content.data?.path ?? null;

export const reminders = {
  async hasPermission() {
    const { granted } = await Notifications.getPermissionsAsync();
    return granted;
  },

  async requestPermission() {
    await createChannel();
    const { granted } = await Notifications.requestPermissionsAsync();
    return granted;
  },

  /** @param {{id: string, title: string, body: string, date: Date, path?: string}[]} items */
  async replaceAll(items) {
    await createChannel();
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Promise.all(items.map(scheduleReminder));
  },

  /** Returns, once, the deep-link path of the reminder that launched the app, or null. */
  takeLaunchPath() {
    const path = getPath(Notifications.getLastNotificationResponse());
    Notifications.clearLastNotificationResponse();
    return path;
  },

  /** Calls `listener(path)` when a reminder is opened. Returns the function that unsubscribes. */
  subscribeToOpen(listener) {
    const subscription = Notifications.addNotificationResponseReceivedListener((response) =>
      listener(getPath(response) ?? ""),
    );
    return () => subscription.remove();
  },
};
