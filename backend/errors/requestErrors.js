const define = (status, code, message) => ({ status, code, message });

export const requestErrors = {
  jobUndescribed: define(
    400,
    "job_undescribed",
    "A request needs a finished diagnosis, a known issueCode, or a trade and a title",
  ),
  quoteDatePast: define(400, "quote_date_past", "earliestDate must not be before today"),
  costReasonRequired: define(
    400,
    "cost_reason_required",
    "costReason is required when finalCostCents exceeds the quote",
  ),
  historyNotFound: define(404, "history_not_found", "entryIds must be entries of this home"),
  exists: define(409, "request_exists", "The diagnosis already has a live request"),
  noProsInRange: define(409, "no_pros_in_range", "No available pro of the trade is within 25 km"),
  prosChanged: define(409, "pros_changed", "A pro in proIds is no longer available"),
  alreadyAccepted: define(409, "quote_already_accepted", "The request has an accepted quote"),
  cancelled: define(409, "request_cancelled", "The request is cancelled"),
  declined: define(409, "request_declined", "The caller declined this request"),
  completed: define(409, "job_completed", "The job is completed"),
  quoteExists: define(409, "quote_exists", "The caller already has a quote on this request"),
  quoteRevised: define(409, "quote_revised", "The quote was revised after the given version"),
};
