/** Field values are JSON primitives or arrays of ids. An absent value equals null. */
function isSameValue(first, second) {
  return JSON.stringify(first ?? null) === JSON.stringify(second ?? null);
}

export function pickFields(row, fields) {
  return Object.fromEntries(fields.map((field) => [field, row[field]]));
}

/** Returns the `values` that differ from `row`, and the row's own values for those fields. */
export function getFieldChanges(row, values) {
  const fields = Object.keys(values).filter(
    (field) => values[field] !== undefined && !isSameValue(row[field], values[field]),
  );
  return { values: pickFields(values, fields), baseValues: pickFields(row, fields) };
}

/** The fields of an update that another device changed, to a different value, since its base. */
export function getConflictingFields(serverRow, { values, baseValues }) {
  return Object.keys(values).filter(
    (field) =>
      !isSameValue(serverRow[field], baseValues[field]) &&
      !isSameValue(serverRow[field], values[field]),
  );
}
