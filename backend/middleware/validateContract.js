import path from "node:path";
import { LIMITS } from "@homestamp/domain/limits";
import OpenApiValidator from "express-openapi-validator";
import { ApiError } from "../errors/ApiError.js";
import { authenticateRequest } from "./authenticate.js";

export const OPENAPI_PATH = path.join(import.meta.dirname, "..", "openapi", "openapi.yaml");

function createTokenHandler(dependencies) {
  return async (request) => {
    try {
      await authenticateRequest(dependencies, request);
      return true;
    } catch (error) {
      // The validator reports an error with no status as 401, which would sign the user out.
      if (!(error instanceof ApiError)) error.status = 500;
      throw error;
    }
  };
}

/** Makes the validator see a response as the client does, with each Date as a string. */
function serializeBeforeValidation(request, response, next) {
  const validateAndSend = response.json.bind(response);
  response.json = (body) => validateAndSend(JSON.parse(JSON.stringify(body)));
  next();
}

/** Authenticates and validates each request as the OpenAPI file says, and parses uploads. */
export function createContractValidator(dependencies, { validateResponses }) {
  const middleware = OpenApiValidator.middleware({
    apiSpec: OPENAPI_PATH,
    $refParser: { mode: "dereference" },
    ajvFormats: { mode: "full" },
    validateRequests: { allowUnknownQueryParameters: true },
    validateResponses,
    validateSecurity: { handlers: { bearerToken: createTokenHandler(dependencies) } },
    fileUploader: { limits: { fileSize: LIMITS.photoBytes, files: 1, fields: 20 } },
  });
  return validateResponses ? [...middleware, serializeBeforeValidation] : middleware;
}
