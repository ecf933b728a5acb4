/** Part of a question or of a tool's input has no certain meaning. `message` is for the owner. */
export class UnclearInputError extends Error {
  name = "UnclearInputError";
}
