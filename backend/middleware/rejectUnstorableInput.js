import { commonErrors } from "../errors/commonErrors.js";
import { createFieldError } from "../errors/fieldError.js";

const MAX_DEPTH = 16;

function assertStorable(value, fieldName, depth) {
  if (typeof value === "string" && (value.includes("\0") || !value.isWellFormed())) {
    const message = `${fieldName} must not contain NUL or an unpaired surrogate`;
    throw createFieldError(commonErrors.invalidRequest, fieldName, message);
  }
  if (typeof value !== "object" || value === null) return;
  if (depth > MAX_DEPTH) {
    const message = `${fieldName} must be nested at most ${MAX_DEPTH} levels deep`;
    throw createFieldError(commonErrors.invalidRequest, fieldName, message);
  }
  for (const [key, child] of Object.entries(value)) {
    assertStorable(child, depth === 0 ? key : fieldName, depth + 1);
  }
}

/** Refuses text that PostgreSQL or canonical JSON cannot represent. */
export function rejectUnstorableInput(request, response, next) {
  assertStorable(request.body, "body", 0);
  assertStorable(request.query, "query", 0);
  assertStorable(request.openapi?.pathParams, "path", 0);
  next();
}
