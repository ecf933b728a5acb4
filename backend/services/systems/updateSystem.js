import { EDITABLE_FIELD_NAMES } from "@homestamp/domain/editableFields";
import { getSystemParts } from "@homestamp/domain/hashedFields";
import { findSystem, updateSystemRow } from "../../database/queries/systemQueries.js";
import { changeOwnedRow } from "../chain/changeOwnedRow.js";
import { createRevision } from "../chain/hashes.js";
import { assertNotFutureYear } from "../entries/dateRules.js";
import { hasChanges, pickGivenFields } from "../fields.js";
import { presentSystem } from "./presentSystem.js";

export function updateSystem(dependencies, user, id, input) {
  return changeOwnedRow(dependencies, { user, findRow: findSystem, id }, async (change, system) => {
    const fields = pickGivenFields(input, EDITABLE_FIELD_NAMES.system);
    assertNotFutureYear(fields, "installYear", change.now);
    if (!hasChanges(system, fields)) return presentSystem(system, change.today);

    const edited = { ...system, ...fields, changeSequence: change.takeChangeSequence() };
    const parts = getSystemParts(edited);
    if (hasChanges(getSystemParts(system), parts)) {
      const { secret, contentHash } = createRevision(parts);
      change.appendEvent({ kind: "system_updated", subjectId: id, contentHash });
      edited.secret = secret;
    }
    return presentSystem(await updateSystemRow(change.transaction, edited), change.today);
  });
}
