export const requestErrors = {
  jobUndescribed: {
    status: 400,
    code: "job_undescribed",
    message: "A request needs a finished diagnosis, a known issueCode, or a trade and a title",
  },
  quoteDatePast: {
    status: 400,
    code: "quote_date_past",
    message: "earliestDate must not be before today",
  },
  costReasonRequired: {
    status: 400,
    code: "cost_reason_required",
    message: "costReason is required when finalCostCents exceeds the quote",
  },
  historyNotFound: {
    status: 404,
    code: "history_not_found",
    message: "entryIds must be entries of this home",
  },
  exists: {
    status: 409,
    code: "request_exists",
    message: "The diagnosis already has a live request",
  },
  noProsInRange: {
    status: 409,
    code: "no_pros_in_range",
    message: "No available pro of the trade is within 25 km",
  },
  prosChanged: {
    status: 409,
    code: "pros_changed",
    message: "A pro in proIds is no longer available",
  },
  alreadyAccepted: {
    status: 409,
    code: "quote_already_accepted",
    message: "The request has an accepted quote",
  },
  cancelled: { status: 409, code: "request_cancelled", message: "The request is cancelled" },
  declined: { status: 409, code: "request_declined", message: "The caller declined this request" },
  completed: { status: 409, code: "job_completed", message: "The job is completed" },
  quoteExists: {
    status: 409,
    code: "quote_exists",
    message: "The caller already has a quote on this request",
  },
  quoteRevised: {
    status: 409,
    code: "quote_revised",
    message: "The quote was revised after the given version",
  },
};
