const LONG_DATE_FORMAT = new Intl.DateTimeFormat("en-US", { dateStyle: "long", timeZone: "UTC" });

const formatDate = (date) => LONG_DATE_FORMAT.format(new Date(date));

/** Each function takes a transfer. The keys are the event and the side that receives the mail. */
export const transferMail = {
  offered: {
    buyer: ({ sellerEmail, buyerEmail, address, closingDate }) => ({
      subject: "A home's record is ready for you",
      text: `${sellerEmail} wants to hand you the Homestamp record of ${address}: its repairs, receipts, systems and photos.

Open Homestamp, choose "Sign in" and use a code sent to ${buyerEmail}. You don't need to enter the address.

Once you accept, the record becomes yours on the closing date, ${formatDate(closingDate)}.`,
    }),
  },

  accepted: {
    seller: ({ buyerEmail, address, closingDate }) => ({
      subject: "Your buyer accepted the record",
      text: `${buyerEmail} accepted the record of ${address}. It moves to them on ${formatDate(closingDate)}.

Until then you can export a copy, change the date or cancel in Homestamp, under Passport.`,
    }),
  },

  rescheduled: {
    buyer: ({ address, closingDate }) => ({
      subject: "The closing date changed",
      text: `The seller changed the closing date for the record of ${address} to ${formatDate(closingDate)}.`,
    }),
  },

  cancelled: {
    buyer: ({ address }) => ({
      subject: "The transfer was cancelled",
      text: `The transfer of the record of ${address} was cancelled. The record won't move to you.`,
    }),
    seller: ({ address, buyerEmail }) => ({
      subject: "The transfer was cancelled",
      text: `The transfer of the record of ${address} to ${buyerEmail} was cancelled.`,
    }),
  },

  completed: {
    buyer: ({ address }) => ({
      subject: "The record is yours",
      text: `The record of ${address} is now in your Homestamp account, with its full history. Welcome home.`,
    }),
    seller: ({ address, buyerEmail }) => ({
      subject: "The record has been handed over",
      text: `The record of ${address} now belongs to ${buyerEmail}. Your share links for it no longer work.

Your account and your plan stay with you.`,
    }),
  },
};

export function renderDisputeMail({ address, isErased }) {
  const outcome = isErased ? "erased" : "moved to another account";
  return {
    subject: "Your home's record changed hands",
    text: `After a review of who owns ${address}, its Homestamp record was ${outcome}. If you believe this is wrong, reply to this message.`,
  };
}
