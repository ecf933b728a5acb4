import { randomUUID } from "node:crypto";
import { createJpeg } from "../support/factories.js";
import { TODAY } from "../support/fakeClock.js";
import { flattenSchema } from "./operations.js";

const JPEG = await createJpeg();

export function getType(schema) {
  return [schema.type ?? "object"].flat()[0];
}

function createSampleValue(unflattenedSchema) {
  const schema = flattenSchema(unflattenedSchema);
  if (schema.enum) return schema.enum[0];
  if (schema.const) return schema.const;
  if (schema.format === "uuid") return randomUUID();
  if (schema.format === "date") return TODAY;
  if (schema.format === "binary") return JPEG;
  switch (getType(schema)) {
    case "string":
      return "a".repeat(schema.minLength || 1);
    case "boolean":
      return true;
    case "array":
      return Array.from({ length: schema.minItems ?? 0 }, () => createSampleValue(schema.items));
    case "object":
      return Object.fromEntries(
        (schema.required ?? []).map((name) => [name, createSampleValue(schema.properties[name])]),
      );
    default:
      return schema.minimum ?? 1;
  }
}

/** A path field is known by the segment before it, as in "entries/id"; another field by its name. */
function getFieldKey(operation, field) {
  if (field.in !== "path") return field.name;
  const segments = operation.path.split("/");
  return `${segments[segments.indexOf(`{${field.name}}`) - 1]}/${field.name}`;
}

/**
 * A request that passes the operation's schema, as `{path, query, body}`.
 * @param {Record<string, unknown>} knownValues Values for fields, by `getFieldKey`.
 */
export function createSampleRequest(operation, knownValues = {}) {
  const request = { path: {}, query: {}, body: {} };
  for (const field of operation.fields) {
    const knownValue = knownValues[getFieldKey(operation, field)];
    if (knownValue || field.required) {
      request[field.in][field.name] = knownValue ?? createSampleValue(field.schema);
    }
  }
  return request;
}

export function replaceField(request, field, value) {
  return { ...request, [field.in]: { ...request[field.in], [field.name]: value } };
}

/** Starts the request with no body. */
export function startRequest(client, operation, { path, query }) {
  const url = operation.path.replace(/{(\w+)}/g, (_, name) => encodeURIComponent(path[name]));
  return client[operation.method](url).query(query);
}

export function sendRequest(client, operation, request) {
  const httpRequest = startRequest(client, operation, request);
  if (operation.contentType === "application/json") return httpRequest.send(request.body);
  for (const [name, value] of Object.entries(request.body)) {
    if (Buffer.isBuffer(value)) httpRequest.attach(name, value, "upload");
    else httpRequest.field(name, String(value));
  }
  return httpRequest;
}
