import { getType } from "./sampleRequests.js";

function createNestedArray(depth) {
  return JSON.parse("[".repeat(depth) + "]".repeat(depth));
}

function listValuesPastLimits({ maxLength, maximum, minimum, maxItems, format }) {
  return [
    maxLength !== undefined && "a".repeat(maxLength + 1),
    maximum !== undefined && maximum + 1,
    minimum !== undefined && minimum - 1,
    maxItems !== undefined && Array(maxItems + 1).fill("a"),
    format === "date" && "2027-02-30",
    format === "date" && "0000-01-01",
    format === "uuid" && "not-a-uuid",
    format === "binary" && Buffer.alloc(10 * 1024 * 1024 + 1),
  ].filter((value) => value !== false);
}

/** Values that the server must refuse for `field`. Only a JSON body can carry a wrong type. */
export function listInvalidValues(field, isJson) {
  const type = getType(field.schema);
  const isNumeric = type === "integer" || type === "number";
  const values = ["a\0b", ...listValuesPastLimits(field.schema), ...(isNumeric ? [1e308] : [])];
  if (!isJson) return values;
  return [...values, type === "boolean" ? "yes" : true, "\ud800", createNestedArray(200)];
}

/** Values that the schema may allow, and that careless code would fail on. */
export function listUnusualValues({ schema }) {
  const { maxLength = 100, maximum, minimum, format } = schema;
  if (format === "binary") return [Buffer.alloc(0), Buffer.from([0xff, 0xd8, 0xff, 0])];
  if (format === "date") return ["1900-01-01", "2999-12-31"];
  if (getType(schema) === "string") {
    return [
      " ",
      "constructor",
      "'%_\\(*[",
      "<b>🏠</b>",
      "9".repeat(maxLength),
      "a ".repeat(maxLength / 2),
    ];
  }
  return [maximum, minimum, 2 ** 31, null].filter((value) => value !== undefined);
}

/** Whole bodies as `[contentType, text]`, none of which any operation accepts. */
export const MALFORMED_BODIES = [
  ["application/json", "{"],
  ["application/json", "[]"],
  ["application/json", "null"],
  ["application/json", `{"a":${"[".repeat(100_000)}${"]".repeat(100_000)}}`],
  ["application/json", JSON.stringify({ a: "a".repeat(300_000) })],
  ["text/plain", "text"],
  ["multipart/form-data", "no boundary"],
  [
    "multipart/form-data; boundary=x",
    '--x\r\nContent-Disposition: form-data; name="id"\r\n\r\ncut',
  ],
  ["multipart/form-data; boundary=x", "--x\r\nbad header\r\n\r\n\r\n--x--"],
];
