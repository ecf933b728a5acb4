import { isCalendarDate } from "@homestamp/domain/dates";
import { LIMITS } from "@homestamp/domain/limits";
import { commonErrors } from "../../errors/commonErrors.js";
import { createFieldError } from "../../errors/fieldError.js";

const CURSOR_PATTERN = /^(\d{1,9})\.(\d{1,9})\.([0-9a-f]{64})\.(\d{1,9})\.([12]\d{3}-\d\d-\d\d)$/;

/**
 * A phone's position in the change feed. `eventCount` and `headHash` identify the history that it
 * has seen, which differs from the server's after a restore from backup.
 */
export const INITIAL_CURSOR = {
  changeSequence: 0,
  eventCount: 0,
  headHash: null,
  anchoredEventCount: 0,
  scoreDate: LIMITS.earliestEntryDate,
};

export function formatCursor({
  changeSequence,
  eventCount,
  headHash,
  anchoredEventCount,
  scoreDate,
}) {
  return [changeSequence, eventCount, headHash, anchoredEventCount, scoreDate].join(".");
}

export function parseCursor(text) {
  if (!text) return INITIAL_CURSOR;
  const match = text.match(CURSOR_PATTERN);
  if (!match || !isCalendarDate(match[5])) {
    const message = "cursor must be the value from an earlier reply";
    throw createFieldError(commonErrors.invalidRequest, "cursor", message);
  }
  const [, changeSequence, eventCount, headHash, anchoredEventCount, scoreDate] = match;
  return {
    changeSequence: Number(changeSequence),
    eventCount: Number(eventCount),
    headHash,
    anchoredEventCount: Number(anchoredEventCount),
    scoreDate,
  };
}
