export const agentErrors = {
  paymentRequired: {
    status: 402,
    code: "payment_required",
    message: "The Home Agent needs the Plus plan",
  },
  modelUnavailable: {
    status: 503,
    code: "agent_unavailable",
    message: "The model server failed or timed out; repeat the request with the same id",
  },
};
