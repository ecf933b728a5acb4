import { getLocalDate } from "@homestamp/domain/dates";
import { OcrError } from "../adapters/ocr/OcrError.js";
import { ApiError } from "../errors/ApiError.js";
import { readingErrors } from "../errors/readingErrors.js";
import { assertJpegSignature } from "../services/photos/normalizeJpeg.js";
import { parseLabel } from "../services/reading/parseLabel.js";
import { parseReceipt } from "../services/reading/parseReceipt.js";
import { getUploadedFile } from "./getUploadedFile.js";

export function createReadingController({ ocr, clock }) {
  const getToday = () => getLocalDate(clock.now(), "UTC");

  async function readUploadedText(request) {
    const upload = getUploadedFile(request);
    assertJpegSignature(upload);
    try {
      return await ocr.readText(upload);
    } catch (error) {
      throw error instanceof OcrError ? new ApiError(readingErrors[error.reason]) : error;
    }
  }

  return {
    async readReceipt(request, response) {
      response.json(parseReceipt(await readUploadedText(request), getToday()));
    },

    async readLabel(request, response) {
      response.json(parseLabel(await readUploadedText(request), getToday()));
    },
  };
}
