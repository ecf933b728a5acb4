import { LIMITS } from "@homestamp/domain/limits";

export const recordErrors = {
  futureDate: { status: 400, code: "future_date", message: "date must not be in the future" },
  entryReadOnly: {
    status: 403,
    code: "entry_read_only",
    message: "An entry from a pro or a public record can only be annotated",
  },
  systemNotFound: {
    status: 404,
    code: "system_not_found",
    message: "systemId is not a system of this home",
  },
  addressClaimed: {
    status: 409,
    code: "address_claimed",
    message: "Another account holds the record for address",
  },
  versionConflict: { status: 409, code: "version_conflict", message: "version is stale" },
  entryDeleted: { status: 409, code: "entry_deleted", message: "The entry is deleted" },
  homeLimitReached: {
    status: 409,
    code: "home_limit_reached",
    message: `An account holds at most ${LIMITS.homesPerAccount} homes`,
  },
  entryLimitReached: {
    status: 409,
    code: "entry_limit_reached",
    message: `A home holds at most ${LIMITS.entriesPerHome} entries`,
  },
  changeLimitReached: {
    status: 409,
    code: "change_limit_reached",
    message: `A home's record takes at most ${LIMITS.changesPerHome} changes`,
  },
  systemLimitReached: {
    status: 409,
    code: "system_limit_reached",
    message: `A home holds at most ${LIMITS.systemsPerHome} systems`,
  },
  taskLimitReached: {
    status: 409,
    code: "task_limit_reached",
    message: `A home holds at most ${LIMITS.tasksPerHome} tasks`,
  },
};
