import { randomUUID } from "node:crypto";
import { EDITABLE_FIELD_NAMES } from "@homestamp/domain/editableFields";
import { getHomeParts } from "@homestamp/domain/hashedFields";
import { createMajorSystems } from "@homestamp/domain/systemTypes";
import { insertHomeChain } from "../../database/queries/chainQueries.js";
import {
  findHome,
  findHomeByAddressKey,
  insertHome,
  isHomeErased,
} from "../../database/queries/homeQueries.js";
import { lockUser } from "../../database/queries/userQueries.js";
import { createFieldError } from "../../errors/fieldError.js";
import { recordErrors } from "../../errors/recordErrors.js";
import { assertOwnerRole } from "../accounts/users.js";
import { resolveAddress } from "../addresses/resolveAddress.js";
import { changeRecord } from "../chain/changeRecord.js";
import { createRevision } from "../chain/hashes.js";
import { addEntries } from "../entries/addEntries.js";
import { assertNotFutureYear } from "../entries/dateRules.js";
import { pickGivenFields } from "../fields.js";
import { addSystem } from "../systems/createSystem.js";
import { assertHomeAccess, requireRow } from "./homeAccess.js";
import { assertBelowHomeLimit } from "./homeLimit.js";
import { storeDailyScore } from "./homeScore.js";
import { createPublicRecordEntry } from "./publicRecordEntry.js";

const DRAFT_FACT_NAMES = [...EDITABLE_FIELD_NAMES.home, "roofYear", "hvacYear"];

/** Resolves to the caller's own home with that id or address, or to null when both are free. */
async function findExistingHome(transaction, user, { id, addressKey }) {
  const homeWithId = await findHome(transaction, id);
  if (homeWithId || (await isHomeErased(transaction, id))) {
    assertHomeAccess(homeWithId, user);
    return homeWithId;
  }
  const homeAtAddress = await findHomeByAddressKey(transaction, addressKey);
  if (homeAtAddress && homeAtAddress.ownerId !== user.id) {
    throw createFieldError(recordErrors.addressClaimed, "address");
  }
  return homeAtAddress;
}

async function startRecord(transaction, home, { contentHash, systems, publicRecord }) {
  await insertHomeChain(transaction, home.id);
  await changeRecord(transaction, { homeId: home.id, now: home.createdAt }, async (change) => {
    // The row was inserted with the first change sequence.
    change.takeChangeSequence();
    change.appendEvent({ kind: "home_created", subjectId: home.id, contentHash });
    for (const system of systems) await addSystem(change, system);
    if (publicRecord) {
      await addEntries(change, [createPublicRecordEntry(publicRecord, change.today)]);
    }
    await storeDailyScore(transaction, home, change.today);
  });
}

export async function createHome({ database, clock }, user, input) {
  assertOwnerRole(user);
  const now = clock.now();
  assertNotFutureYear(input, "yearBuilt", now);

  const { record: publicRecord, ...location } = await resolveAddress(database, input.address);
  const facts = pickGivenFields({ ...publicRecord, ...input }, DRAFT_FACT_NAMES);
  const draft = { ...location, ...facts, id: input.id, ownerId: user.id, createdAt: now };
  const { secret, contentHash } = createRevision(getHomeParts(draft));
  const systems =
    input.systems ?? createMajorSystems(facts).map((system) => ({ ...system, id: randomUUID() }));

  return database.withTransaction(async (transaction) => {
    requireRow(await lockUser(transaction, user.id));
    const existingHome = await findExistingHome(transaction, user, draft);
    if (existingHome) return existingHome;

    await assertBelowHomeLimit(transaction, user);
    const home = await insertHome(transaction, { ...draft, secret });
    if (!home) throw createFieldError(recordErrors.addressClaimed, "address");
    await startRecord(transaction, home, { contentHash, systems, publicRecord });
    return home;
  });
}
