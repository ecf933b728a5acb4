import { act, fireEvent, screen } from "@testing-library/react-native";
import { fillField, pressButton, renderOwnerApp } from "../../support/renderApp";
import { fixDateForEachTest, pickOption, TODAY, waitForRows } from "./support";

const MONTHLY_TASK = {
  title: "Check the roof",
  dueOn: "2027-01-05",
  intervalCount: 1,
  intervalUnit: "month",
};

fixDateForEachTest();

async function renderRoofTask(routeName, taskValues) {
  let task;
  const app = await renderOwnerApp({
    arrange({ server, home }) {
      const roof = server.addSystem(home, { nextServiceDue: MONTHLY_TASK.dueOn });
      task = server.addTask(home, { ...MONTHLY_TASK, systemId: roof.id, ...taskValues });
    },
  });
  await app.navigate(routeName, { taskId: task.id });
  return { ...app, task };
}

test("Done writes an entry and moves the task and the system's next service", async () => {
  const { server, task } = await renderRoofTask("TaskDetail");

  await fillField("Cost", "84,50");
  await pressButton("Mark done");

  await waitForRows(server, "systems", [{ nextServiceDue: "2027-02-10" }]);
  await waitForRows(server, "tasks", [{ dueOn: "2027-02-10", lastDoneOn: TODAY }]);
  await waitForRows(server, "entries", [
    { type: "repair", description: task.title, systemId: task.systemId, costCents: 8450 },
  ]);
});

test("Undo after Done restores the due date and deletes the entry", async () => {
  const { server } = await renderRoofTask("Tasks");
  await pressButton("Mark done: Check the roof");
  await waitForRows(server, "systems", [{ nextServiceDue: "2027-02-10" }]);

  await pressButton("Undo");

  await waitForRows(server, "tasks", [{ dueOn: "2027-01-05", lastDoneOn: null }]);
  await waitForRows(server, "entries", [{ deletedAt: expect.any(String) }]);
});

test("Skip keeps the cadence and writes no entry", async () => {
  const { server } = await renderRoofTask("TaskDetail");

  await pressButton("Skip");

  await waitForRows(server, "tasks", [{ dueOn: "2027-02-05", lastDoneOn: null }]);
  expect(server.database.list("entries")).toEqual([]);
});

test("an overdue task is rescheduled from today", async () => {
  const { server } = await renderRoofTask("TaskDetail");

  await pressButton("Reschedule");
  await pressButton(/A week later/);

  await waitForRows(server, "tasks", [{ dueOn: "2027-01-17" }]);
});

test("finishing a system's only one-time task clears its next service", async () => {
  const { server } = await renderRoofTask("TaskDetail", {
    intervalCount: null,
    intervalUnit: null,
  });

  await pressButton("Mark done");

  await waitForRows(server, "systems", [{ nextServiceDue: null }]);
});

test("unlinking a task from its system clears that system's next service", async () => {
  const { server } = await renderRoofTask("TaskForm");

  await pickOption("System", "Whole home");
  await pressButton("Save task");

  await waitForRows(server, "systems", [{ nextServiceDue: null }]);
});

test("a removed task leads to the task list instead of offering Done", async () => {
  await renderRoofTask("TaskDetail", { isArchived: true });

  await pressButton("Open tasks");

  expect(await screen.findByRole("heading", { name: "Tasks" })).toBeOnTheScreen();
});

test("a title of spaces is refused beside the field", async () => {
  await renderOwnerApp({ route: ["TaskForm"] });

  await fillField("What needs doing?", "  ");
  await pressButton("Save task");

  expect(await screen.findByText("Please fill this in.")).toBeOnTheScreen();
});

test("a double tap on Add all adds each starter task once", async () => {
  await renderOwnerApp({ route: ["Tasks"] });
  const addAllButton = await screen.findByRole("button", { name: "Add all" });

  await act(async () => {
    fireEvent.press(addAllButton);
    fireEvent.press(addAllButton);
  });

  await screen.findByText("4 tasks added");
  expect(screen.getAllByRole("button", { name: /^Mark done: / })).toHaveLength(4);
});
