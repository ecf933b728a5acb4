import { randomUUID } from "node:crypto";
import { addDays } from "@homestamp/domain/dates";
import { changeOwnedRecord } from "../../services/chain/changeRecord.js";
import { addEntries } from "../../services/entries/addEntries.js";
import { createOwner } from "./factories.js";

/** An owner whose home has `entryCount` chained entries, one a day. */
export async function createOwnerWithEntries(environment, entryCount) {
  const owner = await createOwner(environment);
  const target = { user: owner.user, homeId: owner.home.id };
  const entries = await changeOwnedRecord(environment.dependencies, target, (change) => {
    const drafts = Array.from({ length: entryCount }, (_, index) => ({
      id: randomUUID(),
      source: "owner",
      type: index % 2 === 0 ? "repair" : "receipt",
      date: addDays(change.today, -index),
      description: `Replaced part ${index} and checked the fittings for leaks`,
      vendor: "Corner Hardware",
      costCents: 1000 + index,
    }));
    return addEntries(change, drafts);
  });
  return { ...owner, entries };
}
