import RefParser from "@apidevtools/json-schema-ref-parser";
import { OPENAPI_PATH } from "../../middleware/validateContract.js";

/** Flattens `allOf`, which the contract uses only to join object schemas. */
export function flattenSchema(schema) {
  if (!schema.allOf) return schema;
  const parts = schema.allOf.map(flattenSchema);
  return {
    type: "object",
    required: parts.flatMap((part) => part.required ?? []),
    properties: Object.assign({}, ...parts.map((part) => part.properties)),
  };
}

function listBodyFields(bodySchema) {
  const { properties = {}, required = [] } = flattenSchema(bodySchema.oneOf?.[0] ?? bodySchema);
  return Object.entries(properties).map(([name, schema]) => ({
    in: "body",
    name,
    schema,
    required: required.includes(name),
  }));
}

function describeOperation(path, method, { operationId, parameters = [], requestBody, security }) {
  const [contentType, content] = Object.entries(requestBody?.content ?? {})[0] ?? [];
  return {
    operationId,
    method,
    path,
    contentType,
    isPublic: security?.length === 0,
    fields: [...parameters, ...(content ? listBodyFields(content.schema) : [])],
  };
}

const contract = await RefParser.dereference(OPENAPI_PATH);

/** Every operation of the OpenAPI file. `fields` lists its path, query and body fields alike. */
export const OPERATIONS = Object.entries(contract.paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, operation]) => describeOperation(path, method, operation)),
);
