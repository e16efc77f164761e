import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";
import { listen } from "./listen";

export interface ReceivedMail {
  messageId?: string;
  to: string;
  subject: string;
  text: string;
  html: string;
  receivedAt: Date;
}

const refusalIf = (refused: boolean, responseCode: number, message: string) =>
  refused ? Object.assign(new Error(message), { responseCode }) : undefined;

/**
 * An SMTP server that keeps what it is sent. While `down`, it turns every sender away.
 * Addresses in `unknown` have no mailbox.
 */
export async function startMailInbox() {
  const state = { mails: [] as ReceivedMail[], down: false, unknown: new Set<string>() };
  const smtp = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onMailFrom: (_from, _session, done) => done(refusalIf(state.down, 451, "Try again later")),
    onRcptTo: ({ address }, _session, done) =>
      done(refusalIf(state.unknown.has(address), 550, "5.1.1 No such mailbox")),
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ messageId, subject = "", text = "", html }) => {
        for (const { address } of envelope.rcptTo) {
          state.mails.push({
            messageId,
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
