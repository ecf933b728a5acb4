import { addDays } from "@homestamp/domain/dates";
import { planReminders } from "@homestamp/domain/reminders";
import * as fc from "fast-check";
import { createSystem, createTask, PROPERTY_OPTIONS, TODAY } from "./support/recordFactories";

function createPlan(overrides) {
  return planReminders({ tasks: [], systems: [], winDates: [], today: TODAY, ...overrides });
}

test("plans a week of daily reminders when nothing is due", () => {
  expect(createPlan().map(({ type }) => type)).toEqual(Array(7).fill("daily"));
});

test("plans no reminder for a day that is won", () => {
  expect(createPlan({ winDates: [TODAY] })[0].date).toBe("2027-01-11");
});

test("names the streak only on the day that it would end", () => {
  const [first, second] = createPlan({ winDates: ["2027-01-08", "2027-01-09"] });

  expect([first, second.type]).toEqual([{ date: TODAY, type: "streak", streakDays: 2 }, "daily"]);
});

test("names a task on its due date, also after the first week", () => {
  const task = createTask({ dueOn: "2027-02-20" });

  expect(createPlan({ tasks: [task] })).toContainEqual({
    date: task.dueOn,
    type: "task_due",
    task,
  });
});

test("names an overdue task when no streak is at risk", () => {
  expect(createPlan({ tasks: [createTask({ dueOn: "2027-01-01" })] })[0].type).toBe("task_overdue");
});

test("names a warranty 30 and 7 days before it ends", () => {
  const plan = createPlan({ systems: [createSystem({ warrantyEndsOn: "2027-02-19" })] });

  const warrantyDates = plan.filter(({ type }) => type === "warranty").map(({ date }) => date);
  expect(warrantyDates).toEqual(["2027-01-20", "2027-02-12"]);
});

test("never plans two reminders for one day", () => {
  const datesArbitrary = fc.array(
    fc.integer({ min: -10, max: 90 }).map((dayCount) => addDays(TODAY, dayCount)),
  );
  fc.assert(
    fc.property(datesArbitrary, datesArbitrary, (dueDates, warrantyDates) => {
      const plan = createPlan({
        tasks: dueDates.map((dueOn) => createTask({ dueOn })),
        systems: warrantyDates.map((warrantyEndsOn) => createSystem({ warrantyEndsOn })),
      });

      expect(new Set(plan.map(({ date }) => date)).size).toBe(plan.length);
    }),
    PROPERTY_OPTIONS,
  );
});
