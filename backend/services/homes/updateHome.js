import { EDITABLE_FIELD_NAMES } from "@homestamp/domain/editableFields";
import { getHomeParts } from "@homestamp/domain/hashedFields";
import { findHome, updateHomeFacts } from "../../database/queries/homeQueries.js";
import { changeOwnedRecord } from "../chain/changeRecord.js";
import { createRevision } from "../chain/hashes.js";
import { assertNotFutureYear } from "../entries/dateRules.js";
import { hasChanges, pickGivenFields } from "../fields.js";

export function updateHome(dependencies, user, homeId, input) {
  return changeOwnedRecord(dependencies, { user, homeId }, async (change) => {
    const facts = pickGivenFields(input, EDITABLE_FIELD_NAMES.home);
    assertNotFutureYear(facts, "yearBuilt", change.now);
    if (hasChanges(change.home, facts)) {
      const home = { ...change.home, ...facts };
      const { secret, contentHash } = createRevision(getHomeParts(home));
      change.appendEvent({ kind: "home_updated", subjectId: homeId, contentHash });
      const changeSequence = change.takeChangeSequence();
      await updateHomeFacts(change.transaction, home, { secret, changeSequence });
    }
    return findHome(change.transaction, homeId);
  });
}
