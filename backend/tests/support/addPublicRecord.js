import { randomUUID } from "node:crypto";
import { addPublicRecords } from "../../dev/addPublicRecords.js";

/**
 * Stores one public record in a source of its own.
 * @param {object} home `address` is the street line; `cityName`, `state`, `zip` and facts are optional.
 */
export function addPublicRecord(database, home) {
  const { cityName = "Portland", state = "OR", isSample = false, ...fields } = home;
  const source = { id: randomUUID(), name: "Test assessor", isSample };
  return addPublicRecords(database, source, [{ ...fields, city: cityName, state }]);
}
