/** Data: `{to, subject, text}`. */
export const sendMailJob = {
  name: "send-mail",
  run: ({ mailer }, mail) => mailer.send(mail),
};
