import nodemailer from "nodemailer";

const TIMEOUT_MS = 15_000;

/** Only jobs call the mailer, so that an SMTP fault fails no request. */
export function createMailer({ smtpUrl, from }) {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });

  return {
    /** @param {{to: string, subject: string, text: string}} mail */
    send: ({ to, subject, text }) => transport.sendMail({ from, to, subject, text }),
  };
}
