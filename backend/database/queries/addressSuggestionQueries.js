const SUGGESTION_COLUMNS = `street, city_name, state, zip,
  (SELECT is_sample FROM record_sources WHERE id = source_id)`;

/** The parameters $1 to $10 of both queries. */
function listTypedValues(typed) {
  return [
    typed.baseNumber, // $1
    typed.houseNumber, // $2
    typed.streetName, // $3
    typed.unit, // $4
    typed.predirection, // $5
    typed.streetType, // $6
    typed.postdirection, // $7
    typed.city, // $8
    typed.state, // $9
    typed.zip, // $10
  ];
}

/**
 * Rows that agree with every typed part, where the last may be unfinished. The street name is
 * a range up to the highest code point, because a prepared LIKE cannot use the index.
 */
export function listAddressesByPrefix(database, typed, limit) {
  return database.query(
    `SELECT ${SUGGESTION_COLUMNS} FROM record_addresses
     WHERE base_number = $1 AND street_name >= $3 AND street_name < $3 || chr(1114111)
       AND starts_with(house_number, $2) AND starts_with(unit, $4)
       AND $5 IN ('', predirection) AND $6 IN ('', street_type) AND $7 IN ('', postdirection)
       AND (starts_with(city, $8) OR starts_with($8, city))
       AND $9 IN ('', state) AND (zip IS NULL OR $10 IN ('', zip))
     ORDER BY street_name, unit, house_number
     LIMIT $11`,
    [...listTypedValues(typed), limit],
  );
}

/**
 * Rows with the typed house number and a street name that is within `maxDistance` edits
 * of the typed one or among `otherNames`. Closer agreement with the other parts ranks first.
 */
export function listSimilarAddresses(database, typed, { otherNames, maxDistance }, limit) {
  return database.query(
    `WITH similar_names AS (
       SELECT DISTINCT street_name FROM record_addresses
       WHERE base_number = $1
         AND (street_name = ANY($11)
           OR levenshtein_less_equal(street_name, $3, $12) <= $12
           OR (length($3) > 4 AND levenshtein_less_equal(left(street_name, length($3)), $3, 1) <= 1)
           OR starts_with(street_name, $3) AND $12 > 0)
     )
     SELECT ${SUGGESTION_COLUMNS} FROM record_addresses
     WHERE base_number = $1 AND street_name = ANY(ARRAY(SELECT street_name FROM similar_names))
       AND $9 IN ('', state)
       AND (starts_with(city, $8) OR starts_with($8, city) OR zip = $10
         OR levenshtein_less_equal(city, $8, 2) <= 2)
     ORDER BY
       levenshtein(street_name, $3), house_number <> $2, unit <> $4,
       (predirection <> $5)::integer + (street_type <> $6)::integer
         + (postdirection <> $7)::integer + (zip IS DISTINCT FROM $10)::integer,
       street
     LIMIT $13`,
    [...listTypedValues(typed), otherNames, maxDistance, limit],
  );
}
