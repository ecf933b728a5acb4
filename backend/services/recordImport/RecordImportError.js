/** A fault in the operator's mapping or files. The message says where it is. */
export class RecordImportError extends Error {
  name = "RecordImportError";
}
