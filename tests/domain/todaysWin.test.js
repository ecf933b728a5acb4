import { getScoreActions } from "@homestamp/domain/scoreActions";
import { getTodaysWin } from "@homestamp/domain/todaysWin";
import { createScoreInput, createSystem, createTask, TODAY } from "./support/recordFactories";

const FULL_HOME = { yearBuilt: 1964, sqft: 1840, beds: 3, baths: 2.5 };

function getWin({ tasks = [], ...overrides }) {
  return getTodaysWin({ tasks, ...createScoreInput({ home: FULL_HOME, ...overrides }) });
}

describe("getTodaysWin", () => {
  test("is the most overdue task", () => {
    const tasks = [createTask({ dueOn: "2027-01-08" }), createTask({ dueOn: "2026-12-01" })];

    expect(getWin({ tasks })).toEqual({ type: "do_task", task: tasks[1] });
  });

  test("is a task that is due today", () => {
    expect(getWin({ tasks: [createTask({ dueOn: TODAY })] }).type).toBe("do_task");
  });

  test("is not a task that is due tomorrow", () => {
    expect(getWin({ tasks: [createTask({ dueOn: "2027-01-11" })] }).type).not.toBe("do_task");
  });

  test("is a warranty in its last week when no task is due", () => {
    const systems = [createSystem({ warrantyEndsOn: "2027-01-17" })];

    expect(getWin({ systems })).toMatchObject({ type: "check_warranty", remainingDays: 7 });
  });

  test("is the missing home facts when they gain the most", () => {
    const win = getWin({ home: {}, systems: [createSystem()] });

    expect(win).toMatchObject({ type: "add_home_facts", points: 13 });
  });

  test("prefers the install year that also completes the profile", () => {
    const furnace = createSystem({ id: "furnace", kind: "hvac", installYear: null });

    const win = getWin({ systems: [createSystem({ installYear: null }), furnace] });

    expect(win).toMatchObject({ type: "add_install_year", system: furnace });
  });

  test("is a service for a worn system that has had none", () => {
    const win = getWin({ systems: [createSystem({ installYear: 2010 })] });

    expect(win).toMatchObject({ type: "log_service", points: 34 });
  });

  test("is a receipt when nothing gains more", () => {
    expect(getWin({ systems: [createSystem()] }).type).toBe("snap_receipt");
  });
});

describe("getScoreActions", () => {
  function findAction(type, overrides) {
    return getScoreActions(createScoreInput(overrides)).find((action) => action.type === type);
  }

  test("suggests the first common appliance that is not tagged", () => {
    const systems = [createSystem({ kind: "appliance", subtype: "refrigerator" })];

    expect(findAction("tag_appliance", { systems }).subtype).toBe("dishwasher");
  });

  test("does not count the streak again once the day is won", () => {
    const action = findAction("snap_receipt", { entrySummary: { winDates: [TODAY] } });

    expect(action.raisedParts).toEqual(["entries"]);
  });
});
