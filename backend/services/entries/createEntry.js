import { qualifiesForStreak } from "@homestamp/domain/streak";
import { findEntry } from "../../database/queries/entryQueries.js";
import { commonErrors } from "../../errors/commonErrors.js";
import { createFieldError } from "../../errors/fieldError.js";
import { changeOwnedRecord } from "../chain/changeRecord.js";
import { getOwnedHome, requireHomeRow } from "../homes/homeAccess.js";
import { assertHomeSystem } from "../systems/assertHomeSystem.js";
import { addEntries, assertBelowEntryLimit } from "./addEntries.js";
import { assertNotFutureDate } from "./dateRules.js";

export function assertAnnotationType({ parentEntryId, type }) {
  if (!parentEntryId || type === "note") return;
  const message = `type must be note for an entry with parentEntryId; received ${type}`;
  throw createFieldError(commonErrors.invalidRequest, "type", message);
}

function buildOwnerEntry(input, today) {
  const entry = {
    id: input.id,
    source: "owner",
    type: input.type,
    date: input.date,
    description: input.description,
    vendor: input.vendor ?? null,
    costCents: input.costCents ?? null,
    systemId: input.systemId ?? null,
    parentEntryId: input.parentEntryId ?? null,
    photoIds: input.photoIds ?? [],
  };
  return { ...entry, winDate: qualifiesForStreak(entry) ? (input.capturedOn ?? today) : null };
}

function addOwnerEntry(dependencies, user, input) {
  return changeOwnedRecord(dependencies, { user, homeId: input.homeId }, async (change) => {
    const { transaction, home } = change;
    assertBelowEntryLimit(home, 1);
    assertNotFutureDate(change, input);
    await assertHomeSystem(change, input.systemId);
    if (input.parentEntryId) {
      requireHomeRow(await findEntry(transaction, input.parentEntryId), home);
    }
    assertAnnotationType(input);

    const [entry] = await addEntries(change, [buildOwnerEntry(input, change.today)]);
    return entry;
  });
}

export async function createEntry(dependencies, user, input) {
  const { database } = dependencies;
  try {
    return await addOwnerEntry(dependencies, user, input);
  } catch (error) {
    // A repeat fails on its id. Repeats are rare, so looking only now saves most writes a query.
    const storedEntry = await findEntry(database, input.id);
    if (!storedEntry) throw error;
    return requireHomeRow(storedEntry, await getOwnedHome(database, user, input.homeId));
  }
}
