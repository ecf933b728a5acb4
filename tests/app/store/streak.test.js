import { selectToday } from "../../../src/store/device/deviceSlice";
import { createEntry, updateEntry } from "../../../src/store/record/recordWrites";
import { selectStreak } from "../../../src/store/record/scoreSelectors";
import { buildEntry, createOwnerSetup } from "./support/syncHarness";

const HOUR_MS = 60 * 60 * 1000;

// Noon on Monday 2027-01-04 in the time zone of the test run.
beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 4, 12), doNotFake: ["nextTick"] }));
afterEach(() => jest.useRealTimers());

async function createSetupWithStreakOfThree() {
  const setup = await createOwnerSetup();
  for (const winDate of ["2027-01-02", "2027-01-03", "2027-01-04"]) {
    setup.server.addEntry(setup.home, { winDate });
  }
  await setup.device.sync();
  return setup;
}

const advanceOneDay = () => jest.advanceTimersByTimeAsync(24 * HOUR_MS);

test("rolls today over at local midnight", async () => {
  const { device } = await createOwnerSetup();

  await jest.advanceTimersByTimeAsync(12 * HOUR_MS - 1);
  expect(device.select(selectToday)).toBe("2027-01-04");

  await jest.advanceTimersByTimeAsync(1);
  expect(device.select(selectToday)).toBe("2027-01-05");
});

test("corrects today on return to the foreground", async () => {
  const { device } = await createOwnerSetup();
  jest.setSystemTime(new Date(2027, 0, 9, 8));

  device.services.appState.emit(true);

  expect(device.select(selectToday)).toBe("2027-01-09");
});

test("counts offline entries of Tuesday and Wednesday when they sync on Thursday", async () => {
  const { device } = await createSetupWithStreakOfThree();
  device.setOnline(false);
  await advanceOneDay();
  await device.dispatch(createEntry(buildEntry({ costCents: 100 })));
  await advanceOneDay();
  await device.dispatch(createEntry(buildEntry({ costCents: 100 })));
  await advanceOneDay();

  device.setOnline(true);
  await device.sync();

  expect(device.select(selectStreak)).toEqual({ streakDays: 5, lastWinDate: "2027-01-06" });
});

test("counts an entry that is still queued", async () => {
  const { device } = await createSetupWithStreakOfThree();
  device.setOnline(false);
  await advanceOneDay();

  await device.dispatch(createEntry(buildEntry({ photos: [device.capturePhoto()] })));

  expect(device.select(selectStreak).streakDays).toBe(4);
});

test("does not count an edit that adds a cost", async () => {
  const { device, entry } = await createSetupWithStreakOfThree();
  device.setOnline(false);
  await advanceOneDay();

  await device.dispatch(updateEntry(entry, { costCents: 100 }));

  expect(device.select(selectStreak).streakDays).toBe(3);
});

test("sends an entry captured under a wrong clock with today's date", async () => {
  const { device, server } = await createOwnerSetup();
  device.setOnline(false);
  jest.setSystemTime(new Date(2031, 5, 1));
  const entryId = await device.dispatch(createEntry(buildEntry({ costCents: 100 })));
  jest.setSystemTime(new Date(2027, 0, 4, 13));

  device.setOnline(true);
  await device.sync();

  expect(server.database.find("entries", entryId).winDate).toBe("2027-01-04");
});
