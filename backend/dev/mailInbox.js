import { once } from "node:events";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

/** Starts an SMTP server on a loopback port that keeps each message in memory, newest first. */
export async function startMailInbox({ port = 0 } = {}) {
  const messages = [];
  const server = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ to, subject, text, date }) => {
        messages.unshift({ to: to.text, subject, text, date });
        callback();
      }, callback);
    },
  });
  // A sender that disconnects mid-message raises an error event, which would otherwise end the process.
  server.on("error", (error) => console.warn(`Mail inbox: ${error.message}`));
  await once(server.listen(port, "127.0.0.1"), "listening");

  return {
    smtpUrl: `smtp://127.0.0.1:${server.server.address().port}`,
    messages,
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}
