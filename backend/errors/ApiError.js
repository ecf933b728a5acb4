/** An expected failure. The error handler sends it as `{code, message, fieldErrors, details}`. */
export class ApiError extends Error {
  /**
   * @param {{status: number, code: string, message: string}} definition From a file beside this one.
   * @param {object} [options]
   * @param {string} [options.message] Replaces the definition's message, to name the values.
   * @param {Record<string, string>} [options.fieldErrors] A message for each invalid field.
   * @param {object} [options.details] Data that the client needs in order to recover.
   */
  constructor(definition, { message = definition.message, fieldErrors = {}, details } = {}) {
    super(message);
    this.name = "ApiError";
    this.status = definition.status;
    this.code = definition.code;
    this.fieldErrors = fieldErrors;
    this.details = details;
  }
}
