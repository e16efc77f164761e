import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";
import { listen } from "./listen";

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  html: string;
  receivedAt: Date;
}

/** An SMTP server that keeps what it is sent. While `down`, it turns every sender away. */
export async function startMailInbox() {
  const state = { mails: [] as ReceivedMail[], down: false };
  const smtp = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onMailFrom: (_from, _session, done) =>
      done(
        state.down ? Object.assign(new Error("Try again later"), { responseCode: 451 }) : undefined,
      ),
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = "", text = "", html }) => {
        for (const { address } of envelope.rcptTo) {
          state.mails.push({
            to: address,
            subject,
            text,
            html: html || "",
            receivedAt: new Date(),
          });
        }
        done();
      }, done);
    },
  });
  // A sender that hangs up is no fault of the inbox.
  smtp.on("error", () => {});
  const port = await listen(smtp.server);
  return Object.assign(state, {
    url: `smtp://127.0.0.1:${port}`,
    close: () => new Promise<void>((resolve) => smtp.close(resolve)),
  });
}
