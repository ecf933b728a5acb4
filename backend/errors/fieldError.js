import { ApiError } from "./ApiError.js";

/** An ApiError that blames one field of the request. */
export function createFieldError(definition, fieldName, message = definition.message) {
  return new ApiError(definition, { message, fieldErrors: { [fieldName]: message } });
}
