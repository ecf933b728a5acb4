import { commonErrors } from "../errors/commonErrors.js";
import { createFieldError } from "../errors/fieldError.js";

/** Returns the bytes of the multipart part `file`. The validator also accepts a text part there. */
export function getUploadedFile(request) {
  const file = request.files?.find(({ fieldname }) => fieldname === "file");
  if (!file) throw createFieldError(commonErrors.invalidRequest, "file", "file must be a file");
  return file.buffer;
}
