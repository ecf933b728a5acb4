import { act, screen, waitFor } from "@testing-library/react-native";
import { signOut } from "../../../src/store/session/sessionThunks";
import { pressButton, renderOwnerApp } from "../../support/renderApp";
import { fixDateForEachTest, pickOption, TODAY, toggleSwitch } from "./support";

fixDateForEachTest();

function getSchedule(services) {
  return services.reminders.replaceAll.mock.lastCall[0];
}

function waitForFirstReminder(services, expectedReminder) {
  return waitFor(() => expect(getSchedule(services)[0]).toMatchObject(expectedReminder));
}

async function renderWithReminders(arrange) {
  const app = await renderOwnerApp({ route: ["Reminders"], arrange });
  await toggleSwitch("Daily reminder", true);
  await waitFor(() => expect(getSchedule(app.services)).not.toEqual([]));
  return app;
}

function addWin({ server, home }) {
  server.addEntry(home, { date: TODAY, winDate: TODAY });
}

test("nothing is offered or requested before the first win", async () => {
  const { services } = await renderOwnerApp();

  await screen.findByText("Coming up");

  expect(screen.queryByText("Keep your streak going")).toBeNull();
  expect(services.reminders.requestPermission).not.toHaveBeenCalled();
});

test("accepting the offer after a win schedules tomorrow's streak reminder", async () => {
  const { services } = await renderOwnerApp({ arrange: addWin });

  await pressButton("Remind me");

  await waitForFirstReminder(services, {
    title: "Keep your 1-day streak",
    date: new Date(2027, 0, 11, 18),
  });
});

test("a declined offer stays away after a restart", async () => {
  const { restart } = await renderOwnerApp({ arrange: addWin });
  await pressButton("Not now");

  await restart();

  await screen.findByText("Coming up");
  expect(screen.queryByText("Keep your streak going")).toBeNull();
});

test("winning the day cancels its reminder", async () => {
  const { services, navigate } = await renderWithReminders();
  await navigate("TagAppliance", { subtype: "dryer" });

  await pressButton("Save appliance");

  await waitForFirstReminder(services, { id: "reminder-2027-01-11" });
});

test("three starts of the app leave one reminder for today", async () => {
  const firstStart = await renderWithReminders();
  const secondStart = await firstStart.restart();

  const { services } = await secondStart.restart();

  const todaysReminders = getSchedule(services).filter(({ id }) => id === `reminder-${TODAY}`);
  expect(todaysReminders).toHaveLength(1);
});

test("an hour that has passed starts tomorrow", async () => {
  const { services } = await renderWithReminders();

  await pickOption("Remind me at", "8 AM");

  await waitForFirstReminder(services, { date: new Date(2027, 0, 11, 8) });
});

test("a task that is due in another home is named", async () => {
  const { services } = await renderWithReminders(({ server, user }) => {
    const cabin = server.addHome(user, { address: "9 Lake Road, Bend, OR 97701" });
    server.addTask(cabin, { title: "Stack the firewood", dueOn: TODAY });
  });

  await waitForFirstReminder(services, { title: "Stack the firewood" });
});

test("signing out cancels every reminder", async () => {
  const { services, store } = await renderWithReminders();

  await act(() => store.dispatch(signOut()));

  await waitFor(() => expect(getSchedule(services)).toEqual([]));
});

test("a denied permission leaves reminders off and links to the settings", async () => {
  const { services } = await renderOwnerApp({ route: ["Reminders"] });
  services.reminders.requestPermission.mockResolvedValue(false);
  await toggleSwitch("Daily reminder", true);

  await pressButton("Open Settings");

  expect(services.settings.open).toHaveBeenCalled();
  expect(getSchedule(services)).toEqual([]);
});
