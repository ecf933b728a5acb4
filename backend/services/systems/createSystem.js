import { getSystemParts } from "@homestamp/domain/hashedFields";
import { LIMITS } from "@homestamp/domain/limits";
import { getDefaultLifeYears } from "@homestamp/domain/systemTypes";
import { countSystems, findSystem, insertSystem } from "../../database/queries/systemQueries.js";
import { ApiError } from "../../errors/ApiError.js";
import { recordErrors } from "../../errors/recordErrors.js";
import { changeOwnedRecord } from "../chain/changeRecord.js";
import { createRevision } from "../chain/hashes.js";
import { assertNotFutureYear } from "../entries/dateRules.js";
import { requireHomeRow, requireRow } from "../homes/homeAccess.js";
import { presentSystem } from "./presentSystem.js";

/** Hashes, chains and inserts a system. */
export async function addSystem(change, input) {
  assertNotFutureYear(input, "installYear", change.now);
  const system = {
    ...input,
    expectedLifeYears: input.expectedLifeYears ?? getDefaultLifeYears(input.kind, input.subtype),
    isArchived: input.isArchived ?? false,
    homeId: change.home.id,
    createdAt: change.now,
    changeSequence: change.takeChangeSequence(),
  };
  const { secret, contentHash } = createRevision(getSystemParts(system));
  change.appendEvent({ kind: "system_created", subjectId: system.id, contentHash });
  return requireRow(await insertSystem(change.transaction, { ...system, secret }));
}

export function createSystem(dependencies, user, input) {
  return changeOwnedRecord(dependencies, { user, homeId: input.homeId }, async (change) => {
    const { transaction, home, today } = change;
    const storedSystem = await findSystem(transaction, input.id);
    if (storedSystem) return presentSystem(requireHomeRow(storedSystem, home), today);

    const systemCount = await countSystems(transaction, home.id);
    if (systemCount >= LIMITS.systemsPerHome) throw new ApiError(recordErrors.systemLimitReached);
    return presentSystem(await addSystem(change, input), today);
  });
}
