import { qualifiesForStreak } from "@homestamp/domain/streak";
import { findEntry } from "../../database/queries/entryQueries.js";
import { commonErrors } from "../../errors/commonErrors.js";
import { createFieldError } from "../../errors/fieldError.js";
import { changeOwnedRecord } from "../chain/changeRecord.js";
import { requireHomeRow } from "../homes/homeAccess.js";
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

export function createEntry(dependencies, user, input) {
  return changeOwnedRecord(dependencies, { user, homeId: input.homeId }, async (change) => {
    const { transaction, home } = change;
    const storedEntry = await findEntry(transaction, input.id);
    if (storedEntry) return requireHomeRow(storedEntry, home);

    assertBelowEntryLimit(home, 1);
    assertNotFutureDate(change, input);
    await assertHomeSystem(change, input.systemId);
    if (input.parentEntryId)
      requireHomeRow(await findEntry(transaction, input.parentEntryId), home);
    assertAnnotationType(input);

    const [entry] = await addEntries(change, [buildOwnerEntry(input, change.today)]);
    return entry;
  });
}
