import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { addDays, getLocalDate, getYear } from "@homestamp/domain/dates";
import { insertUser } from "../../database/queries/userQueries.js";
import { hashPassword } from "../../services/accounts/passwords.js";
import { createEntry } from "../../services/entries/createEntry.js";
import { createHome } from "../../services/homes/createHome.js";
import { storeDailyScore } from "../../services/homes/homeScore.js";
import { storePhoto } from "../../services/photos/storePhoto.js";
import { createSystem } from "../../services/systems/createSystem.js";
import { addOwnerTasks } from "./owner/addOwnerTasks.js";
import { drawReceipt } from "./owner/drawReceipt.js";
import { OWNER_ENTRIES } from "./owner/ownerEntries.js";
import { HOME_AGE_DAYS, OWNER_HOME, OWNER_SYSTEMS } from "./owner/ownerSystems.js";

const TEST_ACCOUNTS_URL = new URL("../../../dev/testAccounts.json", import.meta.url);
const HOME_TIME_ZONE = "America/Los_Angeles";
const TREND_DAY_COUNT = 30;

/** Stops the clock at midday of `date` in the home's time zone. */
function withClockOn(dependencies, date) {
  return { ...dependencies, clock: { now: () => new Date(`${date}T20:00:00Z`) } };
}

async function addUser({ database, clock }) {
  const { email, password } = JSON.parse(readFileSync(TEST_ACCOUNTS_URL, "utf8")).owner;
  const passwordHash = await hashPassword(password);
  const account = { email, passwordHash, role: "owner", isEmailVerified: true };
  return insertUser(database, { ...account, createdAt: clock.now() });
}

function buildSystems(today) {
  return Object.entries(OWNER_SYSTEMS).map(([key, definition]) => {
    const { ageYears, addedDaysAgo, warrantyDays, ...fields } = definition;
    const addedOn = addDays(today, -(addedDaysAgo ?? HOME_AGE_DAYS));
    const values = {
      ...fields,
      id: randomUUID(),
      installYear: Math.min(getYear(today) - ageYears, getYear(addedOn)),
      warrantyEndsOn: warrantyDays ? addDays(addedOn, warrantyDays) : null,
    };
    return { key, addedDaysAgo, values };
  });
}

async function addEntry(dependencies, user, entry) {
  const photoIds = [];
  if (entry.type === "receipt") {
    const photo = { id: randomUUID(), homeId: entry.homeId, upload: await drawReceipt(entry) };
    photoIds.push((await storePhoto(dependencies, photo)).id);
  }
  await createEntry(dependencies, user, { ...entry, id: randomUUID(), photoIds });
}

/** Replays the days in order, so that each event and daily score has its own date. */
async function addHistory(dependencies, user, { home, systems, today }) {
  for (let daysAgo = HOME_AGE_DAYS; daysAgo > 0; daysAgo -= 1) {
    const date = addDays(today, -daysAgo);
    const dayDependencies = withClockOn(dependencies, date);
    for (const { values } of systems.filter((system) => system.addedDaysAgo === daysAgo)) {
      await createSystem(dayDependencies, user, { ...values, homeId: home.id });
    }
    for (const { systemKey, values } of OWNER_ENTRIES.filter((row) => row.daysAgo === daysAgo)) {
      const systemId = systems.find(({ key }) => key === systemKey)?.values.id;
      await addEntry(dayDependencies, user, { ...values, homeId: home.id, systemId, date });
    }
    if (daysAgo <= TREND_DAY_COUNT) await storeDailyScore(dependencies.database, home, date);
  }
}

async function addOwner(dependencies) {
  const today = getLocalDate(dependencies.clock.now(), HOME_TIME_ZONE);
  const firstDayDependencies = withClockOn(dependencies, addDays(today, -HOME_AGE_DAYS));
  const systems = buildSystems(today);

  const user = await addUser(firstDayDependencies);
  const home = await createHome(firstDayDependencies, user, {
    ...OWNER_HOME,
    id: randomUUID(),
    systems: systems.filter((system) => !system.addedDaysAgo).map(({ values }) => values),
  });
  await addHistory(dependencies, user, { home, systems, today });
  await addOwnerTasks(dependencies, user, { homeId: home.id, today });
}

export const ownerSample = { name: "owner", add: addOwner };
