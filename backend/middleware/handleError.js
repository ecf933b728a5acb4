import { ApiError } from "../errors/ApiError.js";
import { commonErrors } from "../errors/commonErrors.js";

// The validator reports these faults of a client's multipart body as 500.
const MALFORMED_MULTIPART =
  /^(Unexpected end of form|Malformed (part header|content type)|Unsupported content type|Request (aborted|closed))/;

// For example /body/costCents. An error about the whole request has the URL as its path.
const FIELD_PATH = /^\/(?:body|query|params)\/([^/]+)/;

function toFieldErrors(validationErrors = []) {
  const pairs = validationErrors.map(({ path, message }) => [FIELD_PATH.exec(path)?.[1], message]);
  return Object.fromEntries(pairs.filter(([fieldName]) => fieldName));
}

function toApiError(error) {
  if (error instanceof ApiError) return error;
  if (error.type === "entity.too.large") return new ApiError(commonErrors.bodyTooLarge);
  if (error.status === 401) return new ApiError(commonErrors.unauthorized);
  if (error.status === 404) return new ApiError(commonErrors.notFound);
  if (error.status === 413) return new ApiError(commonErrors.fileTooLarge);

  const status = MALFORMED_MULTIPART.test(error.message) ? 400 : error.status;
  const isClientError = status >= 400 && status < 500;
  if (!isClientError) return new ApiError(commonErrors.internal);
  return new ApiError(
    { ...commonErrors.invalidRequest, status },
    { message: error.message, fieldErrors: toFieldErrors(error.errors) },
  );
}

export function createErrorHandler({ logger }) {
  // Express recognizes an error handler by its four parameters.
  return (error, request, response, _next) => {
    const { status, code, message, fieldErrors, details } = toApiError(error);
    // A coded 5xx reports an expected outage, such as a model server's timeout, and not a bug.
    const logLevel = error instanceof ApiError ? "warn" : "error";
    if (status >= 500) logger[logLevel]({ err: error }, "request failed");
    // Closing the connection keeps a client from taking a truncated download for a whole one.
    if (response.headersSent) return response.destroy();

    if (details?.retryAfterSeconds) response.set("Retry-After", String(details.retryAfterSeconds));
    response.removeHeader("Content-Disposition");
    return response.status(status).type("json").json({ code, message, fieldErrors, details });
  };
}
