export class OcrError extends Error {
  /** @param {"busy" | "timeout" | "invalidPhoto"} reason */
  constructor(reason, message, options) {
    super(message, options);
    this.name = "OcrError";
    this.reason = reason;
  }
}
