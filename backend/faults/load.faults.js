import { setTimeout as sleep } from "node:timers/promises";
import { createShareLink } from "../tests/passport/passportFactories.js";
import { createApiClient } from "../tests/support/apiClient.js";
import { buildEntry, createJpeg, createOwner, postPhoto } from "../tests/support/factories.js";
import { startDeployment } from "./support/deployment.js";
import { PAST_DATE } from "./support/records.js";

const USER_COUNT = 200;
const DURATION_MS = 60_000;
const WARM_UP_MS = 20_000;
const MAX_HEAP_GROWTH_BYTES = 20e6;
const MAX_RSS_GROWTH_BYTES = 100e6;

const jpeg = await createJpeg({ width: 800, height: 600 });

/** Each user repeats these in turn with no pause, alternating between the processes. */
const ACTIONS = [
  (user) => user.post("/entries", buildEntry(user, { date: PAST_DATE, costCents: 1218 })),
  (user) => user.get(`/homes/${user.home.id}/changes`),
  (user) => user.get(`/entries?homeId=${user.home.id}`),
  (user) => user.get("/homes"),
  (user) => user.get(`/verify/${user.link.code}`),
  (user) => user.get("/addresses?query=418 ald"),
  (user) => postPhoto(user, jpeg),
];

let deployment;
let memoryAfterWarmUp;
let memoryAtEnd;
const countsByStatus = {};

async function runUser(owner, userIndex, deadline) {
  const clients = deployment.apis.map(({ url }) => ({
    ...owner,
    ...createApiClient(url, owner.token),
  }));
  for (let step = userIndex; Date.now() < deadline; step += 1) {
    const { status } = await ACTIONS[step % ACTIONS.length](clients[step % clients.length]);
    countsByStatus[status] = (countsByStatus[status] ?? 0) + 1;
  }
}

function readMemory() {
  return Promise.all(deployment.apis.map((api) => api.readMemoryUsage()));
}

beforeAll(async () => {
  deployment = await startDeployment({ processCount: 2 });
  const owners = [];
  while (owners.length < USER_COUNT) {
    const owner = await createOwner(deployment.apis[0]);
    owners.push({ ...owner, link: await createShareLink(owner) });
  }

  const deadline = Date.now() + DURATION_MS;
  const users = Promise.all(owners.map((owner, index) => runUser(owner, index, deadline)));
  await sleep(WARM_UP_MS);
  memoryAfterWarmUp = await readMemory();
  await users;
  memoryAtEnd = await readMemory();
  console.log(JSON.stringify({ countsByStatus, memoryAfterWarmUp, memoryAtEnd }));
});

afterAll(() => deployment.stop());

describe("200 users on two processes for 60 s", () => {
  test("get only 200 responses", () => {
    expect(Object.keys(countsByStatus)).toEqual(["200"]);
  });

  test.each([0, 1])("leave the memory of process %i flat after the warm-up", (index) => {
    const getGrowth = (name) => memoryAtEnd[index][name] - memoryAfterWarmUp[index][name];

    expect(getGrowth("heapUsed")).toBeLessThan(MAX_HEAP_GROWTH_BYTES);
    expect(getGrowth("rss")).toBeLessThan(MAX_RSS_GROWTH_BYTES);
  });
});
