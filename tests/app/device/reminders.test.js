import * as Notifications from "expo-notifications";
import { reminders } from "../../../src/services/device/reminders";

jest.mock("expo-notifications", () => ({
  AndroidImportance: {},
  SchedulableTriggerInputTypes: { DATE: "date" },
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const REMINDER = {
  id: "a",
  title: "Due",
  body: "Today",
  date: new Date(2030, 0, 5),
  path: "tasks",
};

const getCallOrder = (mock) => mock.mock.invocationCallOrder[0];

afterEach(() => jest.resetAllMocks());

test("creates the channel before the prompt, which Android shows only then", async () => {
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: true });

  await reminders.requestPermission();

  expect(getCallOrder(Notifications.setNotificationChannelAsync)).toBeLessThan(
    getCallOrder(Notifications.requestPermissionsAsync),
  );
});

test("reports a denied prompt", async () => {
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await reminders.requestPermission()).toBe(false);
});

test("cancels the previous schedule before scheduling", async () => {
  await reminders.replaceAll([REMINDER]);

  expect(getCallOrder(Notifications.cancelAllScheduledNotificationsAsync)).toBeLessThan(
    getCallOrder(Notifications.scheduleNotificationAsync),
  );
});

test("returns the scheduled path when its notification launches the app", async () => {
  await reminders.replaceAll([REMINDER]);
  const [request] = Notifications.scheduleNotificationAsync.mock.lastCall;
  Notifications.getLastNotificationResponse.mockReturnValue({ notification: { request } });

  expect(reminders.takeLaunchPath()).toBe("tasks");
});
