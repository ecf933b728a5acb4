/** A fault in the set-up that its message explains in full, so it is printed with no stack trace. */
export class OperatorError extends Error {}
