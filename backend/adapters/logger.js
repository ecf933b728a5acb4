import pino from "pino";

// A driver's error can carry the failing row or the recipient in its other properties.
function serializeError({ name, code, stack }) {
  return { name, code, stack: stack?.replace(/[^\s<>/]+@[^\s<>/]+/g, "[e-mail]") };
}

export function createLogger(level) {
  return pino({ level, serializers: { err: serializeError } });
}
