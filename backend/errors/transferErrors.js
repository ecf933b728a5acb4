export const transferErrors = {
  toSelf: { status: 400, code: "transfer_to_self", message: "buyerEmail is the caller's own" },
  closingDateTooLate: {
    status: 400,
    code: "closing_date_too_late",
    message: "closingDate must be within 24 months",
  },
  sellerRequired: { status: 403, code: "seller_required", message: "Only the seller can do this" },
  buyerRequired: { status: 403, code: "buyer_required", message: "Only the buyer can do this" },
  exists: { status: 409, code: "transfer_exists", message: "The home already has a live transfer" },
  closed: {
    status: 409,
    code: "transfer_closed",
    message: "The transfer is cancelled or completed",
  },
  accepted: {
    status: 409,
    code: "transfer_accepted",
    message: "A home with an accepted transfer cannot be erased",
  },
};
