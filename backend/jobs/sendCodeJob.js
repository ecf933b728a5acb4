import { issueEmailCode } from "../services/accounts/emailCodes.js";
import { renderCodeMail } from "../views/accountMail.js";

/** Data: `{email}`. The job draws the code itself, so that no queue row holds it in plain text. */
export const sendCodeJob = {
  name: "send-code",
  async run(dependencies, { email }) {
    const code = await issueEmailCode(dependencies, email);
    await dependencies.mailer.send({ to: email, ...renderCodeMail(code) });
  },
};
