import { suggestTasks } from "@homestamp/domain/starterPlan";
import { createSystem, createTask, TODAY } from "./support/recordFactories";

function findSuggestion(templateCode, { systems = [], tasks = [], today = TODAY }) {
  return suggestTasks({ systems, tasks, today }).find((task) => task.templateCode === templateCode);
}

test("suggests a filter change for a furnace", () => {
  const systems = [createSystem({ id: "furnace", kind: "hvac", subtype: "gas_furnace" })];

  expect(findSuggestion("change_filter", { systems })).toMatchObject({
    systemId: "furnace",
    intervalCount: 3,
    intervalUnit: "month",
  });
});

test("suggests no filter change for a boiler", () => {
  const systems = [createSystem({ kind: "hvac", subtype: "boiler" })];

  expect(findSuggestion("change_filter", { systems })).toBeUndefined();
});

test("suggests nothing for an archived system", () => {
  const systems = [createSystem({ isArchived: true })];

  expect(findSuggestion("flush_water_heater", { systems })).toBeUndefined();
});

test.each([
  ["2027-01-10", "2027-05-15"],
  ["2027-05-15", "2027-11-15"],
  ["2027-12-01", "2028-05-15"],
])("on %s, gutters are next due on %s", (today, expectedDate) => {
  const systems = [createSystem({ kind: "roof" })];

  expect(findSuggestion("clear_gutters", { systems, today }).dueOn).toBe(expectedDate);
});

test("starts year-round tasks a week apart", () => {
  const [first, second] = suggestTasks({ systems: [createSystem()], tasks: [], today: TODAY });

  expect([first.dueOn, second.dueOn]).toEqual(["2027-01-17", "2027-01-24"]);
});

test("does not suggest a task that the owner removed", () => {
  const tasks = [createTask({ templateCode: "test_alarms", isArchived: true })];

  expect(findSuggestion("test_alarms", { tasks })).toBeUndefined();
});

test("suggests a task for a second system of the same kind", () => {
  const systems = [createSystem({ id: "first" }), createSystem({ id: "second" })];
  const tasks = [createTask({ templateCode: "flush_water_heater", systemId: "first" })];

  expect(findSuggestion("flush_water_heater", { systems, tasks }).systemId).toBe("second");
});
