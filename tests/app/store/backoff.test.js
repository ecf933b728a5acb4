import { createEntry } from "../../../src/store/record/recordWrites";
import { getRetryDelayMs } from "../../../src/store/syncQueue/backoff";
import { selectSyncError } from "../../../src/store/syncQueue/syncQueueSlice";
import { selectUnsyncedCount } from "../../../src/store/syncQueue/syncSelectors";
import { FakeApiError } from "../../support/fakeServer";
import { buildEntry, createOwnerSetup, failRoute } from "./support/syncHarness";

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ["nextTick"] });
  jest.spyOn(Math, "random").mockReturnValue(0);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test("doubles the delay up to five minutes", () => {
  const delays = [1, 2, 3, 9, 10, 5000].map((failureCount) => getRetryDelayMs(failureCount));

  expect(delays).toEqual([1000, 2000, 4000, 256_000, 300_000, 300_000]);
});

test("retries after 1, 2 and 4 seconds while the server fails", async () => {
  const { device, server } = await createOwnerSetup();
  failRoute(server, "POST /entries", 503);
  await device.dispatch(createEntry(buildEntry()));
  await device.waitUntil(selectSyncError);
  await jest.advanceTimersByTimeAsync(0);
  const initialCount = server.listRequests("POST /entries").length;

  await jest.advanceTimersByTimeAsync(6999);
  expect(server.listRequests("POST /entries")).toHaveLength(initialCount + 2);

  await jest.advanceTimersByTimeAsync(1);
  expect(server.listRequests("POST /entries")).toHaveLength(initialCount + 3);
});

test("resumes by itself after the Retry-After of a 429", async () => {
  const { device, server } = await createOwnerSetup();
  const endFault = server.on("POST /entries", () => {
    throw new FakeApiError(429, "rate_limited", { headers: { "retry-after": "30" } });
  });
  await device.dispatch(createEntry(buildEntry()));
  await jest.advanceTimersByTimeAsync(0);
  endFault();

  await jest.advanceTimersByTimeAsync(29_000);
  expect(device.select(selectUnsyncedCount)).toBe(1);

  await jest.advanceTimersByTimeAsync(1000);
  expect(device.select(selectUnsyncedCount)).toBe(0);
});
