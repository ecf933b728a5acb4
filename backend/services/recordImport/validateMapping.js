import { HEATING_TYPES } from "@homestamp/domain/homeFacts";
import { OperatorError } from "../../errors/OperatorError.js";
import { findStreetType } from "../addresses/normalizer/streetTypes.js";
import { findStateCode } from "../addresses/zipTable.js";

const createRule = (expected, test) => ({ expected, test, isOptional: false });
const makeOptional = (rule) => ({ ...rule, isOptional: true });

const isText = (value) => typeof value === "string" && value.trim() !== "";
const isObject = (value) => value !== null && typeof value === "object" && !Array.isArray(value);
const isListOf = (test) => (value) => Array.isArray(value) && value.length > 0 && value.every(test);
const isObjectOf = (test) => (value) => isObject(value) && Object.values(value).every(test);

const TEXT = createRule("a non-empty string", isText);
const COLUMNS = createRule(
  "a column name or a list of column names",
  (value) => isText(value) || isListOf(isText)(value),
);

const MAPPING_RULES = {
  id: TEXT,
  name: TEXT,
  city: TEXT,
  state: createRule(
    "a two-letter state code",
    (value) => isText(value) && findStateCode(value) === value,
  ),
  delimiter: makeOptional(
    createRule("one character", (value) => typeof value === "string" && value.length === 1),
  ),
  hasNumberRanges: makeOptional(createRule("a boolean", (value) => typeof value === "boolean")),
  streetTypes: makeOptional(
    createRule("an object of street types such as PKWY", isObjectOf(findStreetType)),
  ),
  heatingTypes: makeOptional(
    createRule(
      `an object whose values are null or one of ${HEATING_TYPES.join(", ")}`,
      isObjectOf((value) => value === null || HEATING_TYPES.includes(value)),
    ),
  ),
  tables: createRule("a list of objects", isListOf(isObject)),
};

const TABLE_RULES = {
  file: TEXT,
  include: makeOptional(createRule("an object of string lists", isObjectOf(isListOf(isText)))),
  joins: makeOptional(createRule("a list of objects", isListOf(isObject))),
  fields: createRule("an object", isObject),
};

const JOIN_RULES = { as: TEXT, file: TEXT, column: TEXT, equals: TEXT };

const OPTIONAL_FIELD_NAMES =
  "unit city zip lat lng yearBuilt sqft beds baths halfBaths heating roofYear".split(" ");

const FIELD_RULES = {
  id: COLUMNS,
  address: COLUMNS,
  ...Object.fromEntries(OPTIONAL_FIELD_NAMES.map((name) => [name, makeOptional(TEXT)])),
};

function validateObject(object, rules, objectPath) {
  const unknownKey = Object.keys(object).find((key) => !Object.hasOwn(rules, key));
  if (unknownKey) {
    throw new OperatorError(
      `${objectPath}.${unknownKey} is unknown; expected one of ${Object.keys(rules).join(", ")}`,
    );
  }
  for (const [key, rule] of Object.entries(rules)) {
    const value = object[key];
    if (value === undefined ? rule.isOptional : rule.test(value)) continue;
    throw new OperatorError(
      `${objectPath}.${key} must be ${rule.expected}; received ${JSON.stringify(value)}`,
    );
  }
}

/** @throws {OperatorError} Naming the first key of `mapping` that is invalid. */
export function validateMapping(mapping) {
  if (!isObject(mapping)) throw new OperatorError("mapping must be a JSON object");
  validateObject(mapping, MAPPING_RULES, "mapping");
  mapping.tables.forEach((table, tableIndex) => {
    const tablePath = `mapping.tables[${tableIndex}]`;
    validateObject(table, TABLE_RULES, tablePath);
    validateObject(table.fields, FIELD_RULES, `${tablePath}.fields`);
    table.joins?.forEach((join, joinIndex) =>
      validateObject(join, JOIN_RULES, `${tablePath}.joins[${joinIndex}]`),
    );
  });
}
