export const diagnosisErrors = {
  empty: { status: 400, code: "diagnosis_empty", message: "photoIds and text are both empty" },
  optionNotOffered: {
    status: 400,
    code: "option_not_offered",
    message: "optionId is not an option of the open question",
  },
  issueNotOffered: {
    status: 400,
    code: "issue_not_offered",
    message: "issueCode is not one of the diagnosis's likely issues",
  },
  paymentRequired: {
    status: 402,
    code: "payment_required",
    message: "The account has no free diagnosis, credit or Plus plan",
  },
  questionNotOpen: {
    status: 409,
    code: "question_not_open",
    message: "questionId is not the diagnosis's open question",
  },
};
