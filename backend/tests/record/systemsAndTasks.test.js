import { randomUUID } from "node:crypto";
import { getBody } from "../support/apiClient.js";
import { createEntry, createOwner, createSystem, createTask } from "../support/factories.js";
import { TODAY } from "../support/fakeClock.js";
import { useTestServer } from "../support/testServer.js";

const server = useTestServer();
let owner;

beforeEach(async () => {
  owner = await createOwner(server, { systems: [] });
});

async function listItems(resource) {
  return (await getBody(owner.get(`/${resource}?homeId=${owner.home.id}`))).items;
}

describe.each([
  ["systems", createSystem],
  ["tasks", createTask],
])("%s", (resource, createRow) => {
  test("a repeated create returns the stored row", async () => {
    const row = await createRow(owner);

    await createRow(owner, { id: row.id });

    expect(await listItems(resource)).toEqual([row]);
  });

  test("a create with the id of another home's row returns 404", async () => {
    const otherRow = await createRow(await createOwner(server));

    const response = await owner.post(`/${resource}`, { ...otherRow, homeId: owner.home.id });

    expect(response.status).toBe(404);
  });

  test("an archived row leaves the list", async () => {
    const row = await createRow(owner);

    await owner.delete(`/${resource}/${row.id}`);

    expect(await listItems(resource)).toEqual([]);
  });

  test("an edit cannot move a row to another home", async () => {
    const row = await createRow(owner);

    const edited = await getBody(owner.patch(`/${resource}/${row.id}`, { homeId: randomUUID() }));

    expect(edited).toEqual(row);
  });
});

test.each([
  ["systems", createSystem, 500, "system_limit_reached"],
  ["tasks", createTask, 1000, "task_limit_reached"],
])("POST /%s returns 409 at the limit", async (resource, createRow, limit, expectedCode) => {
  const row = await createRow(owner);
  await server.database.query(
    `INSERT INTO ${resource}
     SELECT copy.* FROM ${resource} original, generate_series(2, $2) AS number,
       json_populate_record(original, json_build_object('id', md5(number::text)::uuid)) AS copy
     WHERE original.id = $1`,
    [row.id, limit],
  );

  const response = await owner.post(`/${resource}`, { ...row, id: randomUUID() });

  expect(response.body.code).toBe(expectedCode);
});

test("a system takes its expected life from its subtype", async () => {
  expect((await createSystem(owner, { subtype: "dishwasher" })).expectedLifeYears).toBe(9);
});

test("a system's health follows its install year", async () => {
  const system = await createSystem(owner, { expectedLifeYears: 10 });

  const edited = await getBody(owner.patch(`/systems/${system.id}`, { installYear: 2018 }));

  expect([system.health, edited.health]).toEqual([null, "replace_soon"]);
});

test("archiving a system keeps its entries", async () => {
  const system = await createSystem(owner);
  const entry = await createEntry(owner, { systemId: system.id });

  await owner.delete(`/systems/${system.id}`);

  expect(await listItems("entries")).toEqual([entry]);
});

test("a task with an interval count and no unit returns 400", async () => {
  const task = { id: randomUUID(), homeId: owner.home.id, title: "Filter", dueOn: TODAY };

  expect((await owner.post("/tasks", { ...task, intervalCount: 3 })).status).toBe(400);
});

test("a task linked to another home's system returns 404", async () => {
  const task = await createTask(owner);
  const otherSystem = await createSystem(await createOwner(server));

  expect((await owner.patch(`/tasks/${task.id}`, { systemId: otherSystem.id })).status).toBe(404);
});
