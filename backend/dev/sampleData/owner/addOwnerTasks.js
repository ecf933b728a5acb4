import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { addDays } from "@homestamp/domain/dates";
import { suggestTasks } from "@homestamp/domain/starterPlan";
import { getNextServiceDue } from "@homestamp/domain/tasks";
import { listSystems } from "../../../database/queries/systemQueries.js";
import { updateSystem } from "../../../services/systems/updateSystem.js";
import { createTask } from "../../../services/tasks/saveTask.js";

const TASK_TEXT_URL = new URL("../../../../src/locales/en/tasks.json", import.meta.url);

// These stay as suggestions, so that the sample shows both lists.
const UNADDED_TEMPLATE_CODES = ["seal_drafts", "test_main_shutoff", "clean_dishwasher"];
const DAYS_UNTIL_DUE_BY_CODE = { change_filter: 6, flush_water_heater: -3 };

/** Adds most of the starter plan and one task of the owner's own, as the app would. */
export async function addOwnerTasks(dependencies, user, { homeId, today }) {
  const { templates } = JSON.parse(readFileSync(TASK_TEXT_URL, "utf8"));
  const systems = await listSystems(dependencies.database, homeId);

  const starterTasks = suggestTasks({ systems, tasks: [], today })
    .filter(({ templateCode }) => !UNADDED_TEMPLATE_CODES.includes(templateCode))
    .map((task) => {
      const daysUntilDue = DAYS_UNTIL_DUE_BY_CODE[task.templateCode];
      const dueOn = daysUntilDue ? addDays(today, daysUntilDue) : task.dueOn;
      return { ...task, ...templates[task.templateCode], dueOn };
    });
  const tasks = [...starterTasks, { title: "Fix the side gate latch", dueOn: addDays(today, 12) }];

  for (const task of tasks) {
    await createTask(dependencies, user, { ...task, id: randomUUID(), homeId });
  }
  for (const { id } of systems) {
    await updateSystem(dependencies, user, id, { nextServiceDue: getNextServiceDue(tasks, id) });
  }
}
