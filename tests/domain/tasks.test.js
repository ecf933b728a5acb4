import {
  getDoneChanges,
  getNextServiceDue,
  getSkipChanges,
  groupTasks,
  INTERVAL_UNITS,
} from "@homestamp/domain/tasks";
import * as fc from "fast-check";
import {
  createTask,
  dateArbitrary,
  listDatesEndingOn,
  PROPERTY_OPTIONS,
  TODAY,
} from "./support/recordFactories";

const ONE_TIME = { intervalCount: null, intervalUnit: null };

describe("getDoneChanges", () => {
  test("starts the next interval on the day that an early task was done", () => {
    const changes = getDoneChanges(createTask({ dueOn: "2026-09-01" }), "2026-08-30");

    expect(changes).toEqual({ lastDoneOn: "2026-08-30", dueOn: "2026-09-30" });
  });

  test.each([
    [10, "day", "2026-09-10"],
    [2, "week", "2026-09-14"],
    [6, "month", "2027-02-28"],
    [3, "year", "2029-08-31"],
  ])("%i %ss after 2026-08-31 is %s", (intervalCount, intervalUnit, expectedDate) => {
    const task = createTask({ intervalCount, intervalUnit });

    expect(getDoneChanges(task, "2026-08-31").dueOn).toBe(expectedDate);
  });

  test("archives a one-time task", () => {
    const changes = getDoneChanges(createTask(ONE_TIME), TODAY);

    expect(changes).toEqual({ lastDoneOn: TODAY, isArchived: true });
  });
});

describe("getSkipChanges", () => {
  test("keeps the day of the month across missed occurrences", () => {
    expect(getSkipChanges(createTask({ dueOn: "2026-08-31" }), TODAY).dueOn).toBe("2027-01-31");
  });

  test("moves an upcoming task by one interval", () => {
    expect(getSkipChanges(createTask({ dueOn: "2027-01-20" }), TODAY).dueOn).toBe("2027-02-20");
  });

  test("archives a one-time task", () => {
    expect(getSkipChanges(createTask(ONE_TIME), TODAY)).toEqual({ isArchived: true });
  });

  test("always moves past both today and the due date", () => {
    const taskArbitrary = fc.record({
      dueOn: dateArbitrary,
      intervalCount: fc.integer({ min: 1, max: 24 }),
      intervalUnit: fc.constantFrom(...INTERVAL_UNITS),
    });
    fc.assert(
      fc.property(taskArbitrary, (task) => {
        const { dueOn } = getSkipChanges(task, TODAY);

        expect(dueOn > TODAY && dueOn > task.dueOn).toBe(true);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe("groupTasks", () => {
  test("leaves an overdue task's due date unchanged however often it is read", () => {
    const tasks = [createTask({ dueOn: "2026-05-01" })];

    const dueDates = [1, 2, 3].map(() => groupTasks(tasks, "2026-06-10").overdue[0].dueOn);

    expect(dueDates).toEqual(["2026-05-01", "2026-05-01", "2026-05-01"]);
  });

  test("keeps 2 upcoming tasks beside 11 overdue ones", () => {
    const dueDates = [...listDatesEndingOn("2027-01-09", 11), TODAY, "2027-02-09"];
    const tasks = dueDates.map((dueOn) => createTask({ dueOn }));

    const { overdue, soon } = groupTasks(tasks, TODAY);

    expect([overdue.length, soon.length]).toEqual([11, 2]);
  });

  test("puts a task due in 31 days under later", () => {
    expect(groupTasks([createTask({ dueOn: "2027-02-10" })], TODAY).later).toHaveLength(1);
  });
});

test("getNextServiceDue is the earliest active due date of that system", () => {
  const tasks = [
    createTask({ systemId: "furnace", dueOn: "2027-09-15" }),
    createTask({ systemId: "furnace", dueOn: "2027-04-10" }),
    createTask({ systemId: "furnace", dueOn: "2027-02-01", isArchived: true }),
    createTask({ systemId: "roof", dueOn: "2027-01-15" }),
  ];

  expect(getNextServiceDue(tasks, "furnace")).toBe("2027-04-10");
});
