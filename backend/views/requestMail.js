import { formatCents } from "@homestamp/domain/money";

/** One function for each kind of activity. No mail to a pro holds the address. */
export const requestMail = {
  request_received: ({ title, locality }) => ({
    subject: `New request in ${locality}`,
    text: `A homeowner in ${locality} needs help with "${title}". The request went to at most three pros.

Open your Homestamp inbox to see the details and send a quote.`,
  }),

  quote_received: ({ title, businessName, amountCents }) => ({
    subject: `New quote: ${formatCents(amountCents)}`,
    text: `${businessName} quoted ${formatCents(amountCents)} for "${title}". Open Homestamp to compare quotes and accept one.`,
  }),

  quote_revised: ({ title, businessName, amountCents }) => ({
    subject: "A quote changed",
    text: `${businessName} changed their quote for "${title}". It is now ${formatCents(amountCents)}. Open Homestamp to see it.`,
  }),

  request_declined: ({ title, businessName }) => ({
    subject: "A pro can't take your job",
    text: `${businessName} can't take "${title}". If nobody else answers, you can send the request again in Homestamp.`,
  }),

  quote_accepted: ({ title, amountCents }) => ({
    subject: "Your quote was accepted",
    text: `The homeowner accepted your quote of ${formatCents(amountCents)} for "${title}".

The address and contact details are in Homestamp, under Jobs. Get in touch to agree on a time.`,
  }),

  quote_declined: ({ title }) => ({
    subject: "The homeowner chose another pro",
    text: `"${title}" went to another pro. Thank you for your quote.`,
  }),

  request_cancelled: ({ title }) => ({
    subject: "A request was cancelled",
    text: `The request "${title}" was cancelled. You don't need to do anything.`,
  }),

  job_cancelled_by_owner: ({ title }) => ({
    subject: "A job was cancelled",
    text: `The homeowner cancelled the job "${title}". Please take it off your schedule.`,
  }),

  job_cancelled_by_pro: ({ title, businessName }) => ({
    subject: "Your job was cancelled",
    text: `${businessName} can no longer do "${title}". Open Homestamp to send the request to other pros.`,
  }),

  job_completed: ({ title, businessName, amountCents }) => ({
    subject: "The job is done and on your record",
    text: `${businessName} completed "${title}" for ${formatCents(amountCents)}. It is now on your home's timeline.

You pay the pro directly.`,
  }),

  job_changed_hands: ({ title }) => ({
    subject: "The home of a job was sold",
    text: `The home for "${title}" has a new owner. The job is still scheduled, and the new owner has your phone number. Agree on who pays before you start.`,
  }),

  job_inherited: ({ title, businessName }) => ({
    subject: "A job came with your home",
    text: `The previous owner booked ${businessName} for "${title}". Open Homestamp to call the pro or cancel the job. Agree on who pays before work starts.`,
  }),

  job_handed_over: ({ title, businessName }) => ({
    subject: "Your job stays with the home",
    text: `You booked ${businessName} for "${title}". The job moved to the new owner with the record, without your notes or contact details. Settle any payment with the pro directly.`,
  }),

  request_ended_by_transfer: ({ title }) => ({
    subject: "Your request was closed",
    text: `Your request "${title}" was cancelled because the home's record moved to a new owner.`,
  }),
};

export function renderSuspensionMail(isSuspended) {
  if (!isSuspended) {
    return {
      subject: "Your Homestamp account is active again",
      text: "Your suspension is over. You can receive requests again.",
    };
  }
  return {
    subject: "Your Homestamp account is suspended",
    text: "You no longer receive requests, and your open quotes and scheduled jobs were cancelled. If you believe this is wrong, reply to this message.",
  };
}
