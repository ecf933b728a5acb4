/** Keyed by `OcrError.reason`. */
export const readingErrors = {
  invalidPhoto: {
    status: 400,
    code: "reading_invalid_photo",
    message: "file must be a complete JPEG image of at most 50 megapixels",
  },
  busy: {
    status: 503,
    code: "reading_busy",
    message: "The OCR queue is full",
  },
  timeout: {
    status: 503,
    code: "reading_timeout",
    message: "OCR did not finish within its time limit",
  },
};
